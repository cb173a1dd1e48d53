import Share from 'react-native-share';
import {shareSheet} from './shareSheet';

jest.mock('react-native-share', () => ({open: jest.fn()}));

const FILE = {
  uri: 'file:///cache/flights.csv',
  fileName: 'flights.csv',
  mimeType: 'text/csv',
};

beforeEach(() => {
  Share.open.mockResolvedValue({success: true});
});

describe('shareSheet', () => {
  it('shares a file by URI and MIME type', async () => {
    await shareSheet.shareFile(FILE);

    expect(Share.open).toHaveBeenLastCalledWith({
      url: 'file:///cache/flights.csv',
      type: 'text/csv',
      subject: 'flights.csv',
      failOnCancel: false,
    });
  });

  it('shares text as a message', async () => {
    await shareSheet.shareText('K7M2QX');

    expect(Share.open).toHaveBeenLastCalledWith({
      message: 'K7M2QX',
      failOnCancel: false,
    });
  });
});
