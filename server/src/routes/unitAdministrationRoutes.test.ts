import {createTestUnit} from '../../../dev/testing/server/apiActions';
import {describeApiContract} from '../../../dev/testing/server/describeServer';

describeApiContract('unit administration', api => {
  let unit;
  let owner;
  const getMemberPath = ({userId}) => `${unit.path}/members/${userId}`;
  const listMembers = async () =>
    (await owner.fetchBody('GET', `${unit.path}/members`)).members;

  /** Tries to demote `user`, to transfer ownership to them and to remove them. */
  const tryMemberActions = async user => [
    await owner.fetchStatus('PATCH', getMemberPath(user), {role: 'member'}),
    await owner.fetchStatus('PUT', `${unit.path}/owner`, {userId: user.userId}),
    await owner.fetchStatus('DELETE', getMemberPath(user)),
  ];

  beforeEach(async () => {
    api.clock.setTime('2027-01-08T12:00:00Z');
    unit = await createTestUnit(api);
    owner = unit.owner;
  });

  it('lists a member with the initials and rank given on joining', async () => {
    const user = await api.registerUser();
    api.clock.setTime('2027-01-09T08:00:00Z');

    await user.fetchBody('POST', '/units/join', {
      code: unit.joinCode,
      initials: 'AB',
      rank: 'WO1',
    });

    expect((await listMembers())[1]).toEqual({
      userId: user.userId,
      initials: 'AB',
      rank: 'WO1',
      role: 'member',
      isOwner: false,
      shareStatus: false,
      joinedAt: '2027-01-09T08:00:00.000Z',
    });
  });

  it('updates the roster from a snapshot', async () => {
    await unit.addSharingMember();

    expect((await listMembers())[1]).toMatchObject({
      initials: 'JRT',
      rank: 'CW3',
      shareStatus: true,
    });
  });

  it('denies the board to a demoted commander', async () => {
    const commander = await unit.addCommander();

    await owner.fetchBody('PATCH', getMemberPath(commander), {role: 'member'});

    expect(await commander.fetchStatus('GET', `${unit.path}/board`)).toBe(
      '403 forbidden',
    );
  });

  it("deletes a removed member's snapshot", async () => {
    await owner.fetchBody(
      'DELETE',
      getMemberPath(await unit.addSharingMember()),
    );

    expect(await owner.fetchBody('GET', `${unit.path}/board`)).toEqual({
      memberCount: 1,
      snapshots: [],
    });
  });

  it('accepts only the new code after a replacement', async () => {
    const user = await api.registerUser();

    const {joinCode} = await owner.fetchBody('POST', `${unit.path}/join-code`);

    expect(
      await user.fetchStatus('POST', '/units/join', {code: unit.joinCode}),
    ).toBe('404 codeNotFound');
    expect(
      await user.fetchStatus('POST', '/units/join', {code: joinCode}),
    ).toBe('200');
  });

  it('leaves both owners as commanders after a transfer', async () => {
    const {userId} = await unit.addMember();

    await owner.fetchBody('PUT', `${unit.path}/owner`, {userId});

    expect(await listMembers()).toMatchObject([
      {userId: owner.userId, role: 'commander', isOwner: false},
      {userId, role: 'commander', isOwner: true},
    ]);
  });

  it('rejects member actions on the owner', async () => {
    expect(await tryMemberActions(owner)).toEqual(
      Array(3).fill('409 ownerCannotLeave'),
    );
  });

  it("rejects member actions on another unit's member", async () => {
    const otherUnit = await createTestUnit(api);

    expect(await tryMemberActions(await otherUnit.addMember())).toEqual(
      Array(3).fill('404 notFound'),
    );
  });

  it('ends every membership on disbanding', async () => {
    const member = await unit.addSharingMember();

    await owner.fetchBody('DELETE', unit.path);

    for (const user of [owner, member]) {
      expect(await user.fetchStatus('GET', '/units/membership')).toBe(
        '404 notInUnit',
      );
    }
  });
});
