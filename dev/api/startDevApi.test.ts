import {createTestApi} from '../testing/server/createTestApi';
import {TEST_LOGINS} from '../testLogins';
import {createMemoryRepositories} from './createMemoryRepositories';
import {seedTestAccounts} from './seedTestAccounts';
import {startDevApi} from './startDevApi';

it('uses a free port when the preferred port is busy', async () => {
  const firstApi = await startDevApi();
  const secondApi = await startDevApi({
    preferredPort: Number(new URL(firstApi.url).port),
  }).finally(firstApi.close);

  const response = await fetch(`${secondApi.url}/health`).finally(
    secondApi.close,
  );

  expect(response.status).toBe(200);
});

it('seeds the sample logbook once', async () => {
  const {server, repositories, anonymous, createClient} = createTestApi({
    repositories: createMemoryRepositories(),
  });

  await seedTestAccounts(server, repositories, '2027-01-08');
  await seedTestAccounts(server, repositories, '2027-01-09');

  const aviator = createClient(
    await anonymous.fetchBody('POST', '/auth/login', TEST_LOGINS.aviator),
  );
  expect((await aviator.fetchBody('GET', '/flights')).flights).toHaveLength(
    300,
  );
});
