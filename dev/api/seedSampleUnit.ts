import {
  addCalendarMonths,
  toLocalDate,
  type CalendarDate,
  type StatusSnapshot,
} from '@bladetime/core';
import {randomUUID} from 'node:crypto';
import type {
  Repositories,
  Unit,
  UserTransaction,
} from '../../server/src/repositories/types';
import {argon2PasswordHasher} from '../../server/src/security/passwordHasher';
import {hashRecoveryCode} from '../../server/src/security/secrets';
import {createUnit, joinUnit} from '../../server/src/services/membership';
import {setShareStatus} from '../../server/src/services/snapshots';
import {buildSampleLogbook} from '../sample/buildSampleLogbook';
import {
  buildSampleMembers,
  buildSampleSnapshot,
} from '../sample/buildSampleMembers';
import {TEST_LOGINS} from '../testLogins';

export const COMMANDER_IDENTITY = {initials: 'MKD', rank: 'CPT'};

const getMemberEmail = (index: number) => `member${index + 1}@example.com`;

async function addMember(
  transaction: UserTransaction,
  {id, joinCode}: Unit,
  {snapshot, isSharing}: {snapshot: StatusSnapshot; isSharing: boolean},
  joinedAt: Date,
): Promise<void> {
  const {initials, rank, computedAt} = snapshot;
  await joinUnit(transaction, {code: joinCode, initials, rank}, joinedAt);
  if (isSharing) {
    await setShareStatus(transaction, true);
    await transaction.snapshots.saveSnapshot(
      id,
      snapshot,
      new Date(computedAt),
    );
  }
}

async function findUserWithoutUnit(
  repositories: Repositories,
  email: string,
): Promise<string | undefined> {
  const account = await repositories.findAccountByEmail(email);
  const membership =
    account &&
    (await repositories.runAsUser(account.id, ({members}) =>
      members.findMembership(),
    ));
  return membership ? undefined : account?.id;
}

/**
 * Creates a unit of 24 under the commander test login, once per database.
 * It bypasses the routes, because they cannot backdate a snapshot.
 */
export async function seedSampleUnit(
  repositories: Repositories,
  today: CalendarDate,
): Promise<void> {
  const commanderId = await findUserWithoutUnit(
    repositories,
    TEST_LOGINS.commander.email,
  );
  if (
    !commanderId ||
    (await repositories.findAccountByEmail(getMemberEmail(0)))
  ) {
    return;
  }
  const joinedAt = toLocalDate(addCalendarMonths(today, -3));
  const unit = await repositories.runAsUser(commanderId, transaction =>
    createUnit(
      transaction,
      {name: 'B Company', ...COMMANDER_IDENTITY},
      joinedAt,
    ),
  );

  // Nobody signs in as a sample member, so they share the hashes of discarded secrets.
  const credentials = {
    passwordHash: await argon2PasswordHasher.hashPassword(randomUUID()),
    recoveryCodeHash: hashRecoveryCode(randomUUID()),
  };
  for (const [index, member] of buildSampleMembers(today).entries()) {
    await repositories.runAsUser(randomUUID(), async transaction => {
      await transaction.accounts.createAccount({
        ...credentials,
        email: getMemberEmail(index),
      });
      await addMember(transaction, unit, member, joinedAt);
    });
  }

  const aviatorId = await findUserWithoutUnit(
    repositories,
    TEST_LOGINS.aviator.email,
  );
  if (aviatorId) {
    const snapshot = buildSampleSnapshot(buildSampleLogbook(today), today);
    await repositories.runAsUser(aviatorId, transaction =>
      addMember(transaction, unit, {snapshot, isSharing: true}, joinedAt),
    );
  }
}
