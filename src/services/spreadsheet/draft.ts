import type { Due } from './cells/due';
import type { ParsedInterval } from './cells/intervals';
import type { Day } from '../../types/calendar';
import type { BookingMode, ItemKind } from '../../types/item';
import type { WeekendShift } from '../../types/schedule';
import type { TableRow } from '../../types/spreadsheet';

/** What a row says about an item. A field is undefined if its cell is blank or unreadable. */
export interface ItemDraft {
  name: string;
  kind: ItemKind;
  amountCents?: number;
  interval?: ParsedInterval;
  due: Due;
  weekendShift?: WeekendShift;
  startDate?: Day;
  endDate?: Day;
  /** Counted from the next due date. */
  paymentsLeft?: number;
  /** Counted from the first payment. */
  paymentCount?: number;
  bookingMode?: BookingMode;
  categoryName: string;
  personName: string;
  note: string;
}

/** A fault that the user must correct before the row can be added. */
export interface RowProblem {
  type:
    | 'extraCells'
    | 'noName'
    | 'longName'
    | 'longNote'
    | 'noAmount'
    | 'amount'
    | 'varyingAmounts'
    | 'currency'
    | 'kind'
    | 'interval'
    | 'intervalConflict'
    | 'date'
    | 'count';
  /** The cell's text, a column's title, or the ISO code of a `currency` problem. */
  value?: string;
}

/** What a draft holds although no cell, title or heading states it. The preview shows each. */
export type Assumption = 'incomeBySign' | 'incomeByName' | 'monthly' | 'yearly' | 'notSum';

export interface DraftRow {
  source: TableRow;
  draft: ItemDraft;
  problems: RowProblem[];
  /** Why the row is unticked by default. */
  exclusion?: 'aboveHeader' | 'heading' | 'sum' | 'inactive' | 'earlierPayment' | 'duplicate';
  assumptions: Assumption[];
}
