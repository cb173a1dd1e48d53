import type {FastifyRequest} from 'fastify';

/** Many clients send Content-Type on every request, and Fastify would reject the missing body. */
export async function ignoreEmptyBody({
  headers,
}: FastifyRequest): Promise<void> {
  if (!Number(headers['content-length']) && !headers['transfer-encoding']) {
    delete headers['content-type'];
  }
}
