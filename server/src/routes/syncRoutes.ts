import {
  flightPageSchema,
  flightQuerySchema,
  MAX_PUSH_BODY_BYTES,
  pageQuerySchema,
  pullResponseSchema,
  pushRequestSchema,
  pushResponseSchema,
  type PageQuery,
} from '@bladetime/core';
import {ApiError} from '../ApiError';
import {listFlights, pullChanges} from '../services/pull';
import {pushChanges} from '../services/push';
import {
  errorResponses,
  skipResponseValidation,
  type RoutePlugin,
} from './routeSupport';

export const syncRoutes: RoutePlugin = async (server, dependencies) => {
  server.route({
    method: 'POST',
    url: '/sync/push',
    bodyLimit: MAX_PUSH_BODY_BYTES,
    ...skipResponseValidation,
    schema: {
      summary: 'Upload changed records',
      body: pushRequestSchema,
      response: {200: pushResponseSchema, ...errorResponses},
    },
    handler: ({caller, body}) =>
      pushChanges(dependencies, caller.userId, body.changes),
  });

  server.route<{Querystring: PageQuery; Reply: string}>({
    method: 'GET',
    url: '/sync/pull',
    schema: {
      summary: 'Download the records written after a cursor',
      querystring: pageQuerySchema,
      response: {200: pullResponseSchema, ...errorResponses},
    },
    async handler({caller, query}, reply) {
      const json = await pullChanges(dependencies, caller.userId, query);
      return reply.type('application/json').send(json);
    },
  });

  server.route({
    method: 'GET',
    url: '/flights',
    ...skipResponseValidation,
    schema: {
      summary: "List the caller's flights",
      querystring: flightQuerySchema,
      response: {200: flightPageSchema, ...errorResponses},
    },
    async handler({caller, query}) {
      const {userId = caller.userId, ...pageQuery} = query;
      if (userId !== caller.userId) {
        throw new ApiError('forbidden', "userId must be the caller's id");
      }
      return listFlights(dependencies, caller.userId, pageQuery);
    },
  });
};
