import type {Board, Membership} from '@bladetime/core';

interface UnitDocument {
  membership: Membership;
  /** The date and content of the snapshot on the server; null when this device cannot know them. */
  uploadedSnapshotKey: string | null;
}

export interface FetchedBoard extends Board {
  /** From this device's clock. */
  fetchedAt: string;
}

export interface UnitDocuments {
  unit: UnitDocument | null;
  /** Separate from `unit`, so that a sync never rewrites it. */
  unitBoard: FetchedBoard | null;
  /** Set when a membership ended other than by an action on this device. */
  formerUnitName: string | null;
  /** Sharing was turned off here and the server has not acknowledged it. It outlasts a sign-out. */
  isStopSharingPending: boolean;
}

export const NO_UNIT_DOCUMENTS = {
  unit: null,
  unitBoard: null,
  formerUnitName: null,
} satisfies Partial<UnitDocuments>;

export const DEFAULT_UNIT_DOCUMENTS: UnitDocuments = {
  ...NO_UNIT_DOCUMENTS,
  isStopSharingPending: false,
};
