import {Button} from '@components/atoms/Button';
import {useBackupRestore} from '@hooks/backup/useBackupRestore';
import {useTranslation} from 'react-i18next';

/** For a logbook with no profile yet, which is restored without a preview. */
export function RestoreBackupButton() {
  const {t} = useTranslation();
  const {chooseFile} = useBackupRestore();
  return (
    <Button
      variant="link"
      label={t('reports.exportAll.restore.action')}
      isBusy={chooseFile.isBusy}
      onPress={chooseFile.run}
    />
  );
}
