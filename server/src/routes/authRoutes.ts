import {
  loginRequestSchema,
  recoverRequestSchema,
  registerRequestSchema,
  sessionSchema,
  sessionWithRecoveryCodeSchema,
} from '@bladetime/core';
import {limitRegistrations} from '../security/attemptLimit';
import {getClientNetwork} from '../security/clientNetwork';
import {createSession, recoverAccount, registerAccount} from '../services/auth';
import {errorResponses, type RoutePlugin} from './routeSupport';

export const authRoutes: RoutePlugin = async (server, dependencies) => {
  server.route({
    method: 'POST',
    url: '/auth/register',
    schema: {
      summary: 'Create an account',
      security: [],
      body: registerRequestSchema,
      response: {201: sessionWithRecoveryCodeSchema, ...errorResponses},
    },
    async handler({body, ip}, reply) {
      await limitRegistrations(dependencies, ip);
      return reply.code(201).send(await registerAccount(dependencies, body));
    },
  });

  server.route({
    method: 'POST',
    url: '/auth/login',
    schema: {
      summary: 'Sign in',
      security: [],
      body: loginRequestSchema,
      response: {200: sessionSchema, ...errorResponses},
    },
    handler: ({body, ip}) =>
      createSession(dependencies, body, getClientNetwork(ip)),
  });

  server.route({
    method: 'POST',
    url: '/auth/recover',
    schema: {
      summary: 'Reset the password with the recovery code',
      security: [],
      body: recoverRequestSchema,
      response: {200: sessionWithRecoveryCodeSchema, ...errorResponses},
    },
    handler: ({body, ip}) =>
      recoverAccount(dependencies, body, getClientNetwork(ip)),
  });
};
