import {
  formatDate,
  getInstrumentTenths,
  getTotalTenths,
  type SemiannualReport,
} from '@bladetime/core';
import {Divider} from '@components/atoms/Divider';
import {HoursHeadline} from '@components/molecules/HoursHeadline';
import {DividedList} from '@components/molecules/ListCard';
import {StatRow} from '@components/molecules/StatRow';
import {SummaryCard} from '@components/molecules/SummaryCard';
import {useOpenFlights} from '@hooks/reports/useOpenFlights';
import {useOpenItem} from '@hooks/useOpenItem';
import {useToday} from '@hooks/useToday';
import {ReadinessItemRow} from '@screens/shared/ReadinessItemRow';
import {formatItemName} from '@screens/shared/statusMappers';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {BreakdownCard} from './BreakdownCard';
import {DutyConditionCard} from './DutyConditionCard';
import {MinimumsCard} from './MinimumsCard';
import {ReportCard} from './ReportCard';

export const SemiannualCards = memo(function SemiannualCardsView({
  report,
}: {
  report: SemiannualReport;
}) {
  const openFlights = useOpenFlights(report.filter);
  return (
    <>
      <PeriodCard report={report} />
      <MinimumsCard minimums={report.minimums} />
      <BreakdownCard
        criterion="airframeId"
        groups={report.byAirframe}
        totals={report.totals}
        onSelect={openFlights}
      />
      {report.dutyConditions.rows.length > 0 && (
        <DutyConditionCard
          table={report.dutyConditions}
          onSelect={dutyPosition => openFlights({dutyPosition})}
        />
      )}
      {report.currencyItems.length > 0 && <CurrencyCard report={report} />}
    </>
  );
});

function PeriodCard({report}: {report: SemiannualReport}) {
  const {t} = useTranslation();
  const {flightCount, durationTenths} = report.totals;
  return (
    <SummaryCard>
      <HoursHeadline
        title={t(
          report.isPeriodOpen ? 'reports.periodOpen' : 'reports.periodEnded',
          {
            date: formatDate(report.period.end),
          },
        )}
        tenths={getTotalTenths(durationTenths)}
      />
      <Divider />
      <StatRow
        stats={[
          {
            label: t('reports.columns.flights'),
            text: t('common.number', {value: flightCount}),
          },
          {
            label: t('common.category.instrument'),
            tenths: getInstrumentTenths(durationTenths),
          },
          {
            label: t('common.category.simulator'),
            tenths: durationTenths.simulator,
          },
        ]}
      />
    </SummaryCard>
  );
}

function CurrencyCard({report}: {report: SemiannualReport}) {
  const {t} = useTranslation();
  const today = useToday();
  const openItem = useOpenItem();
  return (
    <ReportCard
      title={t('reports.sections.currency', {date: formatDate(today)})}>
      <DividedList>
        {report.currencyItems.map(item => (
          <ReadinessItemRow
            key={item.id}
            item={item}
            date={today}
            title={formatItemName(item)}
            onPress={() => openItem(item)}
          />
        ))}
      </DividedList>
    </ReportCard>
  );
}
