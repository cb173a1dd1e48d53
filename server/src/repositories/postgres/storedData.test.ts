import {buildFlight} from '../../../../dev/testing/builders';
import {executeSql} from '../../../../dev/testing/createTestDatabase';
import {
  buildSnapshotRequest,
  createTestUnit,
  pushFlights,
} from '../../../../dev/testing/server/apiActions';
import {describePostgresApi} from '../../../../dev/testing/server/describeServer';

/** Creates a user who has a row in every table. */
async function createActiveUser(api) {
  const {owner: user} = await createTestUnit(api);
  await user.fetchBody('PATCH', '/units/membership', {shareStatus: true});
  await user.fetchBody('PUT', '/units/snapshot', buildSnapshotRequest());
  await pushFlights(user, [buildFlight()]);
  await user.sendRequest('DELETE', '/account', {password: 'wrong'});
  return user;
}

async function readRowsByTable({url}) {
  const tables = await executeSql(
    url,
    "select tablename from pg_tables where schemaname = 'public' and tablename not like 'kysely%'",
  );
  return Promise.all(
    tables.map(({tablename}) => executeSql(url, `select * from ${tablename}`)),
  );
}

describePostgresApi('account deletion', api => {
  it('leaves no row in any table', async () => {
    const {fetchBody, password} = await createActiveUser(api);
    expect(await readRowsByTable(api.database)).not.toContainEqual([]);

    await fetchBody('DELETE', '/account', {password});

    expect((await readRowsByTable(api.database)).flat()).toEqual([]);
  });
});

describePostgresApi('stored secrets', api => {
  it('holds no password, token or recovery code in plaintext', async () => {
    const {password, token, recoveryCode} = await createActiveUser(api);

    const content = JSON.stringify(await readRowsByTable(api.database));

    for (const secret of [
      password,
      token,
      recoveryCode,
      recoveryCode.replaceAll('-', ''),
    ]) {
      expect(content).not.toContain(secret);
    }
  });
});
