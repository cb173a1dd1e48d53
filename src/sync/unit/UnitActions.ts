import type {ApiRequest} from '@api/apiClient';
import {
  buildCreateUnitRequest,
  buildDisbandUnitRequest,
  buildJoinUnitRequest,
  buildLeaveUnitRequest,
  buildRemoveMemberRequest,
  buildReplaceCodeRequest,
  buildSetRoleRequest,
  buildStartSharingRequest,
  buildTransferOwnershipRequest,
} from '@api/unitRequests';
import type {
  CreateUnitRequest,
  JoinUnitRequest,
  Membership,
  UnitRole,
} from '@bladetime/core';
import {NO_UNIT_DOCUMENTS, type UnitDocuments} from '@db/documents/unit';
import type {Logbook} from '@store/Logbook';
import type {AccountSession} from '../AccountSession';
import type {SyncEngine} from '../SyncEngine';
import {mergeMembership, updateMembership} from './membershipDocuments';

/** Changes to a unit or a membership. Each needs a connection, except `stopSharing`. */
export class UnitActions {
  private readonly session: AccountSession;
  private readonly logbook: Logbook;
  private readonly syncEngine: SyncEngine;

  constructor(
    session: AccountSession,
    logbook: Logbook,
    syncEngine: SyncEngine,
  ) {
    this.session = session;
    this.logbook = logbook;
    this.syncEngine = syncEngine;
  }

  createUnit(request: CreateUnitRequest): Promise<void> {
    return this.sendChange(buildCreateUnitRequest(request), (state, unit) =>
      mergeMembership(state, {
        unit,
        role: 'commander',
        isOwner: true,
        shareStatus: false,
      }),
    );
  }

  joinUnit(request: JoinUnitRequest): Promise<void> {
    return this.sendChange(buildJoinUnitRequest(request), (state, unit) =>
      mergeMembership(state, {
        unit: {...unit, joinCode: null},
        role: 'member',
        isOwner: false,
        shareStatus: false,
      }),
    );
  }

  leaveUnit(): Promise<void> {
    return this.sendChange(buildLeaveUnitRequest(), () => NO_UNIT_DOCUMENTS);
  }

  async startSharing(): Promise<void> {
    if (this.logbook.getState().isStopSharingPending) {
      // A sync that starts during the request below would send the pending stop after it.
      await this.syncEngine.requestSync();
    }
    await this.sendChange(buildStartSharingRequest(), (state, membership) => ({
      ...mergeMembership(state, membership),
      isStopSharingPending: false,
    }));
  }

  /** Stores a pending change, which the next sync sends first. */
  async stopSharing(): Promise<void> {
    await this.logbook.commitTransaction(({unit}) => ({
      documents: {
        unit: unit && {...unit, uploadedSnapshotKey: null},
        isStopSharingPending: true,
      },
    }));
    void this.syncEngine.requestSync();
  }

  setMemberRole(unitId: string, userId: string, role: UnitRole): Promise<void> {
    return this.sendChange(buildSetRoleRequest(unitId, userId, role));
  }

  removeMember(unitId: string, userId: string): Promise<void> {
    return this.sendChange(buildRemoveMemberRequest(unitId, userId));
  }

  replaceJoinCode(unit: Membership['unit']): Promise<void> {
    return this.sendChange(
      buildReplaceCodeRequest(unit.id),
      (state, {joinCode}) =>
        updateMembership(state, {unit: {...unit, joinCode}}),
    );
  }

  transferOwnership(unitId: string, userId: string): Promise<void> {
    return this.sendChange(
      buildTransferOwnershipRequest(unitId, userId),
      state => updateMembership(state, {isOwner: false}),
    );
  }

  disbandUnit(unitId: string): Promise<void> {
    return this.sendChange(
      buildDisbandUnitRequest(unitId),
      () => NO_UNIT_DOCUMENTS,
    );
  }

  private async sendChange<Response>(
    request: ApiRequest<Response>,
    buildDocuments?: (
      state: UnitDocuments,
      response: Response,
    ) => Partial<UnitDocuments>,
  ): Promise<void> {
    const connection = this.session.getConnection();
    try {
      const response = await connection.sendRequest(request);
      await connection.commitTransaction(state => ({
        documents: buildDocuments?.(state, response),
      }));
    } finally {
      // Also after a failure: a refusal or a lost response means that the membership is outdated.
      void this.syncEngine.requestSync();
    }
  }
}
