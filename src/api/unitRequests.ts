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
import {z} from 'zod';
import type {ApiRequest} from './apiClient';

const noContentSchema = z.unknown();

function buildRequest<Response>(
  method: ApiRequest<Response>['method'],
  pathSegments: string[],
  responseSchema: z.ZodType<Response>,
  body?: object,
): ApiRequest<Response> {
  const path = ['/units', ...pathSegments.map(encodeURIComponent)].join('/');
  return {method, path, body, responseSchema};
}

export function buildCreateUnitRequest(body: CreateUnitRequest) {
  return buildRequest('POST', [], createdUnitSchema, body);
}

export function buildJoinUnitRequest(body: JoinUnitRequest) {
  return buildRequest('POST', ['join'], joinedUnitSchema, body);
}

export function buildMembershipRequest() {
  return buildRequest('GET', ['membership'], membershipSchema);
}

export function buildLeaveUnitRequest() {
  return buildRequest('DELETE', ['membership'], noContentSchema);
}

export function buildStartSharingRequest() {
  return buildRequest('PATCH', ['membership'], membershipSchema, {
    shareStatus: true,
  });
}

export function buildStopSharingRequest() {
  return buildRequest('DELETE', ['snapshot'], noContentSchema);
}

export function buildUploadSnapshotRequest(body: SnapshotRequest) {
  return buildRequest('PUT', ['snapshot'], noContentSchema, body);
}

export function buildBoardRequest(unitId: string) {
  return buildRequest('GET', [unitId, 'board'], boardSchema);
}

export function buildRosterRequest(unitId: string) {
  return buildRequest('GET', [unitId, 'members'], rosterSchema);
}

export function buildSetRoleRequest(
  unitId: string,
  userId: string,
  role: UnitRole,
) {
  return buildRequest('PATCH', [unitId, 'members', userId], noContentSchema, {
    role,
  });
}

export function buildRemoveMemberRequest(unitId: string, userId: string) {
  return buildRequest('DELETE', [unitId, 'members', userId], noContentSchema);
}

export function buildReplaceCodeRequest(unitId: string) {
  return buildRequest('POST', [unitId, 'join-code'], joinCodeResponseSchema);
}

export function buildTransferOwnershipRequest(unitId: string, userId: string) {
  return buildRequest('PUT', [unitId, 'owner'], noContentSchema, {userId});
}

export function buildDisbandUnitRequest(unitId: string) {
  return buildRequest('DELETE', [unitId], noContentSchema);
}
