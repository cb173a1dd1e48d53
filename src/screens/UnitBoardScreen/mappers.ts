import type {BoardMember, CalendarDate} from '@bladetime/core';
import {mapItemStatus} from '@screens/shared/statusMappers';
import {
  formatHiddenLapses,
  formatMemberName,
  formatStaleWarning,
  formatStatus,
  formatUpdateAge,
} from '@screens/shared/unit/unitMappers';

/** `member` must have been evaluated for `date`. */
export function mapMemberRow(
  member: BoardMember,
  date: CalendarDate,
  today: CalendarDate,
) {
  const [mostUrgentItem] = member.items;
  const name = formatMemberName(member);
  const statusText = formatStatus(member.worst);
  const needsAttention = member.worst === 'red' || member.worst === 'amber';
  const badgeLabel =
    needsAttention && mostUrgentItem
      ? mapItemStatus(mostUrgentItem, date).badgeLabel
      : statusText;
  const staleWarning = formatStaleWarning(member, today);
  const updateText = staleWarning ?? formatUpdateAge(member.receivedAt, today);
  const lapseWarning = formatHiddenLapses(member);
  return {
    name,
    badgeLabel,
    updateText,
    lapseWarning,
    isStale: staleWarning !== null,
    accessibilityLabel: [
      ...new Set([name, statusText, badgeLabel, lapseWarning, updateText]),
    ]
      .filter(Boolean)
      .join(', '),
  };
}
