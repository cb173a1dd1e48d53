import {
  deriveAirframeId,
  formatAirframeName,
  type Airframe,
  type DraftChange,
} from '@bladetime/core';
import type {Logbook} from './Logbook';

export function buildAirframeTombstone(airframe: Airframe): DraftChange {
  return {type: 'airframe', record: {...airframe, deleted: true}};
}

/** Returns a draft for each of `names` that is absent or deleted, which adds or restores it. */
export function buildMissingAirframeDrafts(
  logbook: Logbook,
  names: Iterable<string>,
): DraftChange[] {
  const drafts = new Map<string, DraftChange>();
  for (const name of names) {
    const id = deriveAirframeId(name);
    const airframe = logbook.getStoredRecord('airframe', id)?.record;
    if ((!airframe || airframe.deleted) && !drafts.has(id)) {
      const createdAt =
        airframe?.createdAt ?? logbook.clock.getNow().toISOString();
      drafts.set(id, {
        type: 'airframe',
        record: {id, name: formatAirframeName(name), createdAt},
      });
    }
  }
  return [...drafts.values()];
}
