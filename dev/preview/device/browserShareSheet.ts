import type {ShareSheet} from '@services/types';

function createElement<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  properties: Partial<HTMLElementTagNameMap[Tag]>,
) {
  return Object.assign(document.createElement(tag), properties);
}

function showShareDialog(
  description: string,
  actionLabel: string,
  runAction: () => void,
): Promise<void> {
  const dialog = createElement('dialog', {
    className: 'share-sheet',
    ariaLabel: 'Share sheet',
  });
  dialog.append(
    createElement('p', {textContent: description}),
    createElement('button', {
      className: 'dev-button primary',
      textContent: actionLabel,
      onclick: () => {
        runAction();
        dialog.close();
      },
    }),
    createElement('button', {
      className: 'dev-button',
      textContent: 'Cancel',
      onclick: () => dialog.close(),
    }),
  );
  document.body.append(dialog);
  dialog.showModal();

  return new Promise(resolve =>
    dialog.addEventListener('close', () => {
      dialog.remove();
      resolve();
    }),
  );
}

export const browserShareSheet: ShareSheet = {
  shareFile: ({uri, fileName}) =>
    showShareDialog(fileName, 'Save file', () =>
      createElement('a', {href: uri, download: fileName}).click(),
    ),
  shareText: text =>
    showShareDialog(text, 'Copy', () => navigator.clipboard.writeText(text)),
};
