import {buildSnapshotContent, type Membership} from '@bladetime/core';
import {useReadinessItems} from '@hooks/currency/useReadinessItems';
import {useSyncStore} from '@hooks/sync/useSyncStore';
import {useAsyncAction} from '@hooks/useAsyncAction';
import {useLogbook} from '@hooks/useLogbook';
import {useProfile} from '@hooks/useProfile';
import {useRuntime} from '@hooks/useRuntime';
import {omitPrivateConflicts} from '@sync/unit/omitPrivateConflicts';
import {describeUnitError} from './describeUnitError';

export function useSharing({shareStatus}: Membership) {
  const {unitActions} = useRuntime();
  const isOnline = useSyncStore(state => state.isOnline);
  const isStopPending = useLogbook(state => state.isStopSharingPending);
  const storedDeadlines = useLogbook(state => state.storedRecords.deadline);
  const items = omitPrivateConflicts(useReadinessItems(), storedDeadlines);
  const snapshot = buildSnapshotContent(useProfile(), items);
  const setSharing = useAsyncAction(
    (isOn: boolean) =>
      isOn ? unitActions.startSharing() : unitActions.stopSharing(),
    describeUnitError,
  );

  function getSharingState() {
    if (isStopPending) {
      return 'stopPending';
    }
    if (shareStatus) {
      return 'on';
    }
    return isOnline ? 'off' : 'offline';
  }

  return {sharingState: getSharingState(), snapshot, setSharing} as const;
}
