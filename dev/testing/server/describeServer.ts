import {openPostgresRepositories} from '../../../server/src/repositories/postgres/openPostgresRepositories';
import {createMemoryRepositories} from '../../api/createMemoryRepositories';
import {createTestDatabase, type TestDatabase} from '../createTestDatabase';
import {createTestApi, type TestApi} from './createTestApi';

/** Defines a suite that is skipped when DATABASE_URL is unset. */
export function describeWithDatabase(
  name: string,
  defineTests: () => void,
): void {
  if (process.env.DATABASE_URL) {
    describe(`${name} on PostgreSQL`, defineTests);
  } else {
    // eslint-disable-next-line jest/no-disabled-tests -- The suite runs whenever a database is configured.
    describe.skip(`${name} on PostgreSQL (needs DATABASE_URL)`, defineTests);
  }
}

/** Defines a suite with a server on a throwaway database. `api` is filled before the first test. */
export function describePostgresApi(
  name: string,
  defineTests: (api: TestApi & {database: TestDatabase}) => void,
): void {
  describeWithDatabase(name, () => {
    const api = {} as TestApi & {database: TestDatabase};
    beforeAll(async () => {
      api.database = await createTestDatabase();
      const repositories = await openPostgresRepositories(api.database.url);
      Object.assign(api, createTestApi({repositories}));
    });
    afterAll(async () => {
      await api.server.close();
      await api.database.drop();
    });
    defineTests(api);
  });
}

/** Defines the same tests for the in-memory repositories and for PostgreSQL. */
export function describeApiContract(
  name: string,
  defineTests: (api: TestApi) => void,
): void {
  describe(`${name} in memory`, () => {
    defineTests(createTestApi({repositories: createMemoryRepositories()}));
  });
  describePostgresApi(name, defineTests);
}
