import type {AirframeNames, CalendarDate, Profile} from '@bladetime/core';

export interface ReportFileOptions {
  profile: Profile;
  airframeNames: AirframeNames;
  today: CalendarDate;
  includesRemarks: boolean;
}

export interface TableContext extends ReportFileOptions {
  /** A CSV omits the thousands separator, so that spreadsheets read a number. */
  formatTenths(tenths: number): string;
}
