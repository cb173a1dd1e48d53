import {
  DUTY_POSITIONS,
  getDutyPositionKey,
  normalizeTags,
  type RuleDraft,
} from '@bladetime/core';
import {useLogbook} from '@hooks/useLogbook';
import {useMemo} from 'react';
import {useAirframeOptions} from './useAirframeOptions';

const RECENT_FLIGHT_COUNT = 200;
const MAX_TAG_SUGGESTION_COUNT = 5;
const MAX_DUTY_SUGGESTION_COUNT = 20;

/** Returns the filter values to offer: those that `rule` has, and those that the logbook uses. */
export function useRuleSuggestions(rule: RuleDraft) {
  const flights = useLogbook(state => state.flights);
  const airframes = useAirframeOptions([
    rule.airframeId,
    ...rule.similarAirframeIds,
  ]);
  const recentValues = useMemo(() => {
    const recentFlights = flights.slice(0, RECENT_FLIGHT_COUNT);
    const tags = normalizeTags([
      rule.tag ?? '',
      ...recentFlights.flatMap(flight => flight.tags),
    ]);
    const dutyPositions = new Set(
      [
        ...DUTY_POSITIONS,
        ...recentFlights.map(flight => getDutyPositionKey(flight.dutyPosition)),
      ].filter(Boolean),
    );
    const suggestedDutyPositions = [...dutyPositions].slice(
      0,
      MAX_DUTY_SUGGESTION_COUNT,
    );
    return {
      tags: tags.slice(0, MAX_TAG_SUGGESTION_COUNT),
      dutyPositions: [
        ...new Set([...suggestedDutyPositions, ...rule.dutyPositions]),
      ],
    };
  }, [flights, rule]);
  return {...recentValues, airframes};
}
