import type {BoardSnapshot} from '@bladetime/core';
import type {
  Account,
  Member,
  StoredChange,
  StoredToken,
  Unit,
} from '../../../server/src/repositories/types';

interface MembershipRow {
  unitId: string;
  member: Member;
  snapshot?: BoardSnapshot;
}

interface AttemptRow {
  subjectHash: string;
  attemptCount: number;
  expiresAt: Date;
}

export function createTables() {
  return {
    accountsById: new Map<string, Account>(),
    userIdsByEmail: new Map<string, string>(),
    tokensByHash: new Map<string, StoredToken>(),
    /** Each user's records by key, in `writtenAt` order. */
    recordsByUserId: new Map<string, Map<string, StoredChange>>(),
    attemptsByKey: new Map<string, AttemptRow>(),
    unitsById: new Map<string, Unit>(),
    membershipsByUserId: new Map<string, MembershipRow>(),
  };
}

export type Tables = ReturnType<typeof createTables>;

/** Replaces the row, so that a row returned earlier keeps its values. */
export function updateRow<Row>(
  table: Map<string, Row>,
  key: string,
  values: Partial<NoInfer<Row>>,
): void {
  const row = table.get(key);
  if (row) {
    table.set(key, {...row, ...values});
  }
}

export function deleteRows<Row>(
  table: Map<string, Row>,
  isMatch: (row: Row, key: string) => boolean,
): void {
  for (const [key, row] of table) {
    if (isMatch(row, key)) {
      table.delete(key);
    }
  }
}
