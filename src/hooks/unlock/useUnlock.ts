import {useShowToast} from '@components/organisms/Toast';
import {useAsyncAction} from '@hooks/useAsyncAction';
import {useRuntime} from '@hooks/useRuntime';
import {t} from '@i18n/i18n';
import {useStackNavigation} from '@navigation/navigationHooks';
import {useState} from 'react';

/** The outcomes of a store request that leave the app locked. */
type LockedOutcome = 'cancelled' | 'notFound' | 'failed';

export function useUnlock() {
  const {entitlements} = useRuntime().services;
  const navigation = useStackNavigation();
  const showToast = useShowToast();
  const [lockedOutcome, setLockedOutcome] = useState<LockedOutcome | null>(
    null,
  );

  async function requestUnlock(method: 'purchase' | 'restore') {
    setLockedOutcome(null);
    const outcome = await entitlements[method]().catch(() => 'failed' as const);
    if (outcome !== 'purchased' && outcome !== 'restored') {
      setLockedOutcome(outcome);
      return;
    }
    showToast(t(`unlock.outcome.${outcome}`));
    // The store can respond after the user has left this screen.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return {
    lockedOutcome,
    purchase: useAsyncAction(() => requestUnlock('purchase')),
    restore: useAsyncAction(() => requestUnlock('restore')),
  };
}
