import {Button} from '@components/atoms/Button';
import {ProgressStatus} from '@components/molecules/ProgressStatus';
import type {ImportReview} from '@hooks/import/useImportReview';
import {useTranslation} from 'react-i18next';

interface ReviewFooterProps {
  review: ImportReview;
  readFraction: number | null;
}

export function ReviewFooter({review, readFraction}: ReviewFooterProps) {
  const {t} = useTranslation();
  const {plannedImport, checkFraction, saveFraction, isSaving} = review;
  const count = plannedImport?.plan.addedCandidates.length ?? 0;
  return (
    <>
      <ProgressStatus
        label={t('import.progress.reading')}
        fraction={readFraction}
      />
      <ProgressStatus
        label={t('import.progress.checking')}
        fraction={checkFraction}
      />
      <ProgressStatus
        label={t('import.progress.saving')}
        fraction={saveFraction}
      />
      <Button
        label={
          plannedImport
            ? t('import.preview.confirm', {count})
            : t('import.preview.confirmPending')
        }
        isDisabled={
          count === 0 || checkFraction !== null || readFraction !== null
        }
        isBusy={isSaving}
        onPress={review.confirmImport}
      />
    </>
  );
}
