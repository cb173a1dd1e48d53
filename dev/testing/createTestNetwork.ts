import axios, {AxiosError, CanceledError, type AxiosAdapter} from 'axios';
import type {FastifyInstance, InjectOptions} from 'fastify';
import {buildServer} from '../../server/src/buildServer';
import {createMemoryRepositories} from '../api/createMemoryRepositories';
import {fakePasswordHasher} from '../api/fakePasswordHasher';

export const PUSH_ROUTE = 'POST /sync/push';
export const PULL_ROUTE = 'GET /sync/pull';

export interface TestRequest {
  serverUrl: string;
  /** As `POST /sync/push`, without the query. */
  route: string;
  options: InjectOptions;
  isAborted: boolean;
}

export interface TestResponse {
  statusCode: number;
  body: string;
}

/** Rejecting simulates a network failure. */
type RequestHandler = (request: TestRequest) => Promise<TestResponse>;

export function buildMemoryServer(): FastifyInstance {
  return buildServer({
    repositories: createMemoryRepositories(),
    passwordHasher: fakePasswordHasher,
  });
}

function createAdapter(handleRequest: RequestHandler): AxiosAdapter {
  return async config => {
    const {baseURL = '', url = '', data: payload, signal} = config;
    const method = config.method?.toUpperCase() as InjectOptions['method'];
    const headers = config.headers.toJSON(true) as Record<string, string>;
    const request: TestRequest = {
      serverUrl: baseURL,
      route: `${method} ${url.split('?')[0]}`,
      options: {method, url, payload, headers},
      isAborted: false,
    };
    const {statusCode, body} = await new Promise<TestResponse>(
      (resolve, reject) => {
        const abortRequest = () => {
          request.isAborted = true;
          reject(new CanceledError());
        };
        signal?.addEventListener?.('abort', abortRequest);
        handleRequest(request)
          .finally(() => signal?.removeEventListener?.('abort', abortRequest))
          .then(resolve, reject);
      },
    );

    const response = {
      status: statusCode,
      statusText: '',
      data: body,
      headers: {},
      config,
    };
    if (statusCode >= 300) {
      throw new AxiosError(
        `Status ${statusCode}`,
        undefined,
        config,
        null,
        response,
      );
    }
    return response;
  };
}

/** Routes every axios request to the real routes of `server`, without a socket. */
export function createTestNetwork(server = buildMemoryServer()) {
  const interceptors = new Map<string, RequestHandler>();
  const network = {
    server,
    requests: [] as TestRequest[],
    listRoutes: (): string[] => network.requests.map(({route}) => route),
    deliverRequest: async ({options}: TestRequest): Promise<TestResponse> =>
      network.server.inject(options),
    /** Handles each request that is not intercepted. */
    handleRequest: (request: TestRequest): Promise<TestResponse> =>
      network.deliverRequest(request),
    /** Passes the next request for `route` to `handler`. */
    interceptOnce(route: string, handler: RequestHandler): void {
      interceptors.set(route, handler);
    },
  };

  axios.defaults.adapter = createAdapter(request => {
    const handler = interceptors.get(request.route) ?? network.handleRequest;
    interceptors.delete(request.route);
    network.requests.push(request);
    return handler(request);
  });
  return network;
}

export type TestNetwork = ReturnType<typeof createTestNetwork>;
