import {writeFile} from '@dr.pogodin/react-native-fs';
import type {FileWriter} from '@services/types';
import {
  deleteTemporaryFiles,
  prepareTemporaryPath,
  toFileUri,
} from './temporaryFiles';

export const fileWriter: FileWriter = {
  async writeTextFile(fileName, text) {
    const path = await prepareTemporaryPath(fileName);
    await writeFile(path, text, 'utf8');
    return toFileUri(path);
  },
  deleteTemporaryFiles,
};
