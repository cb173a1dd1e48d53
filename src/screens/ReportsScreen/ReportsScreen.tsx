import {Text} from '@components/atoms/Text';
import {EmptyState} from '@components/molecules/EmptyState';
import {ScreenHeader} from '@components/molecules/ScreenHeader';
import {ScrollScreen} from '@components/templates/ScrollScreen';
import {faChartPie} from '@fortawesome/free-solid-svg-icons/faChartPie';
import {faFileImport} from '@fortawesome/free-solid-svg-icons/faFileImport';
import {faPlus} from '@fortawesome/free-solid-svg-icons/faPlus';
import {useOpenImport} from '@hooks/import/useOpenImport';
import {useReport} from '@hooks/reports/useReport';
import {useRefreshControl} from '@hooks/useRefreshControl';
import {useStackNavigation} from '@navigation/navigationHooks';
import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {ExportChip} from './partials/ExportChip';
import {ReportControls} from './partials/ReportControls';
import {SemiannualCards} from './partials/SemiannualCards';
import {SummaryCards} from './partials/SummaryCards';

export function ReportsScreen() {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const openImport = useOpenImport();
  const refreshControl = useRefreshControl();
  const {report, selection, updateSelection, isLogbookEmpty} = useReport();
  const clearFilter = useCallback(
    () => updateSelection({dateRange: null, airframeId: null}),
    [updateSelection],
  );
  return (
    <ScrollScreen
      refreshControl={refreshControl}
      header={
        <ScreenHeader title={t('common.tabs.Reports')}>
          {!isLogbookEmpty && <ExportChip report={report} />}
        </ScreenHeader>
      }>
      {isLogbookEmpty ? (
        <EmptyState
          icon={faChartPie}
          title={t('reports.empty.title')}
          message={t('reports.empty.message')}
          actions={[
            {
              label: t('common.newFlight'),
              icon: faPlus,
              onPress: () => navigation.navigate('FlightEditor'),
            },
            {
              label: t('reports.empty.import'),
              icon: faFileImport,
              onPress: openImport,
            },
          ]}
        />
      ) : (
        <>
          <ReportControls selection={selection} onChange={updateSelection} />
          {report.kind === 'summary' ? (
            <SummaryCards report={report} onClearFilter={clearFilter} />
          ) : (
            <SemiannualCards report={report} />
          )}
          <Text variant="caption" isSecondary isCentered>
            {t('reports.disclaimer')}
          </Text>
        </>
      )}
    </ScrollScreen>
  );
}
