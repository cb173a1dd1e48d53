import {AxiosError} from 'axios';
import assert from 'node:assert/strict';
import type {Random} from '../sample/random';
import {
  PUSH_ROUTE,
  type TestNetwork,
  type TestRequest,
  type TestResponse,
} from '../testing/createTestNetwork';

interface InFlightRequest {
  request: TestRequest;
  resolve(response: TestResponse): void;
  reject(error: Error): void;
}

const OUTCOMES = [
  'delivered',
  'delivered',
  'delivered',
  'delivered',
  'shortPage',
  'requestLost',
  'responseLost',
  'unavailable',
] as const;

/** Limits a pull to 2 records, so that other steps can run between its pages. */
function limitPageSize(request: TestRequest): TestRequest {
  return {...request, options: {...request.options, query: {limit: '2'}}};
}

/** Holds every request until the schedule decides its outcome. */
export class UnreliableNetwork {
  private readonly network: TestNetwork;
  private readonly random: Random;
  private inFlightRequests: InFlightRequest[] = [];

  constructor(network: TestNetwork, random: Random) {
    this.network = network;
    this.random = random;
    network.handleRequest = request =>
      new Promise((resolve, reject) => {
        this.inFlightRequests.push({request, resolve, reject});
      });
  }

  hasInFlightRequest(): boolean {
    return this.inFlightRequests.length > 0;
  }

  /** Each device uses its own `serverUrl`, which identifies its requests. */
  assertOneRequestPerDevice(): void {
    const serverUrls = this.inFlightRequests
      .filter(({request}) => !request.isAborted)
      .map(({request}) => request.serverUrl);
    assert.equal(
      new Set(serverUrls).size,
      serverUrls.length,
      'a device must have at most one request in flight',
    );
  }

  /** Never answers the requests of a killed process. `replayPush` can still deliver them. */
  abandonRequests(serverUrl: string): void {
    this.inFlightRequests = this.inFlightRequests.filter(
      ({request}) => request.serverUrl !== serverUrl,
    );
  }

  async completeRequest(
    outcome = this.random.pickItem(OUTCOMES),
  ): Promise<void> {
    if (!this.hasInFlightRequest()) {
      return;
    }
    const {request, resolve, reject} = this.random.pickItem(
      this.inFlightRequests,
    );
    this.inFlightRequests = this.inFlightRequests.filter(
      other => other.request !== request,
    );
    switch (outcome) {
      case 'delivered':
        return resolve(await this.network.deliverRequest(request));
      case 'shortPage':
        return resolve(
          await this.network.deliverRequest(limitPageSize(request)),
        );
      case 'responseLost':
        await this.network.deliverRequest(request);
        return reject(new AxiosError('Response lost', 'ETIMEDOUT'));
      case 'requestLost':
        return reject(new Error('Request lost'));
      case 'unavailable':
        return resolve({statusCode: 503, body: ''});
    }
  }

  /** Delivers a late duplicate of any earlier push. */
  async replayPush(): Promise<void> {
    const pushes = this.network.requests.filter(
      ({route}) => route === PUSH_ROUTE,
    );
    if (pushes.length > 0) {
      await this.network.deliverRequest(this.random.pickItem(pushes));
    }
  }
}
