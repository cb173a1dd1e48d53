import {joinTextParts} from '@screens/shared/textMappers';
import {
  getTotalTenths,
  type DurationTenths,
  type ImportedFlight,
} from '@bladetime/core';
import {listDurationLabels} from '@screens/shared/durationMappers';

/** Returns the total, or the simulator time of a simulator session. */
export function getHeadlineTenths(duration: DurationTenths): number {
  return getTotalTenths(duration) || duration.simulator;
}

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
