import type {Membership} from '@bladetime/core';
import {useAsyncAction, type AsyncAction} from '@hooks/useAsyncAction';
import {useRuntime} from '@hooks/useRuntime';
import {t} from '@i18n/i18n';

export function useShareJoinCode({
  name,
  joinCode,
}: Membership['unit']): AsyncAction {
  const {shareSheet} = useRuntime().services;
  return useAsyncAction(
    () =>
      shareSheet.shareText(
        t('unit.code.invitation', {unitName: name, joinCode}),
      ),
    () => t('unit.code.shareFailed'),
  );
}
