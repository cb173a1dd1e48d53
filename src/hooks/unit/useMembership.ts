import type {Membership} from '@bladetime/core';
import {useIsSignedIn} from '@hooks/sync/useSyncStore';
import {useLogbook} from '@hooks/useLogbook';

/** Returns null while signed out or in no unit. */
export function useMembership(): Membership | null {
  const membership = useLogbook(state => state.unit?.membership ?? null);
  return useIsSignedIn() ? membership : null;
}
