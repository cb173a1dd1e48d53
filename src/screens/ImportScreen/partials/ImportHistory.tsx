import {Button} from '@components/atoms/Button';
import {ListCard} from '@components/molecules/ListCard';
import {ListRow} from '@components/molecules/ListRow';
import {ProgressStatus} from '@components/molecules/ProgressStatus';
import {SectionHeader} from '@components/molecules/SectionHeader';
import {Dialog} from '@components/organisms/Dialog';
import {faClockRotateLeft} from '@fortawesome/free-solid-svg-icons/faClockRotateLeft';
import {faFileCsv} from '@fortawesome/free-solid-svg-icons/faFileCsv';
import {faRotateLeft} from '@fortawesome/free-solid-svg-icons/faRotateLeft';
import {useImportHistory} from '@hooks/import/useImportHistory';
import {useIsCompact} from '@theme/useIsCompact';
import {useTranslation} from 'react-i18next';
import {describeJob, describeUndo} from '../mappers/historyMappers';

export function ImportHistory() {
  const {t} = useTranslation();
  const isCompact = useIsCompact();
  const {jobs, undoDialog, requestUndo, undoAction, cancelUndo} =
    useImportHistory();

  return (
    <>
      <SectionHeader title={t('import.history.title')} />
      <ListCard>
        {jobs.length === 0 && (
          <ListRow
            icon={faClockRotateLeft}
            title={t('import.history.emptyTitle')}
            subtitle={t('import.history.empty')}
          />
        )}
        {jobs.map(job => (
          <ListRow
            key={job.id}
            icon={isCompact ? undefined : faFileCsv}
            title={job.fileName}
            subtitle={describeJob(job)}
            trailing={
              <Button
                variant="link"
                label={t('import.history.undo')}
                accessibilityLabel={t('import.history.undoLabel', {
                  fileName: job.fileName,
                })}
                onPress={() => requestUndo(job)}
              />
            }
          />
        ))}
      </ListCard>
      <Dialog
        isVisible={undoDialog.isVisible}
        tone="red"
        icon={faRotateLeft}
        title={t('import.history.undoTitle')}
        message={undoDialog.record ? describeUndo(undoDialog.record) : ''}
        actions={[
          {
            label: t('import.history.undoConfirm'),
            isBusy: undoAction.isBusy,
            onPress: undoAction.run,
          },
        ]}
        onCancel={cancelUndo}>
        <ProgressStatus
          label={t('import.progress.undoing')}
          fraction={undoAction.fraction}
        />
      </Dialog>
    </>
  );
}
