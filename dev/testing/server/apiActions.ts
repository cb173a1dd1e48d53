import type {
  Flight,
  PushResponse,
  SnapshotItem,
  SnapshotRequest,
} from '@bladetime/core';
import type {InjectClient} from '../../api/injectClient';
import type {TestApi} from './createTestApi';

export function buildPushRequest(flights: Flight[]) {
  return {changes: flights.map(record => ({type: 'flight', record}))};
}

export function pushFlights(
  client: InjectClient,
  flights: Flight[],
): Promise<PushResponse> {
  return client.fetchBody('POST', '/sync/push', buildPushRequest(flights));
}

const SNAPSHOT_ITEM: SnapshotItem = {
  name: 'NVG',
  airframeName: 'UH-60M',
  kind: 'currency',
  measurementUnit: 'hours',
  windowDays: 60,
  status: 'green',
  dueDate: '2027-03-08',
  amberStartDate: '2027-02-06',
  redStartDate: '2027-03-09',
  completedAmount: 15,
  requiredAmount: 10,
};

export function buildSnapshotRequest(itemCount = 1): SnapshotRequest {
  return {
    initials: 'JRT',
    rank: 'CW3',
    items: Array.from({length: itemCount}, () => SNAPSHOT_ITEM),
    worst: 'green',
    computedAt: '2027-01-08T11:00:00.000Z',
    cursor: 0,
  };
}

/** Registers an owner and creates a unit. */
export async function createTestUnit({registerUser, clock}: TestApi) {
  const owner = await registerUser();
  const {id, joinCode} = await owner.fetchBody<{id: string; joinCode: string}>(
    'POST',
    '/units',
    {name: 'A Company'},
  );
  const path = `/units/${id}`;

  async function addMember() {
    const member = await registerUser();
    // Members are listed in the order of `joinedAt`.
    clock.advanceTime(1000);
    await member.fetchBody('POST', '/units/join', {code: joinCode});
    return member;
  }

  async function addSharingMember(snapshot = buildSnapshotRequest()) {
    const member = await addMember();
    await member.fetchBody('PATCH', '/units/membership', {shareStatus: true});
    await member.fetchBody('PUT', '/units/snapshot', snapshot);
    return member;
  }

  async function addCommander() {
    const member = await addMember();
    await owner.fetchBody('PATCH', `${path}/members/${member.userId}`, {
      role: 'commander',
    });
    return member;
  }

  return {id, joinCode, path, owner, addMember, addSharingMember, addCommander};
}
