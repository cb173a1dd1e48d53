import type {ShareOutcome, ShareSheet} from '@services/types';
import Share, {type ShareOptions} from 'react-native-share';

/**
 * With no anchor option, the iPad popover is centered. Android can report `cancelled` after a
 * completed share, because most receiving apps set no activity result.
 */
async function openShareSheet(options: ShareOptions): Promise<ShareOutcome> {
  const {success} = await Share.open({...options, failOnCancel: false});
  return success ? 'shared' : 'cancelled';
}

export const shareSheet: ShareSheet = {
  shareFile: ({uri, fileName, mimeType}) =>
    openShareSheet({url: uri, type: mimeType, subject: fileName}),
  shareText: text => openShareSheet({message: text}),
};
