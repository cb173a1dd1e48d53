import {EmptyState} from '@components/molecules/EmptyState';
import {ScrollScreen} from '@components/templates/ScrollScreen';
import {readAllValues} from '@db/logbookStorage';
import {faScrewdriverWrench} from '@fortawesome/free-solid-svg-icons/faScrewdriverWrench';
import {useFileExport} from '@hooks/useFileExport';
import {useRuntime} from '@hooks/useRuntime';
import {useTranslation} from 'react-i18next';

interface RecoveryScreenProps {
  cause: 'renderError' | 'unreadable' | 'newerFormat';
  onRetry(): void;
}

export function RecoveryScreen({cause, onRetry}: RecoveryScreenProps) {
  const {t} = useTranslation();
  const {storage} = useRuntime().services;
  const rawExport = useFileExport(async () => ({
    baseName: 'bladetime-stored-data',
    format: 'json',
    content: JSON.stringify(await readAllValues(storage)),
  }));

  return (
    <ScrollScreen>
      <EmptyState
        icon={faScrewdriverWrench}
        title={t(`common.recovery.${cause}.title`)}
        message={t(`common.recovery.${cause}.message`)}
        actions={[
          {label: t('common.retry'), onPress: onRetry},
          {
            label: t('common.recovery.exportRawData'),
            variant: 'link',
            isBusy: rawExport.isBusy,
            onPress: rawExport.run,
          },
        ]}
      />
    </ScrollScreen>
  );
}
