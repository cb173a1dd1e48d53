import {
  restartDevice,
  syncDevices,
  waitForSync,
} from '../../../dev/testing/createSyncDevice';
import {
  createTestNetwork,
  PULL_ROUTE,
} from '../../../dev/testing/createTestNetwork';
import {
  createUnitDevices,
  fetchSnapshots,
  getMembership,
} from '../../../dev/testing/createUnitDevices';

let network, owner, commander, unit, commanderId, boardRoute;

beforeEach(async () => {
  network = createTestNetwork();
  ({
    owner,
    member: commander,
    unit,
    memberId: commanderId,
  } = await createUnitDevices());
  boardRoute = `GET /units/${unit.id}/board`;
  await owner.unitActions.setMemberRole(unit.id, commanderId, 'commander');
  await waitForSync(owner);
  await syncDevices(commander);
  await commander.boardCache.refreshBoard();
});

/** Returns the snapshot counts of the board in memory and of the stored one. */
function countSnapshots({boardCache, storage}) {
  return [
    boardCache.store.getState().board,
    JSON.parse(storage.values.get('documents/unitBoard')),
  ].map(board => board?.snapshots.length ?? null);
}

it('keeps the board through an offline restart and a failed refresh', async () => {
  commander.deviceStore.setState({isAirplaneMode: true});

  const device = await restartDevice(commander);

  expect(await fetchSnapshots(device)).toMatchObject([{initials: 'JRT'}]);
});

it.each([
  ['a sign-out', () => commander.session.signOut()],
  [
    'a 401',
    () =>
      network.interceptOnce(PULL_ROUTE, async () => ({
        statusCode: 401,
        body: '',
      })),
  ],
  ['leaving', () => commander.unitActions.leaveUnit()],
  [
    'a demotion',
    () => owner.unitActions.setMemberRole(unit.id, commanderId, 'member'),
  ],
  ['a removal', () => owner.unitActions.removeMember(unit.id, commanderId)],
  ['disbanding', () => owner.unitActions.disbandUnit(unit.id)],
])('erases the board after %s', async (_description, endAccess) => {
  await endAccess();
  await syncDevices(commander);

  expect(countSnapshots(commander)).toEqual([null, null]);
});

it('erases the board and updates the membership after a 403', async () => {
  await owner.unitActions.removeMember(unit.id, commanderId);

  await commander.boardCache.refreshBoard();

  expect(countSnapshots(commander)).toEqual([null, null]);
  expect(getMembership(commander)).toBeUndefined();
  expect(commander.logbook.getState().formerUnitName).toBe('B Company');
});

it('discards a board that arrives after a sign-out', async () => {
  network.interceptOnce(boardRoute, async request => {
    const response = await network.deliverRequest(request);
    await commander.session.signOut();
    return response;
  });

  await commander.boardCache.refreshBoard();
  await commander.session.restoreSession();

  expect(countSnapshots(commander)).toEqual([null, null]);
});

it('keeps a board that is too large to store in memory, and still syncs', async () => {
  const [snapshot] = await fetchSnapshots(commander);
  const snapshots = Array(500).fill({
    ...snapshot,
    items: Array(10).fill(snapshot.items[0]),
  });
  network.interceptOnce(boardRoute, async () => ({
    statusCode: 200,
    body: JSON.stringify({memberCount: 500, snapshots}),
  }));

  await commander.boardCache.refreshBoard();
  await syncDevices(commander);

  expect(countSnapshots(commander)).toEqual([500, null]);
  expect(commander.boardCache.store.getState()).toMatchObject({
    isMemoryOnly: true,
    error: null,
  });
  expect(commander.syncStore.getState().syncError).toBeNull();
});

it('does not rewrite the board during a sync', async () => {
  const setMany = jest.spyOn(commander.services.storage, 'setMany');

  await syncDevices(commander);

  expect(setMany.mock.calls.flatMap(([values]) => Object.keys(values))).toEqual(
    ['formatVersion', 'documents/account', 'documents/unit'],
  );
});
