import {
  formatDisplayName,
  getAgeDays,
  isSnapshotStale,
  type Board,
  type BoardMember,
  type BoardSnapshot,
  type CalendarDate,
  type RosterMember,
  type SnapshotItem,
  type StatusColor,
} from '@bladetime/core';
import type {BoardSelection, BoardView} from '@hooks/unit/useBoardView';
import {t} from '@i18n/i18n';
import {format} from 'date-fns/format';
import {formatRequirement} from '../ruleMappers';
import {joinTextParts} from '../textMappers';

export const STATUSES_BY_URGENCY = ['red', 'amber', 'green'] as const;

export function formatMemberName(
  member: Pick<RosterMember, 'initials' | 'rank'>,
): string {
  return formatDisplayName(member) || t('unit.unnamedMember');
}

export function getRoleKey({
  role,
  isOwner,
}: Pick<RosterMember, 'role' | 'isOwner'>) {
  return isOwner ? 'owner' : role;
}

/** null is a member with no rules. */
export function formatStatus(status: StatusColor | null): string {
  return status ? t(`common.status.${status}`) : t('unit.board.noRules');
}

/** Returns "29 of 35 sharing". */
export function formatSharingCount({snapshots, memberCount}: Board): string {
  return t('unit.board.sharingCount', {
    sharingCount: snapshots.length,
    memberCount,
  });
}

/** Returns "Updated 09:38", "Updated yesterday" or "Updated 3 days ago". */
export function formatUpdateAge(
  timestamp: string,
  today: CalendarDate,
): string {
  return t('unit.board.updated', {
    count: getAgeDays(timestamp, today),
    time: format(timestamp, 'HH:mm'),
  });
}

/** Returns "No update in 19 days", or null for a recent snapshot. */
export function formatStaleWarning(
  member: BoardSnapshot,
  today: CalendarDate,
): string | null {
  return isSnapshotStale(member, today)
    ? t('unit.board.stale', {count: getAgeDays(member.receivedAt, today)})
    : null;
}

/** Returns "2 other items lapsed", or null when the filters hide no lapse. */
export function formatHiddenLapses({
  hiddenLapseCount,
}: BoardMember): string | null {
  return hiddenLapseCount > 0
    ? t('unit.board.hiddenLapses', {count: hiddenLapseCount})
    : null;
}

/** Returns an empty string for a deadline. */
export function formatItemRequirement({kind, ...item}: SnapshotItem): string {
  return kind === 'deadline' ? '' : formatRequirement({...item, kind});
}

/** Returns "UH-60M · NVG · Lapsed". */
export function formatSelection({
  airframeName,
  itemName,
  statuses,
}: BoardSelection): string {
  return (
    joinTextParts([airframeName, itemName, ...statuses.map(formatStatus)]) ||
    t('unit.export.everyone')
  );
}

/** Returns a sentence for each group of members that the list omits. */
export function listOmissions({board, unmatchedCount}: BoardView): string[] {
  const notSharingCount = board.memberCount - board.snapshots.length;
  return [
    unmatchedCount > 0 && t('unit.board.unmatched', {count: unmatchedCount}),
    notSharingCount > 0 && t('unit.board.notSharing', {count: notSharingCount}),
  ].filter(sentence => sentence !== false);
}
