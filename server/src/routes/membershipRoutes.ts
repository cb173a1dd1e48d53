import {
  createdUnitSchema,
  createUnitRequestSchema,
  joinedUnitSchema,
  joinUnitRequestSchema,
  membershipSchema,
  updateMembershipRequestSchema,
} from '@bladetime/core';
import {ApiError} from '../ApiError';
import {limitFailedAttempts} from '../security/attemptLimit';
import {getClientNetwork} from '../security/clientNetwork';
import {runWithAccountLock} from '../services/locks';
import {createUnit, joinUnit, leaveUnit} from '../services/membership';
import {setShareStatus} from '../services/snapshots';
import {requireMembership, toMembership} from '../services/unitAccess';
import {
  errorResponses,
  noContentResponses,
  type RoutePlugin,
} from './routeSupport';

export const membershipRoutes: RoutePlugin = async (server, dependencies) => {
  const {repositories, clock} = dependencies;

  server.route({
    method: 'POST',
    url: '/units',
    schema: {
      summary: 'Create a unit, with the caller as its owner',
      body: createUnitRequestSchema,
      response: {201: createdUnitSchema, ...errorResponses},
    },
    async handler({caller: {userId}, body}, reply) {
      const unit = await runWithAccountLock(dependencies, userId, transaction =>
        createUnit(transaction, body, clock.getNow()),
      );
      return reply
        .code(201)
        .send({id: unit.id, name: unit.name, joinCode: unit.joinCode});
    },
  });

  server.route({
    method: 'POST',
    url: '/units/join',
    schema: {
      summary: 'Join a unit as a member',
      body: joinUnitRequestSchema,
      response: {200: joinedUnitSchema, ...errorResponses},
    },
    async handler({caller: {userId}, body, ip}) {
      const unit = await limitFailedAttempts(
        dependencies,
        {action: 'joinUnit', subject: userId, source: getClientNetwork(ip)},
        () =>
          runWithAccountLock(dependencies, userId, transaction =>
            joinUnit(transaction, body, clock.getNow()),
          ),
      );
      if (!unit) {
        throw new ApiError('codeNotFound', 'No unit has this code');
      }
      return {id: unit.id, name: unit.name};
    },
  });

  server.route({
    method: 'GET',
    url: '/units/membership',
    schema: {
      summary: "Read the caller's membership",
      response: {200: membershipSchema, ...errorResponses},
    },
    async handler({caller: {userId}}) {
      const membership = await repositories.runAsUser(userId, ({members}) =>
        members.findMembership(),
      );
      return toMembership(requireMembership(membership), userId);
    },
  });

  server.route({
    method: 'PATCH',
    url: '/units/membership',
    schema: {
      summary: 'Turn status sharing on or off',
      body: updateMembershipRequestSchema,
      response: {200: membershipSchema, ...errorResponses},
    },
    async handler({caller: {userId}, body}) {
      const membership = await runWithAccountLock(
        dependencies,
        userId,
        transaction => setShareStatus(transaction, body.shareStatus),
      );
      return toMembership(requireMembership(membership), userId);
    },
  });

  server.route({
    method: 'DELETE',
    url: '/units/membership',
    schema: {summary: 'Leave the unit', response: noContentResponses},
    async handler({caller}, reply) {
      await runWithAccountLock(dependencies, caller.userId, leaveUnit);
      return reply.code(204).send();
    },
  });
};
