import {ApiError} from '../ApiError';
import type {Dependencies} from '../dependencies';
import type {
  Account,
  StoredMembership,
  UserTransaction,
} from '../repositories/types';

/** Runs `task` in a transaction that holds the lock on the user's account. */
export function runWithAccountLock<Result>(
  {repositories}: Dependencies,
  userId: string,
  task: (transaction: UserTransaction, account: Account) => Promise<Result>,
): Promise<Result> {
  return repositories.runAsUser(userId, async transaction => {
    const account = await transaction.accounts.lockAccount();
    if (!account) {
      throw new ApiError('unauthorized', 'The account has been deleted');
    }
    return task(transaction, account);
  });
}

/** Locks the user's unit and returns the membership as it is once the lock is held. */
export async function lockMembership({
  units,
  members,
}: UserTransaction): Promise<StoredMembership | undefined> {
  const membership = await members.findMembership();
  if (!membership) {
    return undefined;
  }
  await units.lockUnit(membership.unit.id);
  return members.findMembership();
}
