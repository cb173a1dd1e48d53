import {ApiError} from '../ApiError';
import type {Dependencies} from '../dependencies';
import type {AccountRepository} from '../repositories/types';
import {computeSha256, generateToken} from '../security/secrets';

const HOUR_MS = 3_600_000;
const TOKEN_LIFETIME_MS = 180 * 24 * HOUR_MS;
/** Extending a token at most this often keeps most idle syncs free of writes. */
const EXTENSION_INTERVAL_MS = HOUR_MS;

export interface Caller {
  userId: string;
  tokenHash: string;
}

function computeExpiry(now: Date): Date {
  return new Date(now.getTime() + TOKEN_LIFETIME_MS);
}

export async function issueToken(
  accounts: AccountRepository,
  now: Date,
): Promise<string> {
  const token = generateToken();
  await accounts.createToken(computeSha256(token), computeExpiry(now));
  return token;
}

export async function authenticateCaller(
  {repositories, clock}: Dependencies,
  authorizationHeader = '',
): Promise<Caller> {
  const token = /^Bearer (\S+)$/i.exec(authorizationHeader)?.[1];
  if (token === undefined) {
    throw new ApiError('unauthorized', 'Authorization must be a bearer token');
  }
  const now = clock.getNow();
  const tokenHash = computeSha256(token);
  const storedToken = await repositories.findToken(tokenHash);
  if (!storedToken || storedToken.expiresAt <= now) {
    throw new ApiError('unauthorized', 'The token is unknown or has expired');
  }

  const {userId, expiresAt} = storedToken;
  const nextExpiresAt = computeExpiry(now);
  if (nextExpiresAt.getTime() - expiresAt.getTime() >= EXTENSION_INTERVAL_MS) {
    await repositories.runAsUser(userId, ({accounts}) =>
      accounts.extendToken(tokenHash, nextExpiresAt),
    );
  }
  return {userId, tokenHash};
}

export function revokeToken(
  {repositories}: Dependencies,
  {userId, tokenHash}: Caller,
): Promise<void> {
  return repositories.runAsUser(userId, ({accounts}) =>
    accounts.deleteToken(tokenHash),
  );
}
