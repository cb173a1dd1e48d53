import type {CalendarDate} from '@bladetime/core';
import type {IconDefinition} from '@components/atoms/Icon';
import {faArrowsRotate} from '@fortawesome/free-solid-svg-icons/faArrowsRotate';
import {faCheck} from '@fortawesome/free-solid-svg-icons/faCheck';
import {faCircleExclamation} from '@fortawesome/free-solid-svg-icons/faCircleExclamation';
import {faCloudArrowUp} from '@fortawesome/free-solid-svg-icons/faCloudArrowUp';
import {faLinkSlash} from '@fortawesome/free-solid-svg-icons/faLinkSlash';
import {faMobileScreen} from '@fortawesome/free-solid-svg-icons/faMobileScreen';
import {faUserLock} from '@fortawesome/free-solid-svg-icons/faUserLock';
import type {SyncSummary} from '@hooks/sync/useSyncSummary';
import {t} from '@i18n/i18n';
import type {SyncStatus} from '@sync/syncStatus';
import type {SyncProgress} from '@sync/syncStore';
import type {Tone} from '@theme/colors';
import {formatTimestamp} from '../dateMappers';

/** A longer number would not fit beside the Dashboard's title. */
const MAX_LABEL_COUNT = 99;

// Green is left to currency: "Synced" must not read as "current".
const STATUS_STYLES: Record<SyncStatus, {icon: IconDefinition; tone: Tone}> = {
  localOnly: {icon: faMobileScreen, tone: 'neutral'},
  expired: {icon: faUserLock, tone: 'amber'},
  needsAttention: {icon: faCircleExclamation, tone: 'amber'},
  syncing: {icon: faArrowsRotate, tone: 'info'},
  pending: {icon: faCloudArrowUp, tone: 'neutral'},
  offline: {icon: faLinkSlash, tone: 'neutral'},
  failed: {icon: faCircleExclamation, tone: 'neutral'},
  synced: {icon: faCheck, tone: 'neutral'},
};

function formatLastSync(
  status: SyncStatus,
  lastSyncedAt: string | null,
  today: CalendarDate,
): string {
  if (!lastSyncedAt) {
    return t(
      `account.sync.${status === 'syncing' ? 'firstSync' : 'neverSynced'}`,
    );
  }
  const timestamp = formatTimestamp(lastSyncedAt, today);
  return status === 'synced'
    ? timestamp
    : t('account.sync.lastSync', {timestamp});
}

export function mapSyncSummary(
  {status, pendingCount, isSignedIn, lastSyncedAt}: SyncSummary,
  today: CalendarDate,
) {
  const title = t(`account.sync.${status}.title`, {count: pendingCount});
  return {
    ...STATUS_STYLES[status],
    title,
    label: t(`account.sync.${status}.label`, {
      amount:
        pendingCount > MAX_LABEL_COUNT ? `${MAX_LABEL_COUNT}+` : pendingCount,
    }),
    message: t(`account.sync.${status}.message`),
    accessibilityLabel: t('account.sync.indicatorLabel', {status: title}),
    lastSync: isSignedIn
      ? formatLastSync(status, lastSyncedAt, today)
      : undefined,
  };
}

export function formatSyncProgress(progress: SyncProgress): string {
  return t(`account.sync.${progress.phase}Progress`, progress);
}
