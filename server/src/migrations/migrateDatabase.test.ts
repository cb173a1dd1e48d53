import {randomUUID} from 'node:crypto';
import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import {buildFlight} from '../../../dev/testing/builders';
import {
  createTestDatabase,
  executeSql,
} from '../../../dev/testing/createTestDatabase';
import {
  createTestUnit,
  pushFlights,
} from '../../../dev/testing/server/apiActions';
import {createTestApi} from '../../../dev/testing/server/createTestApi';
import {describeWithDatabase} from '../../../dev/testing/server/describeServer';
import {openPostgresRepositories} from '../repositories/postgres/openPostgresRepositories';
import {migrateDatabase} from './migrateDatabase';

describeWithDatabase('migrations', () => {
  it('applies each migration once when instances of two databases start together', async () => {
    const databases = [await createTestDatabase(), await createTestDatabase()];
    try {
      await Promise.all(
        [...databases, ...databases, ...databases].map(({url}) =>
          migrateDatabase(url),
        ),
      );

      for (const {url} of databases) {
        expect(
          await executeSql(
            url,
            'select name from kysely_migration order by name',
          ),
        ).toEqual([
          {name: '001_tables'},
          {name: '002_rowLevelSecurity'},
          {name: '003_memberColumns'},
        ]);
      }
    } finally {
      await Promise.all(databases.map(database => database.drop()));
    }
  });
});

describeWithDatabase('a database user who is not a superuser', () => {
  const clusterUrl = process.env.DATABASE_URL;
  let database;
  let roleName;
  let roleUrl;
  let api;

  const grantOwnership = () =>
    executeSql(
      clusterUrl,
      `alter database ${database.name} owner to ${roleName}`,
    );

  async function startAsOwner() {
    await grantOwnership();
    await executeSql(clusterUrl, `grant bladetime_app to ${roleName}`);
    api = createTestApi({
      repositories: await openPostgresRepositories(roleUrl),
    });
  }

  // A migration by the superuser creates bladetime_app in a new cluster.
  beforeAll(async () => {
    const {url, drop} = await createTestDatabase();
    await migrateDatabase(url).finally(drop);
  });

  beforeEach(async () => {
    database = await createTestDatabase();
    roleName = database.name;
    const password = randomUUID();
    await executeSql(
      clusterUrl,
      `create role ${roleName} login password '${password}'`,
    );
    roleUrl = Object.assign(new URL(database.url), {
      username: roleName,
      password,
    }).href;
  });

  afterEach(async () => {
    await api?.server.close();
    api = undefined;
    await database.drop();
    await executeSql(clusterUrl, `drop role ${roleName}`);
  });

  it('must own the database', async () => {
    await expect(migrateDatabase(roleUrl)).rejects.toThrow(
      'must own the database',
    );
  });

  it('gets an error that names the missing grant', async () => {
    await grantOwnership();

    await expect(migrateDatabase(roleUrl)).rejects.toThrow(
      'GRANT bladetime_app TO <user>',
    );
  });

  it('serves a unit board', async () => {
    await startAsOwner();
    const {owner, path, addSharingMember} = await createTestUnit(api);
    const {userId} = await addSharingMember();

    expect(await owner.fetchBody('GET', `${path}/board`)).toMatchObject({
      memberCount: 2,
      snapshots: [{userId}],
    });
  });

  it('reads no record outside maintenance, although it owns the table', async () => {
    await startAsOwner();
    await pushFlights(await api.registerUser(), [buildFlight()]);

    expect(await executeSql(roleUrl, 'select id from records')).toEqual([]);
  });

  it('deletes expired tokens and attempts only', async () => {
    await startAsOwner();
    const expiredUser = await api.registerUser();
    await expiredUser.sendRequest('POST', '/units/join', {code: '000000'});
    api.clock.advanceTime(180 * 86_400_000);
    const {userId} = await api.registerUser();

    await api.repositories.deleteExpiredRows(api.clock.getNow());

    expect(
      await executeSql(database.url, 'select user_id from tokens'),
    ).toEqual([{user_id: userId}]);
    expect(
      await executeSql(database.url, 'select scope from attempts'),
    ).toEqual([]);
  });

  it('revokes every token and stops sharing with after-restore.sql', async () => {
    await startAsOwner();
    const member = await (await createTestUnit(api)).addSharingMember();
    const {email, password} = member;
    const record = buildFlight();
    await pushFlights(member, [record]);

    await executeSql(
      roleUrl,
      readFileSync(join(__dirname, '../../after-restore.sql'), 'utf8'),
    );

    expect(await member.fetchStatus('GET', '/sync/pull')).toBe(
      '401 unauthorized',
    );
    expect(
      await executeSql(database.url, 'select user_id from snapshots'),
    ).toEqual([]);
    const session = await api.anonymous.fetchBody('POST', '/auth/login', {
      email,
      password,
    });
    expect(
      await api.createClient(session).fetchBody('GET', '/sync/pull'),
    ).toMatchObject({changes: [{record}], membership: {shareStatus: false}});
  });
});
