import {buildLogoutRequest} from '@api/accountRequests';
import type {ApiClient, ApiRequest} from '@api/apiClient';
import {ApiError, hasErrorCode} from '@api/ApiError';
import type {AccountDocument} from '@db/documents/account';
import type {Logbook} from '@store/Logbook';
import type {LogbookState} from '@store/logbookState';
import type {Transaction} from '@store/transaction';

interface ConnectionOptions {
  apiClient: ApiClient;
  logbook: Logbook;
  /** The server that issued `token`. */
  serverUrl: string;
  token: string;
  onUnauthorized(): Promise<void>;
}

/**
 * The access of one sign-in to the server and the logbook. Once it is closed, every method fails
 * with the code `signedOut`, so that a late response cannot reach an erased or switched logbook.
 */
export class Connection {
  private readonly options: ConnectionOptions;
  private readonly abortController = new AbortController();

  constructor(options: ConnectionOptions) {
    this.options = options;
  }

  getAccount(): AccountDocument {
    const {account} = this.options.logbook.getState();
    if (!account || this.abortController.signal.aborted) {
      throw new ApiError('signedOut', 'The connection is closed');
    }
    return account;
  }

  /** Sends `request` with the token. A 401 signs the device out before it rejects. */
  async sendRequest<Response>(
    request: ApiRequest<Response>,
  ): Promise<Response> {
    const {apiClient, serverUrl, token, onUnauthorized} = this.options;
    const {signal} = this.abortController;
    try {
      return await apiClient.sendRequest({serverUrl, token, signal}, request);
    } catch (error) {
      if (hasErrorCode(error, 'unauthorized')) {
        await onUnauthorized();
      }
      throw error;
    }
  }

  /** Stores the outcome of a request, unless the connection closed while the write was queued. */
  commitTransaction(
    buildTransaction: (
      state: LogbookState,
      account: AccountDocument,
    ) => Transaction,
  ): Promise<void> {
    return this.options.logbook.commitTransaction(state =>
      buildTransaction(state, this.getAccount()),
    );
  }

  /** Best effort: signing out must also work offline. */
  revokeToken(): void {
    const {apiClient, serverUrl, token} = this.options;
    apiClient
      .sendRequest({serverUrl, token}, buildLogoutRequest())
      .catch(() => undefined);
  }

  close(): void {
    this.abortController.abort();
  }
}
