import type {Membership} from '@bladetime/core';

export interface UnitDocument {
  membership: Membership;
  /** Sharing was turned off on this device and the server has not acknowledged it yet. */
  isStopSharingPending: boolean;
}
