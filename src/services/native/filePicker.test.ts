import {keepLocalCopy, pick} from '@react-native-documents/picker';
import {files, resetFileSystem} from '../../../dev/testing/memoryFileSystem';
import {filePicker} from './filePicker';
import {deleteTemporaryFiles} from './temporaryFiles';

jest.mock('@dr.pogodin/react-native-fs', () =>
  require('../../../dev/testing/memoryFileSystem'),
);
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
  isErrorWithCode: error => 'code' in error,
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
}));

const DOCUMENT = {
  uri: 'content://downloads/42',
  name: 'My flights.csv',
  size: 3,
};

beforeEach(() => {
  resetFileSystem();
  pick.mockResolvedValue([DOCUMENT]);
  keepLocalCopy.mockImplementation(async () => {
    files.set('/app data/cache/1f0c/document', Buffer.from([0xff, 0xfe, 0x41]));
    return [
      {status: 'success', localUri: 'file:///app%20data/cache/1f0c/document'},
    ];
  });
});

describe('pickFile', () => {
  it('returns the name that the user saw', async () => {
    expect((await filePicker.pickFile()).name).toBe('My flights.csv');
  });

  it('reads bytes that are not valid UTF-8 unchanged', async () => {
    const file = await filePicker.pickFile();

    expect([...(await file.readBytes())]).toEqual([0xff, 0xfe, 0x41]);
  });

  it('fills in a null name and size', async () => {
    pick.mockResolvedValue([{...DOCUMENT, name: null, size: null}]);

    expect(await filePicker.pickFile()).toMatchObject({
      name: 'document',
      sizeBytes: 3,
    });
  });

  it('reads an empty file that Android cannot copy', async () => {
    pick.mockResolvedValue([{...DOCUMENT, size: 0}]);
    keepLocalCopy.mockResolvedValue([{status: 'error', copyError: 'No data'}]);

    const file = await filePicker.pickFile();

    expect(await file.readBytes()).toHaveLength(0);
  });

  it('leaves no copy after deleteTemporaryFiles', async () => {
    await filePicker.pickFile();
    await filePicker.pickFile();

    await deleteTemporaryFiles();

    expect([...files.keys()]).toEqual([]);
  });

  it('returns null when the user cancels', async () => {
    pick.mockRejectedValue({code: 'OPERATION_CANCELED'});

    expect(await filePicker.pickFile()).toBeNull();
  });

  it('rejects with any other picker error', async () => {
    pick.mockRejectedValue({code: 'NULL_PRESENTER'});

    await expect(filePicker.pickFile()).rejects.toEqual({
      code: 'NULL_PRESENTER',
    });
  });

  it('rejects when the copy fails', async () => {
    keepLocalCopy.mockResolvedValue([{status: 'error', copyError: 'ENOSPC'}]);

    await expect(filePicker.pickFile()).rejects.toThrow(
      'keepLocalCopy failed: ENOSPC',
    );
  });
});
