import {sql} from 'kysely';
import {buildFlight} from '../../../../dev/testing/builders';
import {executeSql} from '../../../../dev/testing/createTestDatabase';
import {
  createTestUnit,
  pushFlights,
} from '../../../../dev/testing/server/apiActions';
import {describePostgresApi} from '../../../../dev/testing/server/describeServer';
import {createDatabase} from './database';
import {runRestricted} from './transactions';

describePostgresApi('row-level security', api => {
  const users = {};
  let database;
  let unit;

  /** Runs SQL directly, with the role and identity that a request of `user` has. */
  const queryAs = (user, ...statements) =>
    runRestricted(database, {userId: user?.userId}, async transaction => {
      let result;
      for (const statement of statements) {
        result = await sql.raw(statement).execute(transaction);
      }
      return result.rows;
    });

  beforeAll(async () => {
    database = createDatabase(api.database.url);
    unit = await createTestUnit(api);
    users.owner = unit.owner;
    users.aviator = await unit.addSharingMember();
    users.member = await unit.addMember();
    users.commander = await unit.addCommander();
    users.otherUnitCommander = (await createTestUnit(api)).owner;
    users.nonMember = await api.registerUser();
    await pushFlights(users.aviator, [buildFlight()]);
    await users.nonMember.sendRequest('POST', '/units/join', {code: '000000'});
  });

  afterAll(() => database.destroy());

  it('is forced on every table except the migration log', async () => {
    const rows = await executeSql(
      api.database.url,
      `select relname from pg_class
       where relkind = 'r' and relnamespace = 'public'::regnamespace
         and not (relrowsecurity and relforcerowsecurity)`,
    );

    expect(rows.map(row => row.relname).sort()).toEqual([
      'kysely_migration',
      'kysely_migration_lock',
    ]);
  });

  it.each([
    'accounts',
    'tokens',
    'records',
    'units',
    'memberships',
    'snapshots',
    'attempts',
  ])('returns no %s without an identity', async table => {
    expect(await queryAs(undefined, `select * from ${table}`)).toEqual([]);
  });

  it.each([
    ['aviator', {records: 1, snapshots: 1, memberships: 1, units: 1}],
    ['member', {records: 0, snapshots: 0, memberships: 1, units: 1}],
    ['commander', {records: 0, snapshots: 1, memberships: 4, units: 1}],
    ['owner', {records: 0, snapshots: 1, memberships: 4, units: 1}],
    [
      'otherUnitCommander',
      {records: 0, snapshots: 0, memberships: 1, units: 1},
    ],
    ['nonMember', {records: 0, snapshots: 0, memberships: 0, units: 0}],
  ])('shows the %s the row counts %j', async (userName, rowCounts) => {
    const expectedCounts = {...rowCounts, accounts: 1, tokens: 1};
    const columns = Object.keys(expectedCounts).map(
      table => `(select count(*) from ${table}) as ${table}`,
    );

    expect(await queryAs(users[userName], `select ${columns.join()}`)).toEqual([
      expectedCounts,
    ]);
  });

  it("returns no rows when a commander selects a sharing member's flights", async () => {
    expect(
      await queryAs(
        users.commander,
        `select * from records where user_id = '${users.aviator.userId}'`,
      ),
    ).toEqual([]);
  });

  it('ignores the maintenance setting in a request', async () => {
    expect(
      await queryAs(
        users.commander,
        'set local bladetime.maintenance = on',
        'select * from records',
      ),
    ).toEqual([]);
  });

  it.each([
    'delete from records',
    'delete from snapshots',
    "update snapshots set snapshot = '{}'",
    'update units set owner_id = get_caller_id()',
    'delete from memberships where user_id <> get_caller_id()',
  ])("affects no row on a commander's %s", async statement => {
    expect(await queryAs(users.commander, `${statement} returning 1`)).toEqual(
      [],
    );
  });

  it('rejects a self-promotion', async () => {
    await expect(
      queryAs(users.member, "update memberships set role = 'commander'"),
    ).rejects.toThrow('row-level security');
  });

  it("rejects an owner's update of a member's share_status", async () => {
    const statement = `update memberships set share_status = true where user_id = '${users.member.userId}'`;

    await expect(queryAs(users.owner, statement)).rejects.toThrow(
      'Only the member can update share_status',
    );
  });

  it('rejects a membership without the join code', async () => {
    const statement = `insert into memberships (user_id, unit_id, role, initials, joined_at)
      values (get_caller_id(), '${unit.id}', 'member', '', now())`;

    await expect(queryAs(users.nonMember, statement)).rejects.toThrow(
      'row-level security',
    );
  });

  it("rejects a record in another user's logbook", async () => {
    const statement = `insert into records values ('${users.aviator.userId}', 'id', 'flight', 1, '{}')`;

    await expect(queryAs(users.owner, statement)).rejects.toThrow(
      'row-level security',
    );
  });
});
