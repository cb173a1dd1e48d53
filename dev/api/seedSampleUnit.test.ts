import {evaluateBoard, isSnapshotStale} from '@bladetime/core';
import {createTestApi} from '../testing/server/createTestApi';
import {TEST_LOGINS} from '../testLogins';
import {createMemoryRepositories} from './createMemoryRepositories';
import {seedTestAccounts} from './seedTestAccounts';

it.each(['2027-01-08', '2027-05-31'])(
  'seeds one unit of 24 with mixed status on %s',
  async today => {
    const {server, repositories, anonymous, createClient} = createTestApi({
      repositories: createMemoryRepositories(),
    });

    await seedTestAccounts(server, repositories, today);
    await seedTestAccounts(server, repositories, today);

    const commander = createClient(
      await anonymous.fetchBody('POST', '/auth/login', TEST_LOGINS.commander),
    );
    const {unit} = await commander.fetchBody('GET', '/units/membership');
    const board = await commander.fetchBody('GET', `/units/${unit.id}/board`);
    expect(board.memberCount).toBe(24);
    expect(evaluateBoard(board, today).counts).toEqual({
      red: 3,
      amber: 5,
      green: 11,
      none: 1,
    });
    expect(
      board.snapshots.filter(snapshot => isSnapshotStale(snapshot, today)),
    ).toHaveLength(3);
  },
);
