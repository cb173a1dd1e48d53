import type {OpeningTotalDraft} from '@bladetime/core';
import type {Logbook} from './Logbook';

export function saveOpeningTotal(
  logbook: Logbook,
  openingTotal: OpeningTotalDraft,
): Promise<void> {
  return logbook.saveEdit(() => ({
    drafts: [{type: 'openingTotal', record: openingTotal}],
  }));
}

export function deleteOpeningTotal(
  logbook: Logbook,
  openingTotal: OpeningTotalDraft,
): Promise<void> {
  return saveOpeningTotal(logbook, {...openingTotal, deleted: true});
}
