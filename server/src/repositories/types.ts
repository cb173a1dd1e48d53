import type {
  BoardSnapshot,
  RecordChange,
  RecordType,
  RosterMember,
  StatusSnapshot,
  UnitRole,
} from '@bladetime/core';

export interface Credentials {
  passwordHash: string;
  recoveryCodeHash: string;
}

export interface Account extends Credentials {
  id: string;
  email: string;
  /** The `writtenAt` of the user's latest record; 0 before the first. */
  cursor: number;
}

export interface StoredToken {
  userId: string;
  expiresAt: Date;
}

/** `writtenAt` is in microseconds, and unique and increasing for each user. */
export type StoredChange = RecordChange & {writtenAt: number};

/** The record stays serialized, because a pull sends it on unchanged. */
export interface SerializedChange {
  type: RecordType;
  recordJson: string;
  writtenAt: number;
}

export interface RecordQuery {
  since: number;
  limit: number;
  type?: RecordType;
}

export interface Unit {
  id: string;
  name: string;
  joinCode: string;
  ownerId: string;
}

export interface StoredMembership {
  unit: Unit;
  role: UnitRole;
  shareStatus: boolean;
}

export type Member = Omit<RosterMember, 'isOwner'>;

export interface AccountRepository {
  /** Returns false, and stores nothing, when `email` is taken. */
  createAccount(account: Credentials & {email: string}): Promise<boolean>;
  /** Serializes the user's writes until the transaction ends. */
  lockAccount(): Promise<Account | undefined>;
  updateCredentials(credentials: Partial<Credentials>): Promise<void>;
  /** Also deletes the user's tokens, records, membership and snapshot. */
  deleteAccount(): Promise<void>;
  createToken(tokenHash: string, expiresAt: Date): Promise<void>;
  extendToken(tokenHash: string, expiresAt: Date): Promise<void>;
  deleteToken(tokenHash: string): Promise<void>;
  deleteOtherTokens(retainedTokenHash: string): Promise<void>;
}

export interface RecordRepository {
  /** Returns the records of every type that have one of `ids`. */
  findRecords(ids: string[]): Promise<RecordChange[]>;
  /** Returns records written after `since`, in `writtenAt` order. */
  listRecords(query: RecordQuery): Promise<SerializedChange[]>;
  /** Upserts `changes`, whose keys must be distinct, and sets the account's cursor. */
  writeRecords(changes: StoredChange[], cursor: number): Promise<void>;
}

export interface UnitRepository {
  /** Serializes changes to a unit and its members. Lock the account first. */
  lockUnit(unitId: string): Promise<void>;
  findUnitByJoinCode(joinCode: string): Promise<Unit | undefined>;
  createUnit(unit: Unit): Promise<void>;
  updateUnit(
    unitId: string,
    values: Partial<Pick<Unit, 'joinCode' | 'ownerId'>>,
  ): Promise<void>;
  /** Also deletes the unit's memberships and snapshots. */
  deleteUnit(unitId: string): Promise<void>;
}

export interface MemberRepository {
  findMembership(): Promise<StoredMembership | undefined>;
  /** `shareStatus` starts false. */
  createMembership(
    unitId: string,
    values: Omit<Member, 'userId' | 'shareStatus'>,
  ): Promise<void>;
  /** Returns members in the order in which they joined. */
  listMembers(unitId: string): Promise<Member[]>;
  updateMember(
    memberId: string,
    values: Partial<Omit<Member, 'userId' | 'joinedAt'>>,
  ): Promise<void>;
  /** Also deletes the member's snapshot. */
  deleteMember(memberId: string): Promise<void>;
}

export interface SnapshotRepository {
  saveSnapshot(
    unitId: string,
    snapshot: StatusSnapshot,
    receivedAt: Date,
  ): Promise<void>;
  deleteSnapshot(): Promise<void>;
  listSnapshots(unitId: string): Promise<BoardSnapshot[]>;
}

/** The storage that one user can reach, within one transaction. */
export interface UserTransaction {
  userId: string;
  accounts: AccountRepository;
  records: RecordRepository;
  units: UnitRepository;
  members: MemberRepository;
  snapshots: SnapshotRepository;
}

export interface AttemptKey {
  subjectHash: string;
  scope: string;
}

export interface AttemptRepository {
  /**
   * Atomically adds `delta` to each counter and returns the counts in the order of `keys`.
   * A counter that is missing, or expired at `now`, restarts from 0 and lasts until `expiresAt`.
   */
  addAttempts(
    keys: AttemptKey[],
    delta: 1 | -1,
    window: {now: Date; expiresAt: Date},
  ): Promise<number[]>;
  deleteAttempts(subjectHashes: string[]): Promise<void>;
}

export interface Repositories {
  attempts: AttemptRepository;
  checkHealth(): Promise<void>;
  findAccountByEmail(email: string): Promise<Account | undefined>;
  findToken(tokenHash: string): Promise<StoredToken | undefined>;
  /** Deletes the tokens and attempt counters that are expired at `now`. */
  deleteExpiredRows(now: Date): Promise<void>;
  /** `task` must not call `Repositories` again: it would wait for a second connection. */
  runAsUser<Result>(
    userId: string,
    task: (transaction: UserTransaction) => Promise<Result>,
  ): Promise<Result>;
  close(): Promise<void>;
}
