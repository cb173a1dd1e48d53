import type {CalendarDate, PeriodResult, PeriodRule} from '@bladetime/core';
import {Text} from '@components/atoms/Text';
import {ListCard} from '@components/molecules/ListCard';
import {ListRow} from '@components/molecules/ListRow';
import {SectionHeader} from '@components/molecules/SectionHeader';
import {formatDateRange} from '@screens/shared/dateRangeMappers';
import {DisclosureRow} from '@screens/shared/DisclosureRow';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {formatPeriodResult} from '../mappers';
import {OverrideSheet} from './OverrideSheet';

/** The current and previous periods, which decide the status. */
const RECENT_PERIOD_COUNT = 2;

interface PeriodListProps {
  rule: PeriodRule;
  results: readonly PeriodResult[];
  today: CalendarDate;
}

/** Each period against its minimum. A row opens the sheet that adjusts that minimum. */
export function PeriodList({rule, results, today}: PeriodListProps) {
  const {t} = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const [editedResult, setEditedResult] = useState<PeriodResult | null>(null);
  const earlierResults = results.slice(RECENT_PERIOD_COUNT);

  const renderRow = (result: PeriodResult) => (
    <ListRow
      key={result.period.start}
      title={formatDateRange(result.period)}
      subtitle={formatPeriodResult(result, rule.measurementUnit, today)}
      trailing={
        <Text variant="labelBold" color="link">
          {t('currency.period.adjust')}
        </Text>
      }
      onPress={() => setEditedResult(result)}
    />
  );

  return (
    <>
      <SectionHeader title={t('currency.period.title')} />
      <ListCard>
        {results.slice(0, RECENT_PERIOD_COUNT).map(renderRow)}
        {earlierResults.length > 0 && (
          <DisclosureRow
            title={t('currency.period.earlier')}
            isExpanded={isExpanded}
            onChange={setIsExpanded}
          />
        )}
        {isExpanded && earlierResults.map(renderRow)}
      </ListCard>
      {editedResult && (
        <OverrideSheet
          rule={rule}
          result={editedResult}
          onHidden={() => setEditedResult(null)}
        />
      )}
    </>
  );
}
