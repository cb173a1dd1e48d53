import {
  boardSchema,
  snapshotRequestSchema,
  unitParamsSchema,
} from '@bladetime/core';
import {runWithAccountLock} from '../services/locks';
import {readBoard, setShareStatus, uploadSnapshot} from '../services/snapshots';
import {
  errorResponses,
  noContentResponses,
  skipResponseValidation,
  type RoutePlugin,
} from './routeSupport';

export const snapshotRoutes: RoutePlugin = async (server, dependencies) => {
  const {repositories, clock} = dependencies;

  server.route({
    method: 'PUT',
    url: '/units/snapshot',
    schema: {
      summary: "Upload the caller's status",
      body: snapshotRequestSchema,
      response: noContentResponses,
    },
    async handler({caller: {userId}, body}, reply) {
      await runWithAccountLock(dependencies, userId, (transaction, account) =>
        uploadSnapshot(transaction, body, {
          latestCursor: account.cursor,
          now: clock.getNow(),
        }),
      );
      return reply.code(204).send();
    },
  });

  server.route({
    method: 'DELETE',
    url: '/units/snapshot',
    schema: {
      summary: "Delete the caller's status and turn sharing off",
      response: noContentResponses,
    },
    async handler({caller}, reply) {
      await runWithAccountLock(dependencies, caller.userId, transaction =>
        setShareStatus(transaction, false),
      );
      return reply.code(204).send();
    },
  });

  server.route({
    method: 'GET',
    url: '/units/:unitId/board',
    ...skipResponseValidation,
    schema: {
      summary: "Read the unit's snapshots (commanders)",
      params: unitParamsSchema,
      response: {200: boardSchema, ...errorResponses},
    },
    handler: ({caller, params}) =>
      repositories.runAsUser(caller.userId, transaction =>
        readBoard(transaction, params.unitId),
      ),
  });
};
