import type {ImportedFlight} from '@bladetime/core';
import {listDurationLabels} from '@screens/shared/durationMappers';
import {joinTextParts} from '@screens/shared/textMappers';

export function describeFlight({
  mission,
  dutyPosition,
  durationTenths,
  tags,
}: ImportedFlight): string {
  return joinTextParts([
    mission,
    dutyPosition,
    ...listDurationLabels(durationTenths),
    ...tags,
  ]);
}
