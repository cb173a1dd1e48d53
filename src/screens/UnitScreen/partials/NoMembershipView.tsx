import {useIsSignedIn} from '@hooks/sync/useSyncStore';
import {useMembershipLoadStatus} from '@hooks/unit/useMembershipLoadStatus';
import {LoadingState} from '@screens/shared/unit/LoadingState';
import {SignedOutState} from '@screens/shared/unit/SignedOutState';
import {UnitScrollScreen} from '@screens/shared/unit/UnitScrollScreen';
import {useTranslation} from 'react-i18next';
import {UnitEntryForm} from './UnitEntryForm';

export function NoMembershipView() {
  const {t} = useTranslation();
  const isSignedIn = useIsSignedIn();
  const loadStatus = useMembershipLoadStatus();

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
