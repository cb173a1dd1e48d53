import {
  createDuration,
  type CalendarDate,
  type Draft,
  type Flight,
  type RuleCategory,
  type TimeCategory,
} from '@bladetime/core';
import type {StackParams} from '@navigation/types';
import type {LiveRecords} from '@store/logbookState';
import {v4 as generateUuid} from 'uuid';

/** One flight in the editor. Its id is fixed when it opens, so saving it twice stores one flight. */
export interface FlightEntry {
  /** `followUp` is the new flight that "Save and add another" opens. */
  kind: 'new' | 'followUp' | 'edit';
  openedFlight: Draft<Flight>;
  /** The category whose quick values start expanded. */
  initialCategory?: TimeCategory;
}

function createBlankFlight(
  date: CalendarDate,
  airframeId: string,
): Draft<Flight> {
  return {
    id: generateUuid(),
    date,
    airframeId,
    tail: null,
    mission: '',
    dutyPosition: '',
    durationTenths: createDuration(),
    simulatorCondition: null,
    tags: [],
    remarks: '',
    source: 'manual',
    importHash: null,
    importJobId: null,
  };
}

function toTimeCategory(category: RuleCategory): TimeCategory {
  switch (category) {
    case 'total':
      return 'day';
    case 'instrument':
      return 'hood';
    default:
      return category;
  }
}

/** Returns null when `params.flightId` is not a live flight. */
export function createFlightEntry(
  {airframes, flights}: Pick<LiveRecords, 'airframes' | 'flights'>,
  today: CalendarDate,
  params: StackParams['FlightEditor'] = {},
): FlightEntry | null {
  if (params.flightId !== undefined) {
    const openedFlight = flights.find(({id}) => id === params.flightId);
    return openedFlight ? {kind: 'edit', openedFlight} : null;
  }

  const lastFlight = flights[0];
  const defaultAirframe =
    airframes.find(({id}) => id === lastFlight?.airframeId) ?? airframes[0];
  return {
    kind: 'new',
    openedFlight: {
      ...createBlankFlight(
        today,
        params.airframeId ?? defaultAirframe?.id ?? '',
      ),
      mission: lastFlight?.mission ?? '',
      dutyPosition: lastFlight?.dutyPosition ?? '',
      tags: params.tag ? [params.tag] : [],
    },
    initialCategory: params.category && toTimeCategory(params.category),
  };
}

export function createFollowUpEntry({
  date,
  airframeId,
  tail,
  mission,
}: Draft<Flight>): FlightEntry {
  return {
    kind: 'followUp',
    openedFlight: {...createBlankFlight(date, airframeId), tail, mission},
  };
}
