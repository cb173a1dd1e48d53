import {
  buildDeleteAccountRequest,
  type SignInRequest,
} from '@api/accountRequests';
import {createApiClient, type ApiClient} from '@api/apiClient';
import {ApiError} from '@api/ApiError';
import {parseServerUrl} from '@api/serverUrl';
import {emailSchema} from '@bladetime/core';
import {DEFAULT_UNIT_DOCUMENTS, NO_UNIT_DOCUMENTS} from '@db/documents/unit';
import type {Services} from '@services/types';
import type {Logbook} from '@store/Logbook';
import {createOperationQueue} from '@store/operationQueue';
import {Connection} from './Connection';
import {readSecrets, writeSecrets} from './sessionSecrets';
import {resetSyncStates} from './syncEntries';
import type {SyncStore} from './syncStore';

type SessionServices = Pick<Services, 'keychain' | 'fileWriter' | 'server'>;

export class AccountMismatchError extends Error {
  override readonly name = 'AccountMismatchError';
}

/** Signs the device in and out. Changes run one at a time, so the token always matches the account. */
export class AccountSession {
  private readonly services: SessionServices;
  private readonly logbook: Logbook;
  private readonly syncStore: SyncStore;
  private readonly apiClient: ApiClient;
  private readonly enqueueOperation = createOperationQueue();
  private connection: Connection | null = null;

  constructor(
    services: SessionServices,
    logbook: Logbook,
    syncStore: SyncStore,
  ) {
    this.services = services;
    this.logbook = logbook;
    this.syncStore = syncStore;
    this.apiClient = createApiClient(() => syncStore.getState().isOnline);
  }

  /** Throws an `ApiError` with the code `signedOut` when there is no session. */
  getConnection(): Connection {
    if (!this.connection) {
      throw new ApiError('signedOut', 'The device is not signed in');
    }
    return this.connection;
  }

  /** Resumes the stored session of a loaded logbook. Never rejects: a failure leaves it signed out. */
  restoreSession(): Promise<void> {
    return this.enqueueOperation(async () => {
      const {account} = this.logbook.getState();
      const secrets = await readSecrets(this.services.keychain);
      if (account && secrets) {
        const {token, recoveryCode} = secrets;
        this.syncStore.setState({recoveryCode});
        this.openConnection(this.validateServerUrl(account.serverUrl), token);
      } else {
        // The iOS keychain outlasts an uninstall, so a token can exist without its account.
        await this.endSession();
      }
    }).catch(() => this.syncStore.setState({sessionStatus: 'signedOut'}));
  }

  /**
   * Rejects with `AccountMismatchError`, before any request, when the logbook belongs to another
   * account. With `canEraseLogbook` it is erased instead, once the server accepts the credentials.
   */
  signIn(
    address: string,
    request: SignInRequest,
    {canEraseLogbook = false} = {},
  ): Promise<void> {
    return this.enqueueOperation(async () => {
      const serverUrl = this.validateServerUrl(address);
      const email = emailSchema.parse(request.body.email);
      const {account} = this.logbook.getState();
      const isOtherAccount = account !== null && account.email !== email;
      if (isOtherAccount && !canEraseLogbook) {
        throw new AccountMismatchError(
          'email must match the account of the logbook',
        );
      }

      const {
        token,
        userId,
        recoveryCode = null,
      } = await this.apiClient.sendRequest({serverUrl}, request);
      if (recoveryCode) {
        // The server returns a code once, so it is shown even if a write below fails.
        this.syncStore.setState({recoveryCode});
      }

      // In this order, an interruption never leaves a token beside another server's address.
      await this.endSession();
      if (isOtherAccount) {
        await this.eraseLogbook();
      }
      await this.logbook.commitTransaction(({storedRecords}) => ({
        entries: resetSyncStates(storedRecords, 'pending'),
        documents: {
          account: {userId, email, serverUrl, cursor: 0, lastSyncedAt: null},
        },
      }));
      await writeSecrets(this.services.keychain, {token, recoveryCode});
      this.openConnection(serverUrl, token);
    });
  }

  /** Shows `recoveryCode`, also after a restart, until it is set to null. */
  setRecoveryCode(recoveryCode: string | null): Promise<void> {
    this.syncStore.setState({recoveryCode});
    return this.enqueueOperation(async () => {
      const secrets = await readSecrets(this.services.keychain);
      if (secrets) {
        await writeSecrets(this.services.keychain, {...secrets, recoveryCode});
      }
    });
  }

  /** Keeps the logbook, which remembers its account. */
  signOut(): Promise<void> {
    return this.enqueueOperation(() => {
      this.connection?.revokeToken();
      return this.endSession();
    });
  }

  /** Erases this device and signs out. The account keeps what was synced. */
  deleteAllData(): Promise<void> {
    return this.enqueueOperation(async () => {
      this.connection?.revokeToken();
      await this.closeConnection('signedOut');
      await this.eraseLogbook();
    });
  }

  async deleteAccount(
    password: string,
    {shouldKeepLogbook}: {shouldKeepLogbook: boolean},
  ): Promise<void> {
    await this.getConnection().sendRequest(
      buildDeleteAccountRequest({password}),
    );
    await this.enqueueOperation(async () => {
      await this.closeConnection('signedOut');
      if (shouldKeepLogbook) {
        await this.logbook.commitTransaction(({storedRecords}) => ({
          entries: resetSyncStates(storedRecords, 'local'),
          documents: {account: null, ...DEFAULT_UNIT_DOCUMENTS},
        }));
      } else {
        await this.eraseLogbook();
      }
    });
  }

  private validateServerUrl(address: string): string {
    const serverUrl = parseServerUrl(
      address,
      this.services.server.isHttpAllowed,
    );
    if (serverUrl === null) {
      throw new RangeError(`address must be an https URL, received ${address}`);
    }
    return serverUrl;
  }

  private openConnection(serverUrl: string, token: string): void {
    const connection: Connection = new Connection({
      apiClient: this.apiClient,
      logbook: this.logbook,
      serverUrl,
      token,
      onUnauthorized: () =>
        this.enqueueOperation(async () => {
          if (this.connection === connection) {
            await this.endSession('expired');
          }
        }),
    });
    this.connection = connection;
    this.syncStore.setState({sessionStatus: 'signedIn', syncError: null});
  }

  private async closeConnection(
    sessionStatus: 'signedOut' | 'expired',
  ): Promise<void> {
    this.connection?.close();
    this.connection = null;
    this.syncStore.setState({sessionStatus});
    await this.services.keychain.deleteToken();
  }

  private async endSession(
    sessionStatus: 'signedOut' | 'expired' = 'signedOut',
  ): Promise<void> {
    await this.closeConnection(sessionStatus);
    await this.logbook.commitTransaction(({unit, formerUnitName}) =>
      unit || formerUnitName ? {documents: NO_UNIT_DOCUMENTS} : {},
    );
  }

  private async eraseLogbook(): Promise<void> {
    await this.logbook.eraseAll();
    await this.services.fileWriter.deleteTemporaryFiles();
  }
}
