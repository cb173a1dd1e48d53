import {useLogbook} from '@hooks/useLogbook';
import {useProfile} from '@hooks/useProfile';
import {selectCommandedUnitId} from '@sync/unit/membershipDocuments';

/** Returns true for a unit's commander, and for a user who chose that role in their profile. */
export function useIsCommander(): boolean {
  const commandedUnitId = useLogbook(selectCommandedUnitId);
  return useProfile().role === 'commander' || commandedUnitId !== null;
}
