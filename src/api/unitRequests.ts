import {
  boardSchema,
  createdUnitSchema,
  joinCodeResponseSchema,
  joinedUnitSchema,
  membershipSchema,
  rosterSchema,
  type CreateUnitRequest,
  type JoinUnitRequest,
  type SnapshotRequest,
  type UnitRole,
} from '@bladetime/core';
import type {z} from 'zod';
import {noContentSchema, type ApiRequest} from './apiClient';

function buildUnitRequest<Response>(
  method: ApiRequest<Response>['method'],
  pathSegments: string[],
  responseSchema: z.ZodType<Response>,
  body?: object,
): ApiRequest<Response> {
  const path = ['/units', ...pathSegments.map(encodeURIComponent)].join('/');
  return {method, path, body, responseSchema};
}

export function buildCreateUnitRequest(body: CreateUnitRequest) {
  return buildUnitRequest('POST', [], createdUnitSchema, body);
}

export function buildJoinUnitRequest(body: JoinUnitRequest) {
  return buildUnitRequest('POST', ['join'], joinedUnitSchema, body);
}

export function buildMembershipRequest() {
  return buildUnitRequest('GET', ['membership'], membershipSchema);
}

export function buildLeaveUnitRequest() {
  return buildUnitRequest('DELETE', ['membership'], noContentSchema);
}

export function buildStartSharingRequest() {
  return buildUnitRequest('PATCH', ['membership'], membershipSchema, {
    shareStatus: true,
  });
}

export function buildStopSharingRequest() {
  return buildUnitRequest('DELETE', ['snapshot'], noContentSchema);
}

export function buildUploadSnapshotRequest(body: SnapshotRequest) {
  return buildUnitRequest('PUT', ['snapshot'], noContentSchema, body);
}

export function buildBoardRequest(unitId: string) {
  return buildUnitRequest('GET', [unitId, 'board'], boardSchema);
}

export function buildRosterRequest(unitId: string) {
  return buildUnitRequest('GET', [unitId, 'members'], rosterSchema);
}

export function buildSetRoleRequest(
  unitId: string,
  userId: string,
  role: UnitRole,
) {
  return buildUnitRequest(
    'PATCH',
    [unitId, 'members', userId],
    noContentSchema,
    {
      role,
    },
  );
}

export function buildRemoveMemberRequest(unitId: string, userId: string) {
  return buildUnitRequest(
    'DELETE',
    [unitId, 'members', userId],
    noContentSchema,
  );
}

export function buildReplaceCodeRequest(unitId: string) {
  return buildUnitRequest(
    'POST',
    [unitId, 'join-code'],
    joinCodeResponseSchema,
  );
}

export function buildTransferOwnershipRequest(unitId: string, userId: string) {
  return buildUnitRequest('PUT', [unitId, 'owner'], noContentSchema, {userId});
}

export function buildDisbandUnitRequest(unitId: string) {
  return buildUnitRequest('DELETE', [unitId], noContentSchema);
}
