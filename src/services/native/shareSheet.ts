import type {ShareSheet} from '@services/types';
import Share, {type ShareOptions} from 'react-native-share';

/** With no anchor option, the iPad popover is centered. */
async function openShareSheet(options: ShareOptions): Promise<void> {
  await Share.open({...options, failOnCancel: false});
}

export const shareSheet: ShareSheet = {
  shareFile: ({uri, fileName, mimeType}) =>
    openShareSheet({url: uri, type: mimeType, subject: fileName}),
  shareText: text => openShareSheet({message: text}),
};
