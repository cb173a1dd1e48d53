import {Dialog} from '@components/organisms/Dialog';
import {useImportFile} from '@hooks/import/useImportFile';
import type {ImportResult} from '@store/importActions';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ReviewStep} from './partials/ReviewStep';
import {StartStep} from './partials/StartStep';
import {SummaryStep} from './partials/SummaryStep';

export function ImportScreen() {
  const {t} = useTranslation();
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
          onImported={importResult => {
            setResult(importResult);
            closeFile();
          }}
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
