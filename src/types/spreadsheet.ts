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

/** The rows from one header to the next. */
export interface TableSection {
  header?: TableRow;
  rows: TableRow[];
  /** Set if the section's columns differ from the table's. */
  roles?: ColumnRole[];
}

/** The list that was found in a worksheet. */
export interface Table {
  sheetName?: string;
  /** The non-empty rows above the first section, such as a title. */
  preamble: TableRow[];
  sections: TableSection[];
  /** The header with the most known titles. */
  header?: TableRow;
  /** The rows of all sections that have the columns of `header`. */
  rows: TableRow[];
  /** The detected role of each column. */
  roles: ColumnRole[];
}
