import type {DraftChange, RuleDraft} from '@bladetime/core';
import type {Logbook} from './Logbook';

export function toRuleChange(rule: RuleDraft): DraftChange {
  return {type: 'minimumRule', record: rule};
}

export function saveRule(logbook: Logbook, rule: RuleDraft): Promise<void> {
  return logbook.saveEdit(() => ({drafts: [toRuleChange(rule)]}));
}

export function deleteRule(logbook: Logbook, rule: RuleDraft): Promise<void> {
  return saveRule(logbook, {...rule, deleted: true});
}
