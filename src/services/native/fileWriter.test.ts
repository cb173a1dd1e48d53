import {files, resetFileSystem} from '../../../dev/testing/memoryFileSystem';
import {fileWriter} from './fileWriter';

jest.mock('@dr.pogodin/react-native-fs', () =>
  require('../../../dev/testing/memoryFileSystem'),
);

beforeEach(resetFileSystem);

describe('writeTextFile', () => {
  it('returns a percent-encoded URI in the cache directory', async () => {
    expect(await fileWriter.writeTextFile('Flights #1.csv', 'Date')).toBe(
      'file:///app%20data/cache/temporary-files/Flights%20%231.csv',
    );
  });

  it('encodes the text as UTF-8', async () => {
    await fileWriter.writeTextFile('flights.csv', 'é');

    expect([...files.values()]).toEqual([Buffer.from([0xc3, 0xa9])]);
  });
});

describe('deleteTemporaryFiles', () => {
  it('deletes every export', async () => {
    await fileWriter.writeTextFile('flights.csv', 'Date');
    await fileWriter.writeTextFile('backup.json', '{}');

    await fileWriter.deleteTemporaryFiles();

    expect([...files.keys()]).toEqual([]);
  });

  it('resolves when the directory does not exist', async () => {
    await expect(fileWriter.deleteTemporaryFiles()).resolves.toBeUndefined();
  });
});
