import type {Draft, Flight} from '@bladetime/core';
import type {Logbook} from './Logbook';

export function saveFlight(
  logbook: Logbook,
  flight: Draft<Flight>,
): Promise<void> {
  return logbook.saveEdit(() => ({drafts: [{type: 'flight', record: flight}]}));
}

export function deleteFlight(
  logbook: Logbook,
  flight: Draft<Flight>,
): Promise<void> {
  return saveFlight(logbook, {...flight, deleted: true});
}
