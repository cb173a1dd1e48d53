import {buildFlight, buildProfile} from '../../../dev/testing/builders';
import {
  buildSnapshotRequest,
  createTestUnit,
  pushFlights,
} from '../../../dev/testing/server/apiActions';
import {describeApiContract} from '../../../dev/testing/server/describeServer';

describeApiContract('snapshots', api => {
  const request = buildSnapshotRequest();
  let unit;
  let member;
  const readBoard = () => unit.owner.fetchBody('GET', `${unit.path}/board`);
  const uploadSnapshot = (overrides = {}) =>
    member.fetchStatus('PUT', '/units/snapshot', {...request, ...overrides});

  beforeEach(async () => {
    api.clock.setTime('2027-01-08T12:00:00Z');
    unit = await createTestUnit(api);
    member = await unit.addSharingMember();
  });

  it('returns the shared snapshots and counts every member', async () => {
    await unit.addMember();

    expect(await readBoard()).toEqual({
      memberCount: 3,
      snapshots: [
        {
          userId: member.userId,
          initials: 'JRT',
          rank: 'CW3',
          items: request.items,
          worst: 'green',
          computedAt: '2027-01-08T11:00:00.000Z',
          receivedAt: '2027-01-08T12:00:01.000Z',
        },
      ],
    });
  });

  it("denies a commander a sharing member's flights", async () => {
    await pushFlights(member, [buildFlight()]);

    expect(
      await unit.owner.fetchStatus('GET', `/flights?userId=${member.userId}`),
    ).toBe('403 forbidden');
  });

  it('denies the board to a member whose profile role is commander', async () => {
    await member.fetchBody('POST', '/sync/push', {
      changes: [{type: 'profile', record: buildProfile({role: 'commander'})}],
    });

    expect(await member.fetchStatus('GET', `${unit.path}/board`)).toBe(
      '403 forbidden',
    );
  });

  it.each([
    ['the snapshot', {flights: []}],
    ['an item', {items: [{...request.items[0], lastFlightDate: '2027-01-07'}]}],
  ])('rejects an extra field in %s', async (_description, overrides) => {
    expect(await uploadSnapshot(overrides)).toBe('400 invalidRequest');
  });

  it('rejects a snapshot with a stale cursor', async () => {
    await pushFlights(member, [buildFlight()]);

    expect(await uploadSnapshot({cursor: 0})).toBe('409 staleCursor');
  });

  it('replaces the snapshot given the latest cursor', async () => {
    const {cursor} = await pushFlights(member, [buildFlight()]);

    await uploadSnapshot({cursor, worst: 'red'});

    expect((await readBoard()).snapshots).toMatchObject([{worst: 'red'}]);
  });

  it.each([
    ['DELETE', '/units/snapshot', undefined],
    ['PATCH', '/units/membership', {shareStatus: false}],
  ])('stops sharing for every device on %s %s', async (method, url, body) => {
    await member.fetchBody(method, url, body);

    expect(await uploadSnapshot()).toBe('409 sharingDisabled');
    expect(await readBoard()).toEqual({memberCount: 2, snapshots: []});
  });

  it('keeps no snapshot that is uploaded while sharing stops', async () => {
    await Promise.all([
      uploadSnapshot(),
      member.fetchBody('DELETE', '/units/snapshot'),
      uploadSnapshot(),
    ]);

    expect((await readBoard()).snapshots).toEqual([]);
  });
});
