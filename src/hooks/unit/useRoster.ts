import {hasErrorCode} from '@api/ApiError';
import {buildRosterRequest} from '@api/unitRequests';
import {compareStrings, type RosterMember} from '@bladetime/core';
import {useRuntime} from '@hooks/useRuntime';
import {useState} from 'react';
import {describeUnitError} from './describeUnitError';
import type {LoadStatus} from './loadStatus';
import {useRefreshAfterSync} from './useRefreshAfterSync';

function compareRosterMembers(left: RosterMember, right: RosterMember): number {
  return (
    Number(right.isOwner) - Number(left.isOwner) ||
    Number(right.role === 'commander') - Number(left.role === 'commander') ||
    compareStrings(left.initials, right.initials)
  );
}

/** `members` is null until the first response. The roster is not stored. */
export function useRoster(unitId: string) {
  const {session, syncEngine} = useRuntime();
  const [members, setMembers] = useState<RosterMember[] | null>(null);
  const [isLoading, setIsLoading] = useState(false);
  const [error, setError] = useState<unknown>(null);

  async function refreshRoster() {
    setIsLoading(true);
    try {
      const roster = await session
        .getConnection()
        .sendRequest(buildRosterRequest(unitId));
      setMembers(roster.members.sort(compareRosterMembers));
      setError(null);
    } catch (requestError) {
      setError(requestError);
    }
    setIsLoading(false);
  }
  useRefreshAfterSync(refreshRoster);

  const loadStatus: LoadStatus = {
    isLoading,
    errorMessage: error === null ? null : describeUnitError(error),
    // After a `forbidden` response, only a sync can correct the stored role.
    retry: hasErrorCode(error, 'forbidden')
      ? () => syncEngine.requestSync()
      : refreshRoster,
  };
  return {members, loadStatus};
}
