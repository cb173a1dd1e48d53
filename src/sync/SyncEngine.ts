import {hasErrorCode} from '@api/ApiError';
import {MAX_SYNC_BATCH_SIZE} from '@bladetime/core';
import type {Logbook} from '@store/Logbook';
import type {AccountSession} from './AccountSession';
import {pullRecords} from './pullRecords';
import {pushRecords} from './pushRecords';
import type {SyncContext} from './syncContext';
import {canSync, type SyncStore} from './syncStore';
import {sendPendingStopSharing, uploadSnapshot} from './unit/sharingSteps';

/** On a slow link, a full batch would exceed the request timeout at every retry. */
const BATCH_SIZE_AFTER_TIMEOUT = 50;

/** A step that rejects ends the run. */
async function runSyncSteps(context: SyncContext): Promise<void> {
  await sendPendingStopSharing(context);
  await pushRecords(context);
  await pullRecords(context);
  await uploadSnapshot(context);
}

/** Runs one sync at a time and reports it in the sync store. */
export class SyncEngine {
  private readonly session: AccountSession;
  private readonly logbook: Logbook;
  private readonly syncStore: SyncStore;
  private activeLoop: Promise<void> | null = null;
  private isRunRequested = false;

  constructor(session: AccountSession, logbook: Logbook, syncStore: SyncStore) {
    this.session = session;
    this.logbook = logbook;
    this.syncStore = syncStore;
  }

  /**
   * Starts a run, or queues one behind the current run, and resolves when none is left.
   * Does nothing while signed out or offline. Never rejects: a failure sets `syncError`.
   */
  async requestSync(): Promise<void> {
    if (canSync(this.syncStore.getState())) {
      this.isRunRequested = true;
      this.activeLoop ??= this.runLoop();
    }
    await this.activeLoop;
  }

  private async runLoop(): Promise<void> {
    this.syncStore.setState({isSyncing: true});
    do {
      this.isRunRequested = false;
      await this.runSync();
    } while (this.isRunRequested && canSync(this.syncStore.getState()));
    this.activeLoop = null;
    this.syncStore.setState({isSyncing: false});
  }

  private async runSync(): Promise<void> {
    const hasTimedOut = hasErrorCode(
      this.syncStore.getState().syncError,
      'timeout',
    );
    try {
      await runSyncSteps({
        connection: this.session.getConnection(),
        logbook: this.logbook,
        batchSize: hasTimedOut ? BATCH_SIZE_AFTER_TIMEOUT : MAX_SYNC_BATCH_SIZE,
        reportProgress: progress => this.syncStore.setState({progress}),
      });
      this.syncStore.setState({syncError: null, progress: null});
    } catch (syncError) {
      this.syncStore.setState({syncError, progress: null});
    }
  }
}
