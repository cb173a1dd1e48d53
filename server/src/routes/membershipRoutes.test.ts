import {createTestUnit} from '../../../dev/testing/server/apiActions';
import {describeApiContract} from '../../../dev/testing/server/describeServer';

describeApiContract('membership', api => {
  let unit;
  const joinUnit = (user, code = unit.joinCode) =>
    user.fetchStatus('POST', '/units/join', {code});

  beforeEach(async () => {
    unit = await createTestUnit(api);
  });

  it('makes the creator owner and commander', async () => {
    expect(await unit.owner.fetchBody('GET', '/units/membership')).toEqual({
      unit: {
        id: unit.id,
        name: 'A Company',
        joinCode: expect.stringMatching(/^[2-9A-HJKMNP-Z]{6}$/),
      },
      role: 'commander',
      isOwner: true,
      shareStatus: false,
    });
  });

  it('accepts the code in lower case', async () => {
    const user = await api.registerUser();

    const response = await user.fetchBody('POST', '/units/join', {
      code: unit.joinCode.toLowerCase(),
    });

    expect(response).toEqual({id: unit.id, name: 'A Company'});
  });

  it('returns codeNotFound for an unknown code', async () => {
    expect(await joinUnit(await api.registerUser(), '000000')).toBe(
      '404 codeNotFound',
    );
  });

  it('adds a user to only one of two units joined in parallel', async () => {
    const otherUnit = await createTestUnit(api);
    const user = await api.registerUser();

    const statuses = await Promise.all([
      joinUnit(user),
      joinUnit(user, otherUnit.joinCode),
    ]);

    expect(statuses.sort()).toEqual(['200', '409 alreadyInUnit']);
  });

  it('shares nothing after leaving and joining again', async () => {
    const member = await unit.addSharingMember();

    await member.fetchBody('DELETE', '/units/membership');
    await joinUnit(member);

    expect(await member.fetchBody('GET', '/units/membership')).toMatchObject({
      shareStatus: false,
    });
    expect(await unit.owner.fetchBody('GET', `${unit.path}/board`)).toEqual({
      memberCount: 2,
      snapshots: [],
    });
  });

  it('rejects the owner leaving a unit that has other members', async () => {
    await unit.addMember();

    expect(await unit.owner.fetchStatus('DELETE', '/units/membership')).toBe(
      '409 ownerCannotLeave',
    );
  });

  it('disbands the unit when its only member leaves', async () => {
    await unit.owner.fetchBody('DELETE', '/units/membership');

    expect(await joinUnit(unit.owner)).toBe('404 codeNotFound');
  });
});
