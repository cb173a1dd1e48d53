import type {Logbook} from '@store/Logbook';
import type {Connection} from './Connection';
import type {SyncProgress} from './syncStore';

/** What each step of a sync run receives. A step reads `logbook` and writes through `connection`. */
export interface SyncContext {
  connection: Connection;
  logbook: Logbook;
  /** The most records in one push or pull. */
  batchSize: number;
  reportProgress(progress: SyncProgress): void;
}
