import {normalizeTags, type RuleDraft} from '@bladetime/core';
import {useFlightSuggestions} from '@hooks/flights/useFlightSuggestions';
import {useAirframeOptions} from '@hooks/useAirframeOptions';

/** Returns the filter values to offer: those that `rule` has, and those offered for a flight. */
export function useRuleSuggestions(rule: RuleDraft) {
  const {tags, dutyPositions} = useFlightSuggestions(rule.airframeId);
  const airframes = useAirframeOptions([
    rule.airframeId,
    ...rule.similarAirframeIds,
  ]);
  return {
    tags: normalizeTags([rule.tag ?? '', ...tags]),
    dutyPositions: [...new Set([...dutyPositions, ...rule.dutyPositions])],
    airframes,
  };
}
