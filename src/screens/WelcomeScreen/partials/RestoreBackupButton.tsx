import {Button} from '@components/atoms/Button';
import {ProgressStatus} from '@components/molecules/ProgressStatus';
import type {BackupRestore} from '@hooks/backup/useBackupRestore';
import {size} from '@theme/tokens';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

/** For a logbook with no profile yet, which is restored without a preview. */
export function RestoreBackupButton({restore}: {restore: BackupRestore}) {
  const {t} = useTranslation();
  const {chooseAction, saveFraction} = restore;
  const fraction = saveFraction ?? chooseAction.fraction;
  if (fraction !== null) {
    const phase = saveFraction === null ? 'checking' : 'saving';
    return (
      <View style={styles.progress}>
        <ProgressStatus
          label={t(`reports.restore.progress.${phase}`)}
          fraction={fraction}
        />
      </View>
    );
  }
  return (
    <Button
      variant="link"
      label={t('reports.exportAll.restore.action')}
      isBusy={chooseAction.isBusy}
      onPress={chooseAction.run}
    />
  );
}

const styles = StyleSheet.create({
  progress: {minHeight: size.touchTarget, justifyContent: 'center'},
});
