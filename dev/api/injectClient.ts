import type {RegisterRequest, SessionWithRecoveryCode} from '@bladetime/core';
import type {FastifyInstance, InjectOptions} from 'fastify';

type Method = NonNullable<InjectOptions['method']>;

/** Calls the routes of `server` without a socket. */
export function createInjectClient(
  server: FastifyInstance,
  {token, remoteAddress}: {token?: string; remoteAddress?: string} = {},
) {
  const headers = token ? {authorization: `Bearer ${token}`} : {};
  const sendRequest = async (method: Method, url: string, payload?: object) =>
    server.inject({method, url, payload, headers, remoteAddress});

  /** Returns the response body, and throws unless the status is 2xx. */
  async function fetchBody<Body>(
    method: Method,
    url: string,
    payload?: object,
  ): Promise<Body> {
    const {statusCode, body} = await sendRequest(method, url, payload);
    if (statusCode >= 300) {
      throw new Error(`${method} ${url} returned ${statusCode}: ${body}`);
    }
    return JSON.parse(body || 'null');
  }

  return {sendRequest, fetchBody};
}

export type InjectClient = ReturnType<typeof createInjectClient>;
export type AccountClient = InjectClient &
  SessionWithRecoveryCode &
  RegisterRequest;

export async function registerClient(
  server: FastifyInstance,
  login: RegisterRequest,
): Promise<AccountClient> {
  const {fetchBody} = createInjectClient(server);
  const session = await fetchBody<SessionWithRecoveryCode>(
    'POST',
    '/auth/register',
    login,
  );
  return {...login, ...session, ...createInjectClient(server, session)};
}
