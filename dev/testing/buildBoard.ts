import type {Board, BoardSnapshot, CalendarDate} from '@bladetime/core';
import {buildSampleSnapshot} from '../sample/buildSampleMembers';
import {buildNvgFlight, buildProfile, buildRule} from './builders';
import type {LogbookSeed} from './createTestLogbook';

/** Returns a logbook with the default NVG rule and one flight that meets it. */
export function buildNvgLogbook(date: CalendarDate, airframeId = 'UH60M') {
  return {
    rules: [buildRule({airframeId})],
    flights: [buildNvgFlight(date, 10, {airframeId})],
  };
}

export function buildBoardSnapshot(
  initials: string,
  logbook: LogbookSeed,
  uploadDate = '2027-01-08',
): BoardSnapshot {
  const snapshot = buildSampleSnapshot(
    {...logbook, profile: buildProfile({initials})},
    uploadDate,
  );
  return {...snapshot, userId: initials, receivedAt: snapshot.computedAt};
}

/** Returns a board with one more member, who does not share. */
export function buildBoard(...snapshots: BoardSnapshot[]): Board {
  return {memberCount: snapshots.length + 1, snapshots};
}
