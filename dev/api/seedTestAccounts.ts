import type {CalendarDate} from '@bladetime/core';
import type {FastifyInstance} from 'fastify';
import type {Repositories} from '../../server/src/repositories/types';
import {buildSampleLogbook} from '../sample/buildSampleLogbook';
import {buildProfile} from '../testing/builders';
import {TEST_LOGINS} from '../testLogins';
import {registerClient} from './injectClient';
import {COMMANDER_IDENTITY, seedSampleUnit} from './seedSampleUnit';

async function seedAviator(
  server: FastifyInstance,
  today: CalendarDate,
): Promise<void> {
  const aviator = await registerClient(server, TEST_LOGINS.aviator);
  const {profile, airframes, rules, flights} = buildSampleLogbook(today);
  await aviator.fetchBody('POST', '/sync/push', {
    changes: [
      {type: 'profile', record: profile},
      ...airframes.map(record => ({type: 'airframe', record})),
      ...rules.map(record => ({type: 'minimumRule', record})),
      ...flights.map(record => ({type: 'flight', record})),
    ],
  });
}

async function seedCommander(server: FastifyInstance): Promise<void> {
  const commander = await registerClient(server, TEST_LOGINS.commander);
  const record = buildProfile({
    role: 'commander',
    ...COMMANDER_IDENTITY,
  });
  await commander.fetchBody('POST', '/sync/push', {
    changes: [{type: 'profile', record}],
  });
}

/** Creates each missing test login, and the sample unit. An existing account is left unchanged. */
export async function seedTestAccounts(
  server: FastifyInstance,
  repositories: Repositories,
  today: CalendarDate,
): Promise<void> {
  if (!(await repositories.findAccountByEmail(TEST_LOGINS.aviator.email))) {
    await seedAviator(server, today);
  }
  if (!(await repositories.findAccountByEmail(TEST_LOGINS.commander.email))) {
    await seedCommander(server);
  }
  await seedSampleUnit(repositories, today);
}
