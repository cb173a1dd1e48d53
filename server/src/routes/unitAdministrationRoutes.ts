import {
  joinCodeResponseSchema,
  memberParamsSchema,
  rosterSchema,
  transferOwnershipRequestSchema,
  unitParamsSchema,
  updateMemberRequestSchema,
} from '@bladetime/core';
import {runWithAccountLock} from '../services/locks';
import {
  disbandUnit,
  listRoster,
  removeMember,
  replaceJoinCode,
  setMemberRole,
  transferOwnership,
} from '../services/unitAdministration';
import {
  errorResponses,
  noContentResponses,
  type RoutePlugin,
} from './routeSupport';

export const unitAdministrationRoutes: RoutePlugin = async (
  server,
  dependencies,
) => {
  server.route({
    method: 'GET',
    url: '/units/:unitId/members',
    schema: {
      summary: 'List the members (commanders)',
      params: unitParamsSchema,
      response: {200: rosterSchema, ...errorResponses},
    },
    handler: ({caller, params}) =>
      dependencies.repositories.runAsUser(caller.userId, async transaction => ({
        members: await listRoster(transaction, params.unitId),
      })),
  });

  server.route({
    method: 'PATCH',
    url: '/units/:unitId/members/:userId',
    schema: {
      summary: 'Promote or demote a member (owner)',
      params: memberParamsSchema,
      body: updateMemberRequestSchema,
      response: noContentResponses,
    },
    async handler({caller, params, body}, reply) {
      await runWithAccountLock(dependencies, caller.userId, transaction =>
        setMemberRole(transaction, params, body.role),
      );
      return reply.code(204).send();
    },
  });

  server.route({
    method: 'DELETE',
    url: '/units/:unitId/members/:userId',
    schema: {
      summary: 'Remove a member (owner)',
      params: memberParamsSchema,
      response: noContentResponses,
    },
    async handler({caller, params}, reply) {
      await runWithAccountLock(dependencies, caller.userId, transaction =>
        removeMember(transaction, params),
      );
      return reply.code(204).send();
    },
  });

  server.route({
    method: 'POST',
    url: '/units/:unitId/join-code',
    schema: {
      summary: 'Replace the join code (owner)',
      params: unitParamsSchema,
      response: {200: joinCodeResponseSchema, ...errorResponses},
    },
    handler: ({caller, params}) =>
      runWithAccountLock(dependencies, caller.userId, async transaction => ({
        joinCode: await replaceJoinCode(transaction, params.unitId),
      })),
  });

  server.route({
    method: 'PUT',
    url: '/units/:unitId/owner',
    schema: {
      summary: 'Transfer ownership to a member (owner)',
      params: unitParamsSchema,
      body: transferOwnershipRequestSchema,
      response: noContentResponses,
    },
    async handler({caller, params: {unitId}, body}, reply) {
      await runWithAccountLock(dependencies, caller.userId, transaction =>
        transferOwnership(transaction, {unitId, userId: body.userId}),
      );
      return reply.code(204).send();
    },
  });

  server.route({
    method: 'DELETE',
    url: '/units/:unitId',
    schema: {
      summary: 'Disband the unit (owner)',
      params: unitParamsSchema,
      response: noContentResponses,
    },
    async handler({caller, params}, reply) {
      await runWithAccountLock(dependencies, caller.userId, transaction =>
        disbandUnit(transaction, params.unitId),
      );
      return reply.code(204).send();
    },
  });
};
