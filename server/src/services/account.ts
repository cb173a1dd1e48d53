import type {ChangePasswordRequest} from '@bladetime/core';
import {ApiError} from '../ApiError';
import type {Dependencies} from '../dependencies';
import type {Account, UserTransaction} from '../repositories/types';
import {limitFailedAttempts} from '../security/attemptLimit';
import {
  computeSha256,
  generateRecoveryCode,
  hashRecoveryCode,
} from '../security/secrets';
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

/** Runs `task` under the account lock, unless the password changed after `confirmPassword`. */
function runWithConfirmedAccount(
  dependencies: Dependencies,
  account: Account,
  task: (transaction: UserTransaction) => Promise<void>,
): Promise<void> {
  return runWithAccountLock(
    dependencies,
    account.id,
    (transaction, {passwordHash}) => {
      if (passwordHash !== account.passwordHash) {
        throw createPasswordError();
      }
      return task(transaction);
    },
  );
}

export async function changePassword(
  dependencies: Dependencies,
  caller: Caller,
  {password, newPassword}: ChangePasswordRequest,
): Promise<void> {
  const account = await confirmPassword(dependencies, caller, password);
  const passwordHash =
    await dependencies.passwordHasher.hashPassword(newPassword);
  await runWithConfirmedAccount(dependencies, account, async ({accounts}) => {
    await accounts.updateCredentials({passwordHash});
    await accounts.deleteOtherTokens(caller.tokenHash);
  });
}

export async function replaceRecoveryCode(
  dependencies: Dependencies,
  caller: Caller,
  password: string,
): Promise<{recoveryCode: string}> {
  const account = await confirmPassword(dependencies, caller, password);
  const recoveryCode = generateRecoveryCode();
  await runWithConfirmedAccount(dependencies, account, ({accounts}) =>
    accounts.updateCredentials({
      recoveryCodeHash: hashRecoveryCode(recoveryCode),
    }),
  );
  return {recoveryCode};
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
  await runWithConfirmedAccount(dependencies, account, async transaction => {
    await releaseOwnership(transaction);
    await transaction.accounts.deleteAccount();
  });
}
