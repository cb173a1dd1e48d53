import {errorResponseSchema} from '@bladetime/core';
import type {FastifyPluginAsyncZod} from 'fastify-type-provider-zod';
import {z} from 'zod';
import type {Dependencies} from '../dependencies';
import type {Caller} from '../services/tokens';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set before the body is read, on every route that is not public. */
    caller: Caller;
  }
}

export type RoutePlugin = FastifyPluginAsyncZod<Dependencies>;

export const errorResponses = {default: errorResponseSchema};
export const noContentResponses = {204: z.undefined(), ...errorResponses};

/** Route options for a response of stored values, which were validated when written. */
export const skipResponseValidation = {
  serializerCompiler: () => (body: unknown) => JSON.stringify(body),
};
