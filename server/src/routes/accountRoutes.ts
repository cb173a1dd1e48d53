import {
  changePasswordRequestSchema,
  passwordConfirmationSchema,
  recoveryCodeResponseSchema,
} from '@bladetime/core';
import {
  changePassword,
  deleteAccount,
  replaceRecoveryCode,
} from '../services/account';
import {revokeToken} from '../services/tokens';
import {
  errorResponses,
  noContentResponses,
  type RoutePlugin,
} from './routeSupport';

export const accountRoutes: RoutePlugin = async (server, dependencies) => {
  server.route({
    method: 'POST',
    url: '/auth/logout',
    schema: {summary: 'Revoke the token', response: noContentResponses},
    async handler({caller}, reply) {
      await revokeToken(dependencies, caller);
      return reply.code(204).send();
    },
  });

  server.route({
    method: 'PUT',
    url: '/account/password',
    schema: {
      summary: 'Change the password and revoke the other tokens',
      body: changePasswordRequestSchema,
      response: noContentResponses,
    },
    async handler({caller, body}, reply) {
      await changePassword(dependencies, caller, body);
      return reply.code(204).send();
    },
  });

  server.route({
    method: 'POST',
    url: '/account/recovery-code',
    schema: {
      summary: 'Replace the recovery code',
      body: passwordConfirmationSchema,
      response: {200: recoveryCodeResponseSchema, ...errorResponses},
    },
    handler: ({caller, body}) =>
      replaceRecoveryCode(dependencies, caller, body.password),
  });

  server.route({
    method: 'DELETE',
    url: '/account',
    schema: {
      summary: 'Delete the account and all of its data',
      body: passwordConfirmationSchema,
      response: noContentResponses,
    },
    async handler({caller, body}, reply) {
      await deleteAccount(dependencies, caller, body.password);
      return reply.code(204).send();
    },
  });
};
