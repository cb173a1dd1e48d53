import type {FlightPage, PageQuery, PullResponse} from '@bladetime/core';
import type {Dependencies} from '../dependencies';
import type {RecordQuery, RecordRepository} from '../repositories/types';
import {toMembership} from './unitAccess';

async function readPage(
  records: RecordRepository,
  query: RecordQuery,
): Promise<Omit<PullResponse, 'membership'>> {
  const rows = await records.listRecords({...query, limit: query.limit + 1});
  const changes: PullResponse['changes'] = [];
  let cursor = query.since;
  for (const {writtenAt, ...change} of rows.slice(0, query.limit)) {
    changes.push(change);
    cursor = writtenAt;
  }
  return {changes, cursor, hasMore: rows.length > query.limit};
}

export function pullChanges(
  {repositories}: Dependencies,
  userId: string,
  query: PageQuery,
): Promise<PullResponse> {
  return repositories.runAsUser(userId, async ({records, members}) => {
    const page = await readPage(records, query);
    const membership = await members.findMembership();
    return {
      ...page,
      membership: membership ? toMembership(membership, userId) : null,
    };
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
  const flights = changes.flatMap(({type, record}) =>
    type === 'flight' && !record.deleted ? record : [],
  );
  return {flights, cursor, hasMore};
}
