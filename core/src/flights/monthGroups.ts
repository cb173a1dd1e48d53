import {getMonthKey, type CalendarDate} from '../calendar';
import {groupByKey} from '../collections';
import type {Flight} from '../records';

export interface FlightMonth {
  startDate: CalendarDate;
  flights: Flight[];
}

/** Preserves the order of `flights` within and between months. */
export function groupFlightsByMonth(flights: readonly Flight[]): FlightMonth[] {
  const groups = groupByKey(flights, flight => getMonthKey(flight.date));
  return [...groups].map(([monthKey, monthFlights]) => ({
    startDate: `${monthKey}-01`,
    flights: monthFlights,
  }));
}
