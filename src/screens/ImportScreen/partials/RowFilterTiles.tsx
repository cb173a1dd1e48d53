import {Row} from '@components/atoms/Stack';
import {CountTile} from '@components/molecules/CountTile';
import {faCircleCheck} from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import {faClone} from '@fortawesome/free-solid-svg-icons/faClone';
import {faTriangleExclamation} from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import type {PlannedImport} from '@hooks/import/useImportReview';
import {useTranslation} from 'react-i18next';
import type {RowFilter} from '../mappers/listMappers';

interface RowFilterTilesProps {
  plannedImport: PlannedImport;
  value: RowFilter;
  onChange(filter: RowFilter): void;
}

export function RowFilterTiles({
  plannedImport: {plan, preview},
  value,
  onChange,
}: RowFilterTilesProps) {
  const {t} = useTranslation();
  const tiles = [
    {
      filter: 'ready',
      count: plan.importedRowCount,
      tone: 'green',
      icon: faCircleCheck,
    },
    {
      filter: 'duplicates',
      count: plan.duplicateRowCount,
      tone: 'neutral',
      icon: faClone,
    },
    {
      filter: 'errors',
      count: preview.rejectedRows.length,
      tone: 'red',
      icon: faTriangleExclamation,
    },
  ] as const;
  const maxCount = Math.max(...tiles.map(tile => tile.count));

  return (
    <Row
      role="radiogroup"
      aria-label={t('import.preview.rows')}
      gap="sm"
      align="stretch"
      isWrapping>
      {tiles.map(({filter, count, tone, icon}) => (
        <CountTile
          key={filter}
          role="radio"
          count={count}
          maxCount={maxCount}
          label={t(`import.preview.${filter}`)}
          tone={count > 0 ? tone : 'neutral'}
          icon={icon}
          isSelected={filter === value}
          onPress={() => onChange(filter)}
        />
      ))}
    </Row>
  );
}
