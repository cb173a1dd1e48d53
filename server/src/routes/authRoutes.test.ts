import {describeApiContract} from '../../../dev/testing/server/describeServer';

const DAY_MS = 86_400_000;

describeApiContract('registration and sign-in', api => {
  const signIn = (email, password) =>
    api.anonymous.sendRequest('POST', '/auth/login', {email, password});

  it('signs in with the email in any case', async () => {
    const {email, password, userId} = await api.registerUser();

    const response = await signIn(` ${email.toUpperCase()} `, password);

    expect(response.json()).toEqual({userId, token: expect.any(String)});
  });

  it('rejects an email that is taken in another case', async () => {
    const {email, password} = await api.registerUser();
    const request = {email: email.toUpperCase(), password};

    expect(
      await api.anonymous.fetchStatus('POST', '/auth/register', request),
    ).toBe('409 emailTaken');
  });

  it('creates one account from parallel registrations', async () => {
    const request = {email: 'parallel@example.com', password: '0123456789'};

    const statuses = await Promise.all(
      [1, 2].map(() =>
        api.anonymous.fetchStatus('POST', '/auth/register', request),
      ),
    );

    expect(statuses.sort()).toEqual(['201', '409 emailTaken']);
  });

  it('rejects a password of 9 characters', async () => {
    const request = {email: 'short@example.com', password: '123456789'};

    expect(
      await api.anonymous.fetchStatus('POST', '/auth/register', request),
    ).toBe('400 invalidRequest');
  });

  it('gives a wrong password and an unknown email the same response', async () => {
    const {email} = await api.registerUser();

    const wrongPassword = await signIn(email, 'wrong');
    const unknownEmail = await signIn('unknown@example.com', 'wrong');

    expect(wrongPassword.statusCode).toBe(401);
    expect(unknownEmail.body).toBe(wrongPassword.body);
  });

  it('revokes only the token that signs out', async () => {
    const user = await api.registerUser();
    const secondDevice = api.createClient(
      (await signIn(user.email, user.password)).json(),
    );

    await user.fetchBody('POST', '/auth/logout');

    expect(await user.fetchStatus('GET', '/sync/pull')).toBe(
      '401 unauthorized',
    );
    expect(await secondDevice.fetchStatus('GET', '/sync/pull')).toBe('200');
  });

  it('expires a token after 180 days without use', async () => {
    const user = await api.registerUser();

    api.clock.advanceTime(180 * DAY_MS);

    expect(await user.fetchStatus('GET', '/sync/pull')).toBe(
      '401 unauthorized',
    );
  });

  it('extends a token on use', async () => {
    const user = await api.registerUser();
    api.clock.advanceTime(179 * DAY_MS);
    await user.fetchBody('GET', '/sync/pull');

    api.clock.advanceTime(179 * DAY_MS);

    expect(await user.fetchStatus('GET', '/sync/pull')).toBe('200');
  });
});

describeApiContract('recovery', api => {
  const newPassword = 'replacement password';
  const recoverAccount = ({email, recoveryCode}) =>
    api.anonymous.sendRequest('POST', '/auth/recover', {
      email,
      recoveryCode,
      newPassword,
    });

  it('accepts the code in any case and spacing', async () => {
    const {email, recoveryCode} = await api.registerUser();

    await recoverAccount({
      email,
      recoveryCode: recoveryCode.toLowerCase().replaceAll('-', '  '),
    });

    expect(
      await api.anonymous.fetchStatus('POST', '/auth/login', {
        email,
        password: newPassword,
      }),
    ).toBe('200');
  });

  it('revokes every token except the new one', async () => {
    const user = await api.registerUser();

    const newDevice = api.createClient((await recoverAccount(user)).json());

    expect(await user.fetchStatus('GET', '/sync/pull')).toBe(
      '401 unauthorized',
    );
    expect(await newDevice.fetchStatus('GET', '/sync/pull')).toBe('200');
  });

  it('accepts a code once, even in parallel', async () => {
    const user = await api.registerUser();

    const responses = await Promise.all([user, user].map(recoverAccount));

    expect(responses.map(response => response.statusCode).sort()).toEqual([
      200, 401,
    ]);
  });

  it('returns a code for the next recovery', async () => {
    const user = await api.registerUser();
    const {recoveryCode} = (await recoverAccount(user)).json();

    const response = await recoverAccount({email: user.email, recoveryCode});

    expect(response.statusCode).toBe(200);
  });

  it('gives a wrong code and an unknown email the same response', async () => {
    const {email, recoveryCode} = await api.registerUser();

    const wrongCode = await recoverAccount({email, recoveryCode: 'WRONG'});
    const unknownEmail = await recoverAccount({
      email: 'unknown@example.com',
      recoveryCode,
    });

    expect(wrongCode.statusCode).toBe(401);
    expect(unknownEmail.body).toBe(wrongCode.body);
  });
});
