import {Button} from '@components/atoms/Button';
import type {ImportReview} from '@hooks/import/useImportReview';
import {useTranslation} from 'react-i18next';
import {ProgressStatus} from './ProgressStatus';

interface ReviewFooterProps {
  review: ImportReview;
  readFraction: number | null;
}

export function ReviewFooter({review, readFraction}: ReviewFooterProps) {
  const {t} = useTranslation();
  const {plannedImport, checkFraction, saveFraction} = review;
  const count = plannedImport?.plan.addedCandidates.length ?? 0;
  return (
    <>
      <ProgressStatus phase="reading" fraction={readFraction} />
      <ProgressStatus phase="checking" fraction={checkFraction} />
      <ProgressStatus phase="saving" fraction={saveFraction} />
      <Button
        label={
          plannedImport
            ? t('import.preview.confirm', {count})
            : t('import.preview.confirmPending')
        }
        isDisabled={
          count === 0 || checkFraction !== null || readFraction !== null
        }
        isBusy={saveFraction !== null}
        onPress={review.confirmImport}
      />
    </>
  );
}
