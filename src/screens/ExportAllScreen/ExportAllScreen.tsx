import {getTotalTenths, sumDurations} from '@bladetime/core';
import {Text} from '@components/atoms/Text';
import {HoursHeadline} from '@components/molecules/HoursHeadline';
import {ProgressStatus} from '@components/molecules/ProgressStatus';
import {ScreenHeader} from '@components/molecules/ScreenHeader';
import {SummaryCard} from '@components/molecules/SummaryCard';
import {ScrollScreen} from '@components/templates/ScrollScreen';
import {faBoxArchive} from '@fortawesome/free-solid-svg-icons/faBoxArchive';
import {faClockRotateLeft} from '@fortawesome/free-solid-svg-icons/faClockRotateLeft';
import {faFileCsv} from '@fortawesome/free-solid-svg-icons/faFileCsv';
import {useBackupExport} from '@hooks/backup/useBackupExport';
import {useBackupRestore} from '@hooks/backup/useBackupRestore';
import {useFlightCsvExport} from '@hooks/backup/useFlightCsvExport';
import {useLogbook} from '@hooks/useLogbook';
import {useStackNavigation} from '@navigation/navigationHooks';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {ActionCard} from './partials/ActionCard';
import {RestoreSheet} from './partials/RestoreSheet';

export function ExportAllScreen() {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const flights = useLogbook(state => state.flights);
  const hasAccount = useLogbook(state => state.account !== null);
  const totalTenths = useMemo(
    () => getTotalTenths(sumDurations(flights)),
    [flights],
  );
  const backupExport = useBackupExport();
  const csvExport = useFlightCsvExport();
  const {chooseAction, saveFraction, previewProps} = useBackupRestore();
  return (
    <ScrollScreen
      header={
        <ScreenHeader
          title={t('reports.exportAll.title')}
          onBack={navigation.goBack}
        />
      }>
      <SummaryCard>
        <HoursHeadline
          title={t('reports.flightCount', {count: flights.length})}
          tenths={totalTenths}
        />
        {!hasAccount && (
          <Text variant="caption" isSecondary>
            {t('reports.exportAll.localOnly')}
          </Text>
        )}
      </SummaryCard>
      <ActionCard
        kind="backup"
        icon={faBoxArchive}
        action={backupExport}
        variant="primary"
      />
      <ActionCard
        kind="csv"
        icon={faFileCsv}
        action={csvExport}
        isDisabled={flights.length === 0}
      />
      <ActionCard kind="restore" icon={faClockRotateLeft} action={chooseAction}>
        <ProgressStatus
          label={t('reports.restore.progress.checking')}
          fraction={chooseAction.fraction}
        />
      </ActionCard>
      {previewProps && (
        <RestoreSheet {...previewProps} saveFraction={saveFraction} />
      )}
    </ScrollScreen>
  );
}
