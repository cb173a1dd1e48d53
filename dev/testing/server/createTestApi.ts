import {randomUUID} from 'node:crypto';
import {buildServer, type ServerOptions} from '../../../server/src/buildServer';
import {fakePasswordHasher} from '../../api/fakePasswordHasher';
import {createInjectClient, registerClient} from '../../api/injectClient';
import {createManualClock} from '../../services/manualClock';

/** Builds the server with a manual clock and a fast password hasher. */
export function createTestApi(options: ServerOptions) {
  const clock = createManualClock('2027-01-08T12:00:00Z');
  const server = buildServer({
    clock,
    passwordHasher: fakePasswordHasher,
    ...options,
  });
  return {
    server,
    clock,
    repositories: options.repositories,
    anonymous: createInjectClient(server),
    createClient: (identity: Parameters<typeof createInjectClient>[1]) =>
      createInjectClient(server, identity),
    registerUser: () =>
      registerClient(server, {
        email: `${randomUUID()}@example.com`,
        password: 'correct password',
      }),
  };
}

export type TestApi = ReturnType<typeof createTestApi>;
