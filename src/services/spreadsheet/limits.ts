export const MAX_SPREADSHEET_ROWS = 2000;
export const MAX_SPREADSHEET_COLUMNS = 100;
export const MAX_SPREADSHEET_BYTES = 5_000_000;
export const MAX_UNPACKED_BYTES = 10_000_000;

/** The number of non-empty rows that are searched for the header. */
export const HEADER_SEARCH_ROWS = 30;
/** The limit on non-empty rows while the header and the titles above it are not yet known. */
export const MAX_FILLED_ROWS = MAX_SPREADSHEET_ROWS + HEADER_SEARCH_ROWS;
/** Includes empty rows, of which Excel can append a million to a CSV file. */
export const MAX_PARSED_ROWS = 50_000;
