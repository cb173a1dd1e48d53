import type {CalendarDate} from '../calendar';
import type {Flight} from '../records';

export interface CurrencyContext {
  today: CalendarDate;
  /** 1 to 12. */
  periodStartMonth: number;
}

/** The fields that currency reads, so that an unsaved flight can be evaluated. */
export type CurrencyFlight = Pick<
  Flight,
  | 'id'
  | 'date'
  | 'airframeId'
  | 'dutyPosition'
  | 'durationTenths'
  | 'simulatorCondition'
  | 'tags'
> & {deleted?: boolean};
