import {useOpenSignIn} from '@hooks/account/useOpenSignIn';
import {useIsSignedIn} from '@hooks/sync/useSyncStore';
import {useStackNavigation} from '@navigation/navigationHooks';
import {AccountSummaryCard} from '@screens/shared/account/AccountSummaryCard';

export function AccountCard() {
  const navigation = useStackNavigation();
  const isSignedIn = useIsSignedIn();
  const openSignIn = useOpenSignIn();
  return (
    <AccountSummaryCard
      onPress={isSignedIn ? () => navigation.navigate('Account') : openSignIn}
    />
  );
}
