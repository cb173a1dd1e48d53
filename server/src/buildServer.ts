import helmet from '@fastify/helmet';
import swagger from '@fastify/swagger';
import fastify, {
  type FastifyInstance,
  type FastifyServerOptions,
} from 'fastify';
import {
  jsonSchemaTransform,
  serializerCompiler,
  validatorCompiler,
} from 'fastify-type-provider-zod';
import {ApiError} from './ApiError';
import type {Dependencies} from './dependencies';
import {ignoreEmptyBody} from './http/emptyBody';
import {sendError} from './http/errorHandler';
import {createLoggerOptions, type LogStream} from './http/logging';
import {accountRoutes} from './routes/accountRoutes';
import {authRoutes} from './routes/authRoutes';
import {membershipRoutes} from './routes/membershipRoutes';
import type {RoutePlugin} from './routes/routeSupport';
import {serviceRoutes} from './routes/serviceRoutes';
import {snapshotRoutes} from './routes/snapshotRoutes';
import {syncRoutes} from './routes/syncRoutes';
import {unitAdministrationRoutes} from './routes/unitAdministrationRoutes';
import {argon2PasswordHasher} from './security/passwordHasher';
import {authenticateCaller} from './services/tokens';

const MAX_BODY_BYTES = 512 * 1024;
const REQUEST_TIMEOUT_MS = 120_000;

export interface ServerOptions extends Partial<Dependencies> {
  repositories: Dependencies['repositories'];
  /** Nothing is logged without it. */
  logStream?: LogStream;
  tls?: {cert: Buffer; key: Buffer};
  trustProxy?: FastifyServerOptions['trustProxy'];
}

const authenticatedRoutes: RoutePlugin = async (server, dependencies) => {
  server.decorateRequest('caller');
  server.addHook('onRequest', async request => {
    request.caller = await authenticateCaller(
      dependencies,
      request.headers.authorization,
    );
  });
  server.register(accountRoutes, dependencies);
  server.register(syncRoutes, dependencies);
  server.register(membershipRoutes, dependencies);
  server.register(snapshotRoutes, dependencies);
  server.register(unitAdministrationRoutes, dependencies);
};

/** Closing the server closes `repositories`. */
export function buildServer({
  repositories,
  passwordHasher = argon2PasswordHasher,
  clock = {getNow: () => new Date()},
  logStream,
  tls,
  trustProxy,
}: ServerOptions): FastifyInstance {
  const server: FastifyInstance = fastify({
    https: tls ?? null,
    trustProxy,
    logger: logStream && createLoggerOptions(logStream),
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: sendError,
    // Fastify's own 503 body is not `{code, message}`, so requests are served until the close.
    return503OnClosing: false,
  });
  server.setValidatorCompiler(validatorCompiler);
  server.setSerializerCompiler(serializerCompiler);
  server.removeContentTypeParser('text/plain');
  server.addHook('onRequest', ignoreEmptyBody);
  server.setErrorHandler(sendError);
  server.setNotFoundHandler(async () => {
    throw new ApiError('notFound', 'No route matches this method and path');
  });
  // A phone's HTTP cache would otherwise keep records and boards after a sign-out.
  server.addHook('onRequest', async (_request, reply) => {
    reply.header('cache-control', 'no-store');
  });
  server.addHook('onClose', () => repositories.close());

  server.register(helmet);
  server.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: {title: 'Bladetime API', version: '1.0.0'},
      components: {securitySchemes: {token: {type: 'http', scheme: 'bearer'}}},
      security: [{token: []}],
    },
    transform: jsonSchemaTransform,
  });

  const dependencies = {repositories, passwordHasher, clock};
  server.register(serviceRoutes, dependencies);
  server.register(authRoutes, dependencies);
  server.register(authenticatedRoutes, dependencies);
  return server;
}
