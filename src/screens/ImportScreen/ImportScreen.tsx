import {Dialog} from '@components/organisms/Dialog';
import {useShowToast} from '@components/organisms/Toast';
import {useImportFile} from '@hooks/import/useImportFile';
import {useStackNavigation} from '@navigation/navigationHooks';
import type {ImportResult} from '@store/importActions';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ReviewStep} from './partials/ReviewStep';
import {StartStep} from './partials/StartStep';
import {SummaryStep} from './partials/SummaryStep';

export function ImportScreen() {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const showToast = useShowToast();
  const {
    file,
    readFraction,
    errorCode,
    isErrorVisible,
    chooseFile,
    closeFile,
    dismissError,
  } = useImportFile();
  const [result, setResult] = useState<ImportResult | null>(null);

  function showResult(importResult: ImportResult) {
    setResult(importResult);
    closeFile();
    // A write that has reached storage completes even when the user leaves.
    if (!navigation.isFocused()) {
      const count = importResult.plan.addedCandidates.length;
      showToast(t('import.summary.title', {count}));
    }
  }

  if (result) {
    return <SummaryStep result={result} onDone={() => setResult(null)} />;
  }
  return (
    <>
      {file ? (
        <ReviewStep
          key={file.id}
          file={file}
          readFraction={readFraction}
          onChooseFile={chooseFile}
          onImported={showResult}
        />
      ) : (
        <StartStep readFraction={readFraction} onChooseFile={chooseFile} />
      )}
      <Dialog
        isVisible={isErrorVisible}
        tone="red"
        title={t('import.fileError.title')}
        message={t(`import.fileError.${errorCode}`)}
        cancelLabel={t('common.close')}
        onCancel={dismissError}
      />
    </>
  );
}
