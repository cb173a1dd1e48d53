import type {
  LoginRequest,
  RecoverRequest,
  RegisterRequest,
  Session,
  SessionWithRecoveryCode,
} from '@bladetime/core';
import {randomUUID} from 'node:crypto';
import {ApiError} from '../ApiError';
import type {Dependencies} from '../dependencies';
import type {Account} from '../repositories/types';
import {limitFailedAttempts} from '../security/attemptLimit';
import {
  computeSha256,
  generateRecoveryCode,
  hashRecoveryCode,
} from '../security/secrets';
import {runWithAccountLock} from './locks';
import {issueToken} from './tokens';

function createCredentialsError(field: 'password' | 'recoveryCode'): ApiError {
  return new ApiError('invalidCredentials', `email or ${field} is incorrect`);
}

export async function registerAccount(
  {repositories, passwordHasher, clock}: Dependencies,
  {email, password}: RegisterRequest,
): Promise<SessionWithRecoveryCode> {
  const userId = randomUUID();
  const recoveryCode = generateRecoveryCode();
  const account = {
    email,
    passwordHash: await passwordHasher.hashPassword(password),
    recoveryCodeHash: hashRecoveryCode(recoveryCode),
  };
  return repositories.runAsUser(userId, async ({accounts}) => {
    if (!(await accounts.createAccount(account))) {
      throw new ApiError('emailTaken', 'An account with this email exists');
    }
    const token = await issueToken(accounts, clock.getNow());
    return {token, userId, recoveryCode};
  });
}

async function findAccountByPassword(
  {repositories, passwordHasher}: Dependencies,
  {email, password}: LoginRequest,
): Promise<Account | undefined> {
  const account = await repositories.findAccountByEmail(email);
  if (!account) {
    // Hashing costs as much as verifying, so the response time does not reveal an unknown email.
    await passwordHasher.hashPassword(password);
    return undefined;
  }
  return (await passwordHasher.verifyPassword(account.passwordHash, password))
    ? account
    : undefined;
}

export async function createSession(
  dependencies: Dependencies,
  request: LoginRequest,
  clientNetwork: string,
): Promise<Session> {
  const account = await limitFailedAttempts(
    dependencies,
    {action: 'login', subject: request.email, source: clientNetwork},
    () => findAccountByPassword(dependencies, request),
  );
  if (!account) {
    throw createCredentialsError('password');
  }
  return runWithAccountLock(
    dependencies,
    account.id,
    async ({accounts, userId}, {passwordHash}) => {
      // A password change during verification must revoke this sign-in too.
      if (passwordHash !== account.passwordHash) {
        throw createCredentialsError('password');
      }
      const token = await issueToken(accounts, dependencies.clock.getNow());
      return {token, userId};
    },
  );
}

async function findAccountByRecoveryCode(
  {repositories}: Dependencies,
  {email, recoveryCode}: RecoverRequest,
): Promise<Account | undefined> {
  const account = await repositories.findAccountByEmail(email);
  return hashRecoveryCode(recoveryCode) === account?.recoveryCodeHash
    ? account
    : undefined;
}

export async function recoverAccount(
  dependencies: Dependencies,
  request: RecoverRequest,
  clientNetwork: string,
): Promise<SessionWithRecoveryCode> {
  const {passwordHasher, clock} = dependencies;
  const account = await limitFailedAttempts(
    dependencies,
    {action: 'recover', subject: request.email, source: clientNetwork},
    () => findAccountByRecoveryCode(dependencies, request),
  );
  if (!account) {
    throw createCredentialsError('recoveryCode');
  }
  const recoveryCode = generateRecoveryCode();
  const credentials = {
    passwordHash: await passwordHasher.hashPassword(request.newPassword),
    recoveryCodeHash: hashRecoveryCode(recoveryCode),
  };
  return runWithAccountLock(
    dependencies,
    account.id,
    async ({accounts, userId}, {recoveryCodeHash}) => {
      // A parallel request may have used the code since it was checked.
      if (recoveryCodeHash !== account.recoveryCodeHash) {
        throw createCredentialsError('recoveryCode');
      }
      await accounts.updateCredentials(credentials);
      const token = await issueToken(accounts, clock.getNow());
      await accounts.deleteOtherTokens(computeSha256(token));
      return {token, userId, recoveryCode};
    },
  );
}
