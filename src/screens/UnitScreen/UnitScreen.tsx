import {useIsSignedIn} from '@hooks/sync/useSyncStore';
import {useMembership} from '@hooks/unit/useMembership';
import {useMembershipLoadStatus} from '@hooks/unit/useMembershipLoadStatus';
import {LoadingState} from '@screens/shared/unit/LoadingState';
import {SignedOutState} from '@screens/shared/unit/SignedOutState';
import {UnitScrollScreen} from '@screens/shared/unit/UnitScrollScreen';
import {useTranslation} from 'react-i18next';
import {MembershipView} from './partials/MembershipView';
import {UnitEntryForm} from './partials/UnitEntryForm';

export function UnitScreen() {
  const {t} = useTranslation();
  const isSignedIn = useIsSignedIn();
  const membership = useMembership();
  const loadStatus = useMembershipLoadStatus();

  if (membership) {
    return <MembershipView membership={membership} />;
  }
  if (!isSignedIn) {
    return (
      <UnitScrollScreen title={t('unit.title')}>
        <SignedOutState />
      </UnitScrollScreen>
    );
  }
  return loadStatus ? (
    <UnitScrollScreen title={t('unit.title')}>
      <LoadingState loadStatus={loadStatus} errorTitle={t('unit.loadFailed')} />
    </UnitScrollScreen>
  ) : (
    <UnitEntryForm />
  );
}
