import {
  pullResponseSchema,
  pushResponseSchema,
  type PageQuery,
  type PullResponse,
  type PushResponse,
} from '@bladetime/core';
import type {StoredEntry} from '@db/storedRecord';
import type {ApiRequest} from './apiClient';

/** `body` is serialized, so that its length can be checked before it is sent. */
export type PushRequest = ApiRequest<PushResponse> & {body: string};

export function buildPushRequest(entries: readonly StoredEntry[]): PushRequest {
  const changes = entries.map(({type, stored}) => ({
    type,
    record: stored.record,
  }));
  return {
    method: 'POST',
    path: '/sync/push',
    body: JSON.stringify({changes}),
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
