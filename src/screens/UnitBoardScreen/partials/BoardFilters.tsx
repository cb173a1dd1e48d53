import {listBoardFilterValues} from '@bladetime/core';
import {Row} from '@components/atoms/Stack';
import {TONE_ICONS} from '@components/atoms/toneIcons';
import {ChipGroup} from '@components/molecules/ChipGroup';
import {CountTile} from '@components/molecules/CountTile';
import type {Option} from '@components/molecules/option';
import {DropdownChip} from '@components/organisms/DropdownChip';
import type {BoardControls} from '@hooks/unit/useBoardView';
import {DateChip} from '@screens/shared/DateChip';
import {formatCompactDate} from '@screens/shared/dateMappers';
import {
  formatStatus,
  STATUSES_BY_URGENCY,
} from '@screens/shared/unit/unitMappers';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';

function buildOptions(
  allLabel: string,
  names: readonly string[],
): Option<string | null>[] {
  return [
    {value: null, label: allLabel},
    ...names.map(name => ({value: name, label: name})),
  ];
}

export function BoardFilters({
  view: {board, counts, selection, date, today},
  setDate,
  toggleStatus,
  updateSelection,
}: BoardControls) {
  const {t} = useTranslation();
  const {airframeNames, itemNames} = useMemo(
    () => listBoardFilterValues(board),
    [board],
  );
  return (
    <>
      <Row gap="sm" align="stretch" isWrapping>
        {STATUSES_BY_URGENCY.map(status => (
          <CountTile
            key={status}
            role="checkbox"
            icon={TONE_ICONS[status]}
            tone={counts[status] > 0 ? status : 'neutral'}
            count={counts[status]}
            label={formatStatus(status)}
            isSelected={selection.statuses.includes(status)}
            onPress={() => toggleStatus(status)}
          />
        ))}
      </Row>
      <ChipGroup>
        <DateChip
          title={t('unit.board.date')}
          label={
            date === today
              ? t('unit.board.today')
              : formatCompactDate(date, today)
          }
          value={date}
          minimumDate={today}
          isSelected={date !== today}
          onChange={setDate}
        />
        <DropdownChip
          title={t('common.airframe')}
          options={buildOptions(t('common.allAirframes'), airframeNames)}
          value={selection.airframeName}
          isActive={selection.airframeName !== null}
          onChange={airframeName => updateSelection({airframeName})}
        />
        <DropdownChip
          title={t('unit.board.item')}
          options={buildOptions(t('unit.board.allItems'), itemNames)}
          value={selection.itemName}
          isActive={selection.itemName !== null}
          onChange={itemName => updateSelection({itemName})}
        />
      </ChipGroup>
    </>
  );
}
