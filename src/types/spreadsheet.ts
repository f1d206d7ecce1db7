export const COLUMN_ROLES = [
  'name',
  'amount',
  'kind',
  'interval',
  'intervalCount',
  'due',
  'months',
  'start',
  'end',
  'paymentsLeft',
  'paymentCount',
  'category',
  'person',
  'status',
  'note',
  'currency',
  'weekendShift',
  'bookingMode',
  'ignored',
] as const;
export type ColumnRole = (typeof COLUMN_ROLES)[number];

/** One worksheet, or all of a text file. Empty rows are kept, so an index gives a row's number. */
export interface Worksheet {
  name?: string;
  rows: string[][];
}

export interface TableRow {
  /** One-based, as a spreadsheet program shows it. */
  number: number;
  cells: string[];
}

/** The list that was found in a worksheet. */
export interface Table {
  sheetName?: string;
  /** The non-empty rows above `header`, such as a title. */
  preamble: TableRow[];
  header?: TableRow;
  /** The non-empty rows below `header`. */
  rows: TableRow[];
  /** The detected role of each column. */
  roles: ColumnRole[];
}
