import type {LoginRequest, RecordChange} from '@bladetime/core';
import type {Random} from '../sample/random';
import type {SyncDevice} from '../testing/createSyncDevice';
import type {EditLog} from './EditLog';
import type {UnreliableNetwork} from './UnreliableNetwork';

export interface SimulatedDevice {
  index: number;
  serverUrl: string;
  /** Replaced at each restart. */
  app: SyncDevice;
  /** The version that an editor was opened with. */
  openChange: RecordChange | null;
}

export interface Simulation {
  random: Random;
  network: UnreliableNetwork;
  editLog: EditLog;
  credentials: LoginRequest;
  devices: SimulatedDevice[];
  stepIndex: number;
}

export type Step = (
  simulation: Simulation,
  device: SimulatedDevice,
) => Promise<void> | void;
