import {listReportPeriods} from '@bladetime/core';
import {Column} from '@components/atoms/Stack';
import {ChipGroup} from '@components/molecules/ChipGroup';
import {SegmentedControl} from '@components/molecules/SegmentedControl';
import {DropdownChip} from '@components/organisms/DropdownChip';
import {faCalendar} from '@fortawesome/free-solid-svg-icons/faCalendar';
import {useCurrencyContext} from '@hooks/currency/useCurrencyContext';
import type {ReportSelection} from '@hooks/reports/useReport';
import {useLogbook} from '@hooks/useLogbook';
import {AirframeFilterChip} from '@screens/shared/AirframeFilterChip';
import {DateRangeChip} from '@screens/shared/DateRangeChip';
import {formatDateRange} from '@screens/shared/dateRangeMappers';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';

const REPORT_KINDS = ['summary', 'semiannual'] as const;

interface ReportControlsProps {
  selection: ReportSelection;
  onChange(changes: Partial<ReportSelection>): void;
}

export function ReportControls({selection, onChange}: ReportControlsProps) {
  const {t} = useTranslation();
  return (
    <Column gap="sm">
      <SegmentedControl
        label={t('reports.kindLabel')}
        options={REPORT_KINDS.map(kind => ({
          value: kind,
          label: t(`reports.kinds.${kind}`),
        }))}
        value={selection.kind}
        onChange={kind => onChange({kind})}
      />
      <ChipGroup>
        {selection.kind === 'summary' ? (
          <>
            <DateRangeChip
              value={selection.dateRange}
              onChange={dateRange => onChange({dateRange})}
            />
            <AirframeFilterChip
              value={selection.airframeId}
              onChange={airframeId => onChange({airframeId})}
            />
          </>
        ) : (
          <PeriodChip selection={selection} onChange={onChange} />
        )}
      </ChipGroup>
    </Column>
  );
}

function PeriodChip({selection, onChange}: ReportControlsProps) {
  const {t} = useTranslation();
  const context = useCurrencyContext();
  const earliestDate = useLogbook(
    state => state.flights.at(-1)?.date ?? context.today,
  );
  const options = useMemo(() => {
    const descriptions = [
      t('common.dateRange.thisPeriod'),
      t('common.dateRange.lastPeriod'),
    ];
    return listReportPeriods(earliestDate, context).map((period, index) => ({
      value: -index,
      label: formatDateRange(period),
      description: descriptions[index],
    }));
  }, [earliestDate, context, t]);

  return (
    <DropdownChip
      title={t('reports.period')}
      icon={faCalendar}
      options={options}
      value={selection.periodOffset}
      onChange={periodOffset => onChange({periodOffset})}
    />
  );
}
