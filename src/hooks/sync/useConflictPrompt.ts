import {useHasOpenModal} from '@components/organisms/modalStack';
import {useShowToast} from '@components/organisms/Toast';
import {useAsyncAction} from '@hooks/useAsyncAction';
import {useLogbook} from '@hooks/useLogbook';
import {useRuntime} from '@hooks/useRuntime';
import {t} from '@i18n/i18n';
import {resolveConflicts, type ConflictSide} from '@sync/conflictActions';
import {selectUnsyncedEntries} from '@sync/syncEntries';
import {useState} from 'react';
import {useSyncStore} from './useSyncStore';

/** The next conflict appears under the same buttons, so a double tap would resolve it too. */
const DOUBLE_TAP_WINDOW_MS = 400;

/** Offers each conflict that was not postponed, one at a time. */
export function useConflictPrompt() {
  const {logbook, syncStore} = useRuntime();
  const showToast = useShowToast();
  const {conflicts} = useLogbook(selectUnsyncedEntries);
  const postponedConflicts = useSyncStore(state => state.postponedConflicts);
  const hasOpenModal = useHasOpenModal();
  const mayShowRecoveryCode = useSyncStore(
    state => state.sessionStatus === 'restoring' || state.recoveryCode !== null,
  );
  const [isVisible, setIsVisible] = useState(false);
  const [shouldApplyToAll, setShouldApplyToAll] = useState(false);

  const openConflicts = conflicts.filter(
    ({stored}) => !postponedConflicts.has(stored),
  );
  const [conflict] = openConflicts;

  // iOS cannot present a modal beside another, so the prompt waits until none is open.
  if (conflict && !isVisible && !hasOpenModal && !mayShowRecoveryCode) {
    setIsVisible(true);
    setShouldApplyToAll(false);
  } else if (!conflict && isVisible) {
    setIsVisible(false);
  }

  const keepVersion = useAsyncAction(async (side: ConflictSide) => {
    const selectedConflicts = shouldApplyToAll
      ? openConflicts
      : openConflicts.slice(0, 1);
    await resolveConflicts(logbook, selectedConflicts, side);
    showToast(t('account.conflict.success', {count: selectedConflicts.length}));
    await new Promise<void>(resolve =>
      setTimeout(resolve, DOUBLE_TAP_WINDOW_MS),
    );
  });

  return {
    isVisible,
    conflict,
    conflictCount: openConflicts.length,
    shouldApplyToAll,
    setShouldApplyToAll,
    keepVersion,
    postponeConflicts: () =>
      syncStore.setState({
        postponedConflicts: new Set(conflicts.map(({stored}) => stored)),
      }),
  };
}
