import {
  getNextDueDate,
  type Deadline,
  type DeadlineDraft,
} from '@bladetime/core';
import type {Logbook} from './Logbook';

export function saveDeadline(
  logbook: Logbook,
  deadline: DeadlineDraft,
): Promise<void> {
  return logbook.saveEdit(() => ({
    drafts: [{type: 'deadline', record: deadline}],
  }));
}

export function deleteDeadline(
  logbook: Logbook,
  deadline: DeadlineDraft,
): Promise<void> {
  return saveDeadline(logbook, {...deadline, deleted: true});
}

/**
 * Advances `deadline` by its repeat interval, or deletes one that does not repeat. The new date
 * derives from the argument, not the stored record, so a repeated call is idempotent.
 */
export function completeDeadline(
  logbook: Logbook,
  deadline: Deadline,
): Promise<void> {
  const dueDate = getNextDueDate(deadline);
  return dueDate === null
    ? deleteDeadline(logbook, deadline)
    : saveDeadline(logbook, {...deadline, dueDate});
}
