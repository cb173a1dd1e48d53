import type {CalendarDate} from '../../calendar';
import type {TimeCategory} from '../../records';

export type LimitedTextField = 'airframe' | 'tail' | 'dutyPosition' | 'tag';

/** Why a row cannot be imported. Screens translate it. */
export type RowErrorReason =
  | {
      code:
        | 'unmatchedQuote'
        | 'extraCells'
        | 'differentHeader'
        | 'dateMissing'
        | 'personMissing'
        | 'airframeMissing'
        | 'conditionMissing'
        | 'durationMissing';
    }
  | {
      code:
        | 'dateInvalid'
        | 'dateOrderMismatch'
        | 'conditionInvalid'
        | 'conditionWithoutHours'
        | 'simulatorUnassigned';
      text: string;
    }
  | {code: 'hoursInvalid'; text: string; header: string}
  | {code: 'dateInFuture' | 'dateTooOld'; date: CalendarDate}
  | {
      code: 'durationOutOfRange';
      category: TimeCategory | 'total';
      tenths: number;
    }
  | {
      code: 'totalMismatch' | 'instrumentExceedsTotal' | 'combatExceedsTotal';
      tenths: number;
      totalTenths: number;
    }
  | {
      code: 'textTooLong';
      field: LimitedTextField;
      length: number;
      maxLength: number;
    }
  | {code: 'tooManyTags'; tagCount: number};

export class RowError extends Error {
  override readonly name = 'RowError';
  readonly reason: RowErrorReason;

  constructor(reason: RowErrorReason) {
    super(`Row rejected with code ${reason.code}`);
    this.reason = reason;
  }
}
