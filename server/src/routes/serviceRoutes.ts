import {z} from 'zod';
import {errorResponses, type RoutePlugin} from './routeSupport';

export const serviceRoutes: RoutePlugin = async (server, {repositories}) => {
  server.route({
    method: 'GET',
    url: '/health',
    schema: {
      summary: 'Check that the database responds',
      security: [],
      response: {200: z.object({status: z.literal('ok')}), ...errorResponses},
    },
    async handler() {
      await repositories.checkHealth();
      return {status: 'ok' as const};
    },
  });

  server.route({
    method: 'GET',
    url: '/openapi.json',
    schema: {summary: 'Read this document', security: []},
    handler: async () => server.swagger(),
  });
};
