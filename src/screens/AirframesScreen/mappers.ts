import type {AirframeSummary} from '@hooks/settings/useAirframeSummaries';
import {t} from '@i18n/i18n';
import {joinTextParts} from '@screens/shared/textMappers';

/** Returns "212 flights · 5 minimums". */
export function formatRecordCounts({
  flightCount,
  ruleCount,
}: AirframeSummary): string {
  return joinTextParts([
    t('settings.airframes.flightCount', {count: flightCount}),
    t('settings.airframes.ruleCount', {count: ruleCount}),
  ]);
}
