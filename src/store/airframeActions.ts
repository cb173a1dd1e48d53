import {
  deriveAirframeId,
  formatAirframeName,
  type Airframe,
  type DraftChange,
  type RuleDraft,
} from '@bladetime/core';
import {
  buildAirframeTombstone,
  buildMissingAirframeDrafts,
} from './airframeDrafts';
import {buildAirframeMoveDrafts} from './airframeMoveDrafts';
import type {Logbook} from './Logbook';
import {toRuleChange} from './ruleActions';

export interface AirframeSetup {
  airframeNames: readonly string[];
  starterRules: readonly RuleDraft[];
}

/** A starter rule never replaces a live rule, which the user may have edited. */
export function buildAirframeSetupDrafts(
  logbook: Logbook,
  {airframeNames, starterRules}: AirframeSetup,
): DraftChange[] {
  const liveRuleIds = new Set(logbook.getState().rules.map(rule => rule.id));
  return [
    ...buildMissingAirframeDrafts(logbook, airframeNames),
    ...starterRules.filter(rule => !liveRuleIds.has(rule.id)).map(toRuleChange),
  ];
}

export function addAirframes(
  logbook: Logbook,
  airframeSetup: AirframeSetup,
): Promise<void> {
  return logbook.saveEdit(() => ({
    drafts: buildAirframeSetupDrafts(logbook, airframeSetup),
  }));
}

/** The id derives from the name, so a new id moves every record to it, merging if it exists. */
export function renameAirframe(
  logbook: Logbook,
  airframe: Airframe,
  name: string,
): Promise<void> {
  const targetId = deriveAirframeId(name);
  return logbook.saveEdit(state => {
    if (targetId === airframe.id) {
      const record = {...airframe, name: formatAirframeName(name)};
      return {drafts: [{type: 'airframe', record}]};
    }
    return {
      drafts: [
        buildAirframeTombstone(airframe),
        ...buildMissingAirframeDrafts(logbook, [name]),
        ...buildAirframeMoveDrafts(state, {sourceId: airframe.id, targetId}),
      ],
    };
  });
}

/** Deletes `airframe` and its rules. Its flights and opening total stay. */
export function deleteAirframe(
  logbook: Logbook,
  airframe: Airframe,
): Promise<void> {
  return logbook.saveEdit(({rules}) => ({
    drafts: [
      buildAirframeTombstone(airframe),
      ...rules
        .filter(rule => rule.airframeId === airframe.id)
        .map(rule => toRuleChange({...rule, deleted: true})),
    ],
  }));
}
