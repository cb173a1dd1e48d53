import {
  pullResponseSchema,
  pushResponseSchema,
  type PageQuery,
  type PullResponse,
  type PushResponse,
} from '@bladetime/core';
import type {StoredEntry} from '@db/storedRecord';
import type {ApiRequest} from './apiClient';

export function buildPushRequest(
  entries: readonly StoredEntry[],
): ApiRequest<PushResponse> {
  const changes = entries.map(({type, stored}) => ({
    type,
    record: stored.record,
  }));
  return {
    method: 'POST',
    path: '/sync/push',
    body: {changes},
    responseSchema: pushResponseSchema,
  };
}

export function buildPullRequest({
  since,
  limit,
}: PageQuery): ApiRequest<PullResponse> {
  return {
    method: 'GET',
    path: `/sync/pull?since=${since}&limit=${limit}`,
    responseSchema: pullResponseSchema,
  };
}
