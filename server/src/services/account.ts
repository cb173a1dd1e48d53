import type {ChangePasswordRequest} from '@bladetime/core';
import {ApiError} from '../ApiError';
import type {Dependencies} from '../dependencies';
import type {Account} from '../repositories/types';
import {limitFailedAttempts} from '../security/attemptLimit';
import {computeSha256} from '../security/secrets';
import {runWithAccountLock} from './locks';
import type {Caller} from './tokens';
import {releaseOwnership} from './unitAdministration';

function createPasswordError(): ApiError {
  return new ApiError('wrongPassword', 'password is incorrect');
}

/** Verifies outside a transaction, so that hashing holds no connection or lock. */
async function confirmPassword(
  dependencies: Dependencies,
  {userId, tokenHash}: Caller,
  password: string,
): Promise<Account> {
  const {passwordHasher} = dependencies;
  const account = await runWithAccountLock(
    dependencies,
    userId,
    async (_transaction, lockedAccount) => lockedAccount,
  );
  const confirmedAccount = await limitFailedAttempts(
    dependencies,
    {action: 'checkPassword', subject: userId, source: tokenHash},
    async () =>
      (await passwordHasher.verifyPassword(account.passwordHash, password))
        ? account
        : undefined,
  );
  if (!confirmedAccount) {
    throw createPasswordError();
  }
  return confirmedAccount;
}

function assertPasswordUnchanged(confirmed: Account, locked: Account): void {
  if (confirmed.passwordHash !== locked.passwordHash) {
    throw createPasswordError();
  }
}

export async function changePassword(
  dependencies: Dependencies,
  caller: Caller,
  {password, newPassword}: ChangePasswordRequest,
): Promise<void> {
  const account = await confirmPassword(dependencies, caller, password);
  const passwordHash =
    await dependencies.passwordHasher.hashPassword(newPassword);
  await runWithAccountLock(
    dependencies,
    caller.userId,
    async ({accounts}, lockedAccount) => {
      assertPasswordUnchanged(account, lockedAccount);
      await accounts.updateCredentials({passwordHash});
      await accounts.deleteOtherTokens(caller.tokenHash);
    },
  );
}

export async function deleteAccount(
  dependencies: Dependencies,
  caller: Caller,
  password: string,
): Promise<void> {
  const account = await confirmPassword(dependencies, caller, password);
  await dependencies.repositories.attempts.deleteAttempts(
    [account.email, account.id, caller.tokenHash].map(computeSha256),
  );
  await runWithAccountLock(
    dependencies,
    caller.userId,
    async (transaction, lockedAccount) => {
      assertPasswordUnchanged(account, lockedAccount);
      await releaseOwnership(transaction);
      await transaction.accounts.deleteAccount();
    },
  );
}
