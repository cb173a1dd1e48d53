import type {Draft, DraftChange, Flight} from '@bladetime/core';
import type {Logbook} from './Logbook';

export function toFlightChange(flight: Draft<Flight>): DraftChange {
  return {type: 'flight', record: flight};
}

export function buildFlightTombstone(flight: Draft<Flight>): DraftChange {
  return toFlightChange({...flight, deleted: true});
}

export function saveFlight(
  logbook: Logbook,
  flight: Draft<Flight>,
): Promise<void> {
  return logbook.saveEdit(() => ({drafts: [toFlightChange(flight)]}));
}

export function deleteFlight(
  logbook: Logbook,
  flight: Draft<Flight>,
): Promise<void> {
  return logbook.saveEdit(() => ({drafts: [buildFlightTombstone(flight)]}));
}
