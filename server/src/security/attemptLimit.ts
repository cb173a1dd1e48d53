import {ApiError} from '../ApiError';
import type {Dependencies} from '../dependencies';
import {getClientNetwork, isLoopbackAddress} from './clientNetwork';
import {computeSha256} from './secrets';

const WINDOW_MINUTES = 15;
const MAX_FAILURE_COUNT = 10;
/** Above this many failures for one subject or from one source, the reduced limit applies. */
const REDUCED_LIMIT_THRESHOLD = 100;
const REDUCED_MAX_FAILURE_COUNT = 2;
/** High enough for a battalion that registers from one address. */
const MAX_REGISTRATION_COUNT = 200;

interface Attempt {
  action: 'login' | 'recover' | 'checkPassword' | 'joinUnit';
  /** The e-mail or user id that the attempt concerns. */
  subject: string;
  /** The client network or token hash that the attempt comes from. */
  source: string;
}

function startWindow(now: Date) {
  return {now, expiresAt: new Date(now.getTime() + WINDOW_MINUTES * 60_000)};
}

function createRateLimitError(): ApiError {
  return new ApiError(
    'rateLimited',
    `Too many attempts; retry in ${WINDOW_MINUTES} minutes`,
  );
}

/** Counts a registration from `clientAddress`, and throws when it exceeds the limit. */
export async function limitRegistrations(
  {repositories: {attempts}, clock}: Dependencies,
  clientAddress: string,
): Promise<void> {
  // Loopback is the operator, or a local proxy whose clients would all share one limit.
  if (isLoopbackAddress(clientAddress)) {
    return;
  }
  const subjectHash = computeSha256(getClientNetwork(clientAddress));
  const [registrationCount = 0] = await attempts.addAttempts(
    [{subjectHash, scope: 'register/source'}],
    1,
    startWindow(clock.getNow()),
  );
  if (registrationCount > MAX_REGISTRATION_COUNT) {
    throw createRateLimitError();
  }
}

/**
 * Runs `task`, which returns undefined on failure, unless `source` has failed too often for
 * `subject`. Only that pair is refused: a limit on the subject alone would let anyone lock an
 * account, and a limit on the source alone would lock out everyone behind one address.
 */
export async function limitFailedAttempts<Result>(
  {repositories: {attempts}, clock}: Dependencies,
  {action, subject, source}: Attempt,
  task: () => Promise<Result | undefined>,
): Promise<Result | undefined> {
  const subjectHash = computeSha256(subject);
  const sourceHash = computeSha256(source);
  const keys = [
    {subjectHash, scope: `${action}/${sourceHash}`},
    {subjectHash, scope: `${action}/subject`},
    {subjectHash: sourceHash, scope: `${action}/source`},
  ];
  const window = startWindow(clock.getNow());

  // Counting before `task` runs keeps parallel attempts within the limit.
  const [pairCount = 0, ...totalCounts] = await attempts.addAttempts(
    keys,
    1,
    window,
  );
  const maxFailureCount =
    Math.max(...totalCounts) > REDUCED_LIMIT_THRESHOLD
      ? REDUCED_MAX_FAILURE_COUNT
      : MAX_FAILURE_COUNT;

  let hasFailed = false;
  try {
    if (pairCount > maxFailureCount) {
      throw createRateLimitError();
    }
    const result = await task();
    hasFailed = result === undefined;
    return result;
  } finally {
    if (!hasFailed) {
      await attempts.addAttempts(keys, -1, window);
    }
  }
}
