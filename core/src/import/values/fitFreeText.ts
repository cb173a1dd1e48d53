import {MAX_MISSION_LENGTH, MAX_REMARKS_LENGTH} from '../../records';

const TRAILING_HIGH_SURROGATE = /[\ud800-\udbff]$/;

/** Returns at most `maxLength` UTF-16 code units, the ellipsis included. */
export function truncateText(text: string, maxLength: number): string {
  return text.length > maxLength
    ? `${text.slice(0, maxLength - 1).replace(TRAILING_HIGH_SURROGATE, '')}…`
    : text;
}

/** Fits a row's text to a flight's limits, so that its hours are not refused. A long mission is copied to the remarks. */
export function fitFreeText(
  mission: string,
  remarks: string,
): {mission: string; remarks: string; hasTruncatedRemarks: boolean} {
  const fullRemarks =
    mission.length > MAX_MISSION_LENGTH
      ? `${mission}\n${remarks}`.trim()
      : remarks;
  return {
    mission: truncateText(mission, MAX_MISSION_LENGTH),
    remarks: truncateText(fullRemarks, MAX_REMARKS_LENGTH),
    hasTruncatedRemarks: fullRemarks.length > MAX_REMARKS_LENGTH,
  };
}
