import {randomUUID} from 'node:crypto';
import {describeApiContract} from '../../../dev/testing/server/describeServer';

const WINDOW_MS = 15 * 60_000;

const runInParallel = (length, task) =>
  Promise.all(Array.from({length}, (_, index) => task(index)));

describeApiContract('failed attempt limit', api => {
  let user;
  const signIn = ({
    email = user.email,
    password = user.password,
    remoteAddress,
  } = {}) =>
    api
      .createClient({remoteAddress})
      .fetchStatus('POST', '/auth/login', {email, password});
  const failSignIns = (count, remoteAddress) =>
    runInParallel(count, () => signIn({password: 'wrong', remoteAddress}));

  beforeEach(async () => {
    api.clock.advanceTime(WINDOW_MS);
    user = await api.registerUser();
  });

  it.each([
    ['POST', '/auth/login', '401 invalidCredentials'],
    ['POST', '/auth/recover', '401 invalidCredentials'],
    ['PUT', '/account/password', '403 wrongPassword'],
    ['POST', '/account/recovery-code', '403 wrongPassword'],
    ['DELETE', '/account', '403 wrongPassword'],
    ['POST', '/units/join', '404 codeNotFound'],
  ])(
    'evaluates 10 of 15 parallel failures of %s %s',
    async (method, url, failureStatus) => {
      const body = {
        email: user.email,
        password: 'wrong',
        recoveryCode: 'wrong',
        code: '000000',
        newPassword: '0123456789',
      };

      const statuses = await runInParallel(15, () =>
        user.fetchStatus(method, url, body),
      );

      expect(statuses.sort()).toEqual([
        ...Array(10).fill(failureStatus),
        ...Array(5).fill('429 rateLimited'),
      ]);
    },
  );

  it('rejects the correct password until the window ends', async () => {
    await failSignIns(10);

    api.clock.advanceTime(WINDOW_MS - 1);
    expect(await signIn()).toBe('429 rateLimited');
    api.clock.advanceTime(1);
    expect(await signIn()).toBe('200');
  });

  it('does not count a successful sign-in', async () => {
    await failSignIns(9);

    expect([await signIn(), await signIn()]).toEqual(['200', '200']);
  });

  it('treats an IPv6 /64 as one address', async () => {
    await failSignIns(10, '2001:db8::1');

    expect(await signIn({remoteAddress: '2001:db8::2'})).toBe(
      '429 rateLimited',
    );
    expect(await signIn({remoteAddress: '2001:db8:0:1::1'})).toBe('200');
  });

  it.each([
    ['from the same address', index => ({email: `user${index}@example.com`})],
    ['for the same email', index => ({remoteAddress: `192.0.2.${index}`})],
  ])(
    'allows a user 2 attempts after 101 failures by others %s',
    async (_description, buildAttempt) => {
      await runInParallel(101, index =>
        signIn({...buildAttempt(index), password: 'wrong'}),
      );

      expect(await signIn()).toBe('200');
      await failSignIns(2);
      expect(await signIn()).toBe('429 rateLimited');
    },
  );
});

describeApiContract('registration limit', api => {
  const registerAccount = remoteAddress =>
    api.createClient({remoteAddress}).fetchStatus('POST', '/auth/register', {
      email: `${randomUUID()}@example.com`,
      password: '0123456789',
    });

  it('allows 200 registrations for each address and window', async () => {
    const statuses = await runInParallel(200, () =>
      registerAccount('192.0.2.1'),
    );

    expect(statuses).toEqual(Array(200).fill('201'));
    expect(await registerAccount('192.0.2.1')).toBe('429 rateLimited');
    expect(await registerAccount('192.0.2.2')).toBe('201');
    api.clock.advanceTime(WINDOW_MS);
    expect(await registerAccount('192.0.2.1')).toBe('201');
  });
});
