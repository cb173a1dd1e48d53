import {Button} from '@components/atoms/Button';
import {ProgressStatus} from '@components/molecules/ProgressStatus';
import {useBackupRestore} from '@hooks/backup/useBackupRestore';
import {size} from '@theme/tokens';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

/** For a logbook with no profile yet, which is restored without a preview. */
export function RestoreBackupButton() {
  const {t} = useTranslation();
  const {chooseFile, saveFraction} = useBackupRestore();
  const fraction = saveFraction ?? chooseFile.fraction;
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
      isBusy={chooseFile.isBusy}
      onPress={chooseFile.run}
    />
  );
}

const styles = StyleSheet.create({
  progress: {minHeight: size.touchTarget, justifyContent: 'center'},
});
