import {useIsSignedIn} from '@hooks/sync/useSyncStore';
import {useMembershipLoadStatus} from '@hooks/unit/useMembershipLoadStatus';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {LoadingState} from './LoadingState';
import {SignedOutState} from './SignedOutState';
import {UnitScrollScreen} from './UnitScrollScreen';

interface MembershipGateProps {
  title: string;
  children: ReactNode;
}

/** Renders `children` once the user is signed in and a sync has reported their membership. */
export function MembershipGate({title, children}: MembershipGateProps) {
  const {t} = useTranslation();
  const isSignedIn = useIsSignedIn();
  const loadStatus = useMembershipLoadStatus();

  if (!isSignedIn) {
    return (
      <UnitScrollScreen title={title}>
        <SignedOutState />
      </UnitScrollScreen>
    );
  }
  return loadStatus ? (
    <UnitScrollScreen title={title}>
      <LoadingState loadStatus={loadStatus} errorTitle={t('unit.loadFailed')} />
    </UnitScrollScreen>
  ) : (
    children
  );
}
