import {getTotalTenths, type SummaryReport} from '@bladetime/core';
import {EmptyState} from '@components/molecules/EmptyState';
import {SectionHeader} from '@components/molecules/SectionHeader';
import {StackedBarChart} from '@components/organisms/StackedBarChart';
import {faFilter} from '@fortawesome/free-solid-svg-icons/faFilter';
import {useOpenFlights} from '@hooks/reports/useOpenFlights';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {mapIntervalBar} from '../mappers';
import {BreakdownCard} from './BreakdownCard';
import {CareerCard} from './CareerCard';
import {CategoryCard} from './CategoryCard';
import {ReportCard} from './ReportCard';

interface SummaryCardsProps {
  report: SummaryReport;
  onClearFilter(): void;
}

export const SummaryCards = memo(function SummaryCardsView({
  report,
  onClearFilter,
}: SummaryCardsProps) {
  const {t} = useTranslation();
  const {filter, career, totals, timeline} = report;
  const openFlights = useOpenFlights(filter);
  const hasOpeningTotals = career !== null && career.openingTotals.length > 0;
  const careerCard = career && (
    <CareerCard career={career} airframeId={filter.airframeId} />
  );

  if (totals.flightCount === 0) {
    return hasOpeningTotals ? (
      careerCard
    ) : (
      <EmptyState
        icon={faFilter}
        title={t('reports.noMatches.title')}
        message={t('reports.noMatches.message')}
        actions={[
          {label: t('reports.noMatches.showAll'), onPress: onClearFilter},
        ]}
      />
    );
  }
  return (
    <>
      {careerCard}
      {hasOpeningTotals && (
        <SectionHeader title={t('reports.career.loggedFlights')} />
      )}
      <CategoryCard
        duration={totals.durationTenths}
        onSelect={category => openFlights({category})}
      />
      {getTotalTenths(totals.durationTenths) > 0 && (
        <ReportCard title={t(`reports.sections.${timeline.unit}`)}>
          <StackedBarChart
            overflowHint={t('reports.chartHint')}
            bars={timeline.intervals.map(interval => ({
              ...mapIntervalBar(interval, report),
              onPress: () => openFlights({dateRange: interval.dateRange}),
            }))}
          />
        </ReportCard>
      )}
      <BreakdownCard
        criterion="airframeId"
        groups={report.byAirframe}
        totals={totals}
        onSelect={openFlights}
      />
      <BreakdownCard
        criterion="dutyPosition"
        groups={report.byDutyPosition}
        totals={totals}
        onSelect={openFlights}
      />
      <BreakdownCard
        criterion="tag"
        groups={report.byTag}
        totals={totals}
        note={t('reports.notes.tag')}
        onSelect={openFlights}
      />
    </>
  );
});
