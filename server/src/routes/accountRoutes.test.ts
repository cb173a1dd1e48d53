import {buildFlight} from '../../../dev/testing/builders';
import {
  createTestUnit,
  pushFlights,
} from '../../../dev/testing/server/apiActions';
import {describeApiContract} from '../../../dev/testing/server/describeServer';

describeApiContract('account', api => {
  const newPassword = 'replacement password';
  const signIn = (email, password) =>
    api.anonymous.fetchStatus('POST', '/auth/login', {email, password});
  const deleteAccount = user =>
    user.fetchStatus('DELETE', '/account', {password: user.password});

  it('replaces the password', async () => {
    const {email, password, fetchBody} = await api.registerUser();

    await fetchBody('PUT', '/account/password', {password, newPassword});

    expect(await signIn(email, password)).toBe('401 invalidCredentials');
    expect(await signIn(email, newPassword)).toBe('200');
  });

  it('revokes the other tokens on a password change', async () => {
    const user = await api.registerUser();
    const {email, password} = user;
    const secondDevice = api.createClient(
      await api.anonymous.fetchBody('POST', '/auth/login', {email, password}),
    );

    await user.fetchBody('PUT', '/account/password', {password, newPassword});

    expect(await user.fetchStatus('GET', '/sync/pull')).toBe('200');
    expect(await secondDevice.fetchStatus('GET', '/sync/pull')).toBe(
      '401 unauthorized',
    );
  });

  it('accepts only the latest recovery code', async () => {
    const {email, password, recoveryCode, fetchBody} = await api.registerUser();
    const recoverAccount = code =>
      api.anonymous.fetchStatus('POST', '/auth/recover', {
        email,
        newPassword,
        recoveryCode: code,
      });

    const response = await fetchBody('POST', '/account/recovery-code', {
      password,
    });

    expect(await recoverAccount(recoveryCode)).toBe('401 invalidCredentials');
    expect(await recoverAccount(response.recoveryCode)).toBe('200');
  });

  it.each([
    ['PUT', '/account/password'],
    ['POST', '/account/recovery-code'],
    ['DELETE', '/account'],
  ])('changes nothing on %s %s with a wrong password', async (method, url) => {
    const user = await api.registerUser();

    const status = await user.fetchStatus(method, url, {
      password: 'wrong',
      newPassword,
    });

    expect(status).toBe('403 wrongPassword');
    expect(await signIn(user.email, user.password)).toBe('200');
  });

  it('starts empty when a deleted email registers again', async () => {
    const user = await api.registerUser();
    const {email, password} = user;
    await pushFlights(user, [buildFlight()]);
    await deleteAccount(user);

    const newUser = api.createClient(
      await api.anonymous.fetchBody('POST', '/auth/register', {
        email,
        password,
      }),
    );

    expect((await newUser.fetchBody('GET', '/sync/pull')).changes).toEqual([]);
    expect(await user.fetchStatus('GET', '/sync/pull')).toBe(
      '401 unauthorized',
    );
  });

  it("passes a deleted owner's unit to the commander who joined first", async () => {
    const unit = await createTestUnit(api);
    await unit.addMember();
    const firstCommander = await unit.addCommander();
    await unit.addCommander();

    await deleteAccount(unit.owner);

    expect(
      await firstCommander.fetchBody('GET', '/units/membership'),
    ).toMatchObject({isOwner: true});
  });

  it("disbands a deleted owner's unit that has no other commander", async () => {
    const unit = await createTestUnit(api);
    const member = await unit.addSharingMember();

    await deleteAccount(unit.owner);

    expect(await member.fetchStatus('GET', '/units/membership')).toBe(
      '404 notInUnit',
    );
  });

  it('deletes an owner and the only successor in parallel', async () => {
    const unit = await createTestUnit(api);
    const commander = await unit.addCommander();

    const statuses = await Promise.all(
      [unit.owner, commander].map(deleteAccount),
    );

    expect(statuses).toEqual(['204', '204']);
  });
});
