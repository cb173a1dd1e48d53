import {joinTextParts} from '@screens/shared/textMappers';
import type {ImportedFlight} from '@bladetime/core';
import {listDurationLabels} from '@screens/shared/durationMappers';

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
