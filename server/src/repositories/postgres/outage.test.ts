import {buildFlight} from '../../../../dev/testing/builders';
import {createTestDatabase} from '../../../../dev/testing/createTestDatabase';
import {buildPushRequest} from '../../../../dev/testing/server/apiActions';
import {createTestApi} from '../../../../dev/testing/server/createTestApi';
import {describeWithDatabase} from '../../../../dev/testing/server/describeServer';
import {startDatabaseProxy} from '../../../../dev/testing/server/startDatabaseProxy';
import {openPostgresRepositories} from './openPostgresRepositories';

describeWithDatabase('a database outage', () => {
  let database;
  let proxy;
  let api;
  let user;
  const pushFlight = () =>
    user.fetchStatus('POST', '/sync/push', buildPushRequest([buildFlight()]));

  beforeAll(async () => {
    database = await createTestDatabase();
  });

  beforeEach(async () => {
    proxy = await startDatabaseProxy(database.url);
    api = createTestApi({
      repositories: await openPostgresRepositories(proxy.url),
    });
    user = await api.registerUser();
  });

  afterEach(async () => {
    await api.server.close();
    proxy.stopListening();
  });

  afterAll(() => database.drop());

  it('returns 503, and never the 401 that would sign a device out', async () => {
    const {email, password} = user;

    proxy.stopListening();

    expect([
      await pushFlight(),
      await user.fetchStatus('GET', '/sync/pull'),
      await user.fetchStatus('POST', '/auth/login', {email, password}),
      await user.fetchStatus('GET', '/health'),
    ]).toEqual(Array(4).fill('503 databaseUnavailable'));
  });

  it('ends without a restart', async () => {
    proxy.stopListening();
    await pushFlight();

    await proxy.resumeListening();

    expect(await pushFlight()).toBe('200');
  });

  it('rolls back the transaction that it interrupts', async () => {
    const write = api.repositories.runAsUser(user.userId, async ({records}) => {
      await records.writeRecords(
        [{type: 'flight', record: buildFlight(), writtenAt: 1}],
        1,
      );
      proxy.stopListening();
    });
    await expect(write).rejects.toMatchObject({code: 'databaseUnavailable'});

    await proxy.resumeListening();

    expect((await user.fetchBody('GET', '/sync/pull')).changes).toEqual([]);
  });
});
