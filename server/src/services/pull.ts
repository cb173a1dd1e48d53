import type {
  Flight,
  FlightPage,
  PageQuery,
  PullResponse,
} from '@bladetime/core';
import type {Dependencies} from '../dependencies';
import type {
  RecordQuery,
  RecordRepository,
  SerializedChange,
} from '../repositories/types';
import {toMembership} from './unitAccess';

interface Page {
  changes: SerializedChange[];
  cursor: number;
  hasMore: boolean;
}

async function readPage(
  records: RecordRepository,
  query: RecordQuery,
): Promise<Page> {
  const rows = await records.listRecords({...query, limit: query.limit + 1});
  const changes = rows.slice(0, query.limit);
  return {
    changes,
    cursor: changes.at(-1)?.writtenAt ?? query.since,
    hasMore: rows.length > query.limit,
  };
}

/** Embeds each record's stored JSON, which spares parsing and serializing it. */
function serializePullResponse(
  {changes, cursor, hasMore}: Page,
  membership: PullResponse['membership'],
): string {
  const changesJson = changes
    .map(({type, recordJson}) => `{"type":"${type}","record":${recordJson}}`)
    .join(',');
  const membershipJson = JSON.stringify(membership);
  return `{"changes":[${changesJson}],"cursor":${cursor},"hasMore":${hasMore},"membership":${membershipJson}}`;
}

/** Returns a `PullResponse` as JSON. */
export function pullChanges(
  {repositories}: Dependencies,
  userId: string,
  query: PageQuery,
): Promise<string> {
  return repositories.runAsUser(userId, async ({records, members}) => {
    const page = await readPage(records, query);
    const membership = await members.findMembership();
    return serializePullResponse(
      page,
      membership ? toMembership(membership, userId) : null,
    );
  });
}

export async function listFlights(
  {repositories}: Dependencies,
  userId: string,
  query: PageQuery,
): Promise<FlightPage> {
  const {changes, cursor, hasMore} = await repositories.runAsUser(
    userId,
    ({records}) => readPage(records, {...query, type: 'flight'}),
  );
  const flights = changes
    .map(({recordJson}): Flight => JSON.parse(recordJson))
    .filter(flight => !flight.deleted);
  return {flights, cursor, hasMore};
}
