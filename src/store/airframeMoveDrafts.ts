import {
  computeCareerDuration,
  deriveStarterRuleId,
  findStarterKey,
  type DraftChange,
  type RuleDraft,
} from '@bladetime/core';
import {toFlightChange} from './flightActions';
import type {LiveRecords} from './logbookState';
import {toRuleChange} from './ruleActions';

interface AirframeMove {
  sourceId: string;
  targetId: string;
}

/** Returns the drafts that move every record of one airframe to another. */
export function buildAirframeMoveDrafts(
  records: LiveRecords,
  move: AirframeMove,
): DraftChange[] {
  return [
    ...moveFlights(records, move),
    ...moveRules(records, move).map(toRuleChange),
    ...moveOpeningTotal(records, move),
  ];
}

function moveFlights(
  {flights}: LiveRecords,
  {sourceId, targetId}: AirframeMove,
): DraftChange[] {
  return flights
    .filter(flight => flight.airframeId === sourceId)
    .map(flight => toFlightChange({...flight, airframeId: targetId}));
}

function replaceAirframeIds(
  rule: RuleDraft,
  {sourceId, targetId}: AirframeMove,
): RuleDraft {
  const replaceId = (id: string) => (id === sourceId ? targetId : id);
  const airframeId = replaceId(rule.airframeId);
  const similarIds = new Set(rule.similarAirframeIds.map(replaceId));
  similarIds.delete(airframeId);
  return {...rule, airframeId, similarAirframeIds: [...similarIds]};
}

function moveRules({rules}: LiveRecords, move: AirframeMove): RuleDraft[] {
  const liveRuleIds = new Set(rules.map(rule => rule.id));
  return rules.flatMap(rule => {
    const movedRule = replaceAirframeIds(rule, move);
    if (rule.airframeId !== move.sourceId) {
      return rule.similarAirframeIds.includes(move.sourceId) ? [movedRule] : [];
    }
    const starterKey = findStarterKey(rule);
    if (!starterKey) {
      return [movedRule];
    }
    // A starter rule's id derives from its airframe, so it continues as another record.
    const id = deriveStarterRuleId(move.targetId, starterKey);
    const tombstone = {...rule, deleted: true};
    return liveRuleIds.has(id)
      ? [tombstone]
      : [tombstone, {...movedRule, id, editIds: undefined}];
  });
}

/**
 * An opening total replaces the flights through its `asOfDate`. The merged total takes the later
 * date and adds the flights that this date newly covers, so career hours do not change.
 */
function moveOpeningTotal(
  {flights, openingTotals}: LiveRecords,
  {sourceId, targetId}: AirframeMove,
): DraftChange[] {
  const isMerged = ({airframeId}: {airframeId: string}) =>
    airframeId === sourceId || airframeId === targetId;
  const totals = openingTotals.filter(isMerged);
  const asOfDate = totals
    .map(total => total.asOfDate)
    .sort()
    .at(-1);
  if (asOfDate === undefined) {
    return [];
  }
  const durationTenths = computeCareerDuration(
    flights.filter(flight => isMerged(flight) && flight.date <= asOfDate),
    totals,
  );
  const tombstones = totals
    .filter(total => total.id !== targetId)
    .map(total => ({...total, deleted: true}));
  return [
    ...tombstones,
    {id: targetId, airframeId: targetId, asOfDate, durationTenths},
  ].map(record => ({type: 'openingTotal', record}));
}
