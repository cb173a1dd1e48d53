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

  /** Returns the status, followed by the error code if there is one: `404 notInUnit`. */
  async function fetchStatus(
    method: Method,
    url: string,
    payload?: object,
  ): Promise<string> {
    const {statusCode, body} = await sendRequest(method, url, payload);
    return statusCode < 400
      ? `${statusCode}`
      : `${statusCode} ${JSON.parse(body).code}`;
  }

  return {sendRequest, fetchBody, fetchStatus};
}

export type InjectClient = ReturnType<typeof createInjectClient>;
type AccountClient = InjectClient & SessionWithRecoveryCode & RegisterRequest;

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
