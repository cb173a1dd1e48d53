import {PROFILE_ID, type Draft, type Profile} from '@bladetime/core';
import {buildAirframeSetupDrafts, type AirframeSetup} from './airframeActions';
import type {Logbook} from './Logbook';

type ProfileValues = Pick<
  Profile,
  'initials' | 'rank' | 'role' | 'periodStartMonth'
>;

/** One write, because the navigator leaves setup as soon as a profile exists. */
export function completeSetup(
  logbook: Logbook,
  values: ProfileValues,
  airframeSetup: AirframeSetup,
): Promise<void> {
  const createdAt = logbook.clock.getNow().toISOString();
  return logbook.saveEdit(() => ({
    drafts: [
      {type: 'profile', record: {...values, id: PROFILE_ID, createdAt}},
      ...buildAirframeSetupDrafts(logbook, airframeSetup),
    ],
  }));
}

export function saveProfile(
  logbook: Logbook,
  profile: Draft<Profile>,
): Promise<void> {
  return logbook.saveEdit(() => ({
    drafts: [{type: 'profile', record: profile}],
  }));
}
