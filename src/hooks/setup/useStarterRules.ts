import {
  buildStarterRules,
  deriveAirframeId,
  deriveStarterRuleId,
  type FlightActivityCategory,
  type RuleDraft,
} from '@bladetime/core';
import {useToday} from '@hooks/useToday';
import {useState} from 'react';

type ValuesById<Value> = Partial<Record<string, Value>>;

export type StarterRuleSelection = ReturnType<typeof useStarterRules>;

/** The starter rules of `airframeNames` with the user's changes applied. It saves nothing. */
export function useStarterRules(
  airframeNames: readonly string[],
  primaryName: string | undefined,
) {
  const today = useToday();
  const [categories, setCategories] = useState<
    ValuesById<FlightActivityCategory>
  >({});
  const [switchStates, setSwitchStates] = useState<ValuesById<boolean>>({});
  const [editedRules, setEditedRules] = useState<ValuesById<RuleDraft>>({});

  const groups = airframeNames.map(airframeName => {
    const airframeId = deriveAirframeId(airframeName);
    const flightActivityCategory = categories[airframeId] ?? 1;
    const starterRules = buildStarterRules({
      airframeId,
      flightActivityCategory,
      isFirstAirframe: airframeName === primaryName,
      today,
    }).map(({key, isEnabled, rule}) => ({
      key,
      isEnabled: switchStates[rule.id] ?? isEnabled,
      rule: editedRules[rule.id] ?? rule,
    }));
    return {airframeId, airframeName, flightActivityCategory, starterRules};
  });

  function setCategory(airframeId: string, category: FlightActivityCategory) {
    if (category === (categories[airframeId] ?? 1)) {
      return;
    }
    setCategories({...categories, [airframeId]: category});
    // The category determines this rule's hours, so it replaces an earlier edit.
    const ruleId = deriveStarterRuleId(airframeId, 'semiannualHours');
    setEditedRules({...editedRules, [ruleId]: undefined});
  }

  function setRuleEnabled(ruleId: string, isEnabled: boolean) {
    setSwitchStates({...switchStates, [ruleId]: isEnabled});
  }

  function updateRule(rule: RuleDraft) {
    setEditedRules({...editedRules, [rule.id]: rule});
    setRuleEnabled(rule.id, true);
  }

  const enabledRules = groups
    .flatMap(group => group.starterRules)
    .filter(starterRule => starterRule.isEnabled)
    .map(starterRule => starterRule.rule);

  const hasEdits = Object.keys({...categories, ...switchStates}).length > 0;

  return {
    groups,
    enabledRules,
    hasEdits,
    setCategory,
    setRuleEnabled,
    updateRule,
  };
}
