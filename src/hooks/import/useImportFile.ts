import {
  assertImportFileSize,
  ImportFileError,
  readImportTable,
  type ImportFileErrorCode,
  type ImportTable,
} from '@bladetime/core';
import {useState} from 'react';
import {v4 as generateUuid} from 'uuid';
import {runInTimeSlices} from '../runInTimeSlices';
import {useAsyncAction} from '../useAsyncAction';
import {useRuntime} from '../useRuntime';
import {waitForNextFrame} from '../waitForNextFrame';

export interface ImportFile {
  /** New for each pick, so that the review of each file starts with default options. */
  id: string;
  name: string;
  table: ImportTable;
}

/** Picks and reads a file. Cancelling, or picking a file that is rejected, keeps the current one. */
export function useImportFile() {
  const {filePicker} = useRuntime().services;
  const [file, setFile] = useState<ImportFile | null>(null);
  const [readFraction, setReadFraction] = useState<number | null>(null);
  const [errorCode, setErrorCode] = useState<
    ImportFileErrorCode | 'unreadable'
  >('unreadable');
  const [isErrorVisible, setIsErrorVisible] = useState(false);

  async function readPickedFile() {
    const pickedFile = await filePicker.pickFile();
    if (pickedFile) {
      assertImportFileSize(pickedFile.sizeBytes);
      setReadFraction(0);
      const bytes = await pickedFile.readBytes();
      await waitForNextFrame();
      const table = await runInTimeSlices(
        readImportTable(bytes),
        setReadFraction,
      );
      setFile({id: generateUuid(), name: pickedFile.name, table});
    }
  }

  const chooseAction = useAsyncAction(async () => {
    try {
      await readPickedFile();
    } catch (error) {
      setErrorCode(
        error instanceof ImportFileError ? error.code : 'unreadable',
      );
      setIsErrorVisible(true);
    } finally {
      setReadFraction(null);
    }
  });

  return {
    file,
    readFraction,
    errorCode,
    isErrorVisible,
    chooseFile: chooseAction.run,
    closeFile: () => setFile(null),
    dismissError: () => setIsErrorVisible(false),
  };
}
