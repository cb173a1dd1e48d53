import type {StoredEntry} from '@db/storedRecord';
import {useLogbook} from '@hooks/useLogbook';
import {useRuntime} from '@hooks/useRuntime';
import {useStackNavigation} from '@navigation/navigationHooks';
import {selectUnsyncedEntries} from '@sync/syncEntries';

/** The conflicts and rejected records, with the actions that open their prompt or editor. */
export function useBlockedEntries() {
  const {syncStore} = useRuntime();
  const navigation = useStackNavigation();
  const {conflicts, rejected} = useLogbook(selectUnsyncedEntries);

  function openRecord({type, stored}: StoredEntry) {
    switch (type) {
      case 'flight':
        return navigation.navigate('FlightEditor', {
          flightId: stored.record.id,
        });
      case 'airframe':
        return navigation.navigate('Airframes');
      case 'minimumRule':
        return navigation.navigate('Minimums');
      case 'deadline':
        return navigation.navigate('Deadlines');
      case 'openingTotal':
        return navigation.navigate('OpeningTotals');
      case 'profile':
        return navigation.navigate('Profile');
    }
  }

  return {
    conflictCount: conflicts.length,
    rejectedEntries: rejected,
    reviewConflicts: () => syncStore.setState({postponedConflicts: new Set()}),
    openRecord,
  };
}
