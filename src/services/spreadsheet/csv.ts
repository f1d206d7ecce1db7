// Load this module with `import()` only, so that launch evaluates none of its libraries.

import { TextDecoder } from '@exodus/bytes/encoding-lite.js';
import { ensureString } from 'ensure-string';
import { parse, unparse } from 'papaparse';

import { MAX_FILLED_ROWS, MAX_PARSED_ROWS } from './limits';
import { SpreadsheetError } from './SpreadsheetError';
import { type Bytes, toBytes } from '../cryptography';

const BYTE_ORDER_MARK = '\uFEFF';

// ensure-string uses the global `TextDecoder`, which on Hermes supports only UTF-8.
Object.assign(globalThis, { TextDecoder });

export const decodeText = (bytes: Bytes) => ensureString(bytes);

export const parseFirstRows = (text: string, delimiter: string, rowCount: number) =>
  parse<string[]>(text, { delimiter, newline: '\n', preview: rowCount }).data;

export function parseCsv(text: string, delimiter: string): string[][] {
  const rows: string[][] = [];
  let filledRowCount = 0;
  parse<string[]>(text, {
    delimiter,
    newline: '\n',
    step({ data: cells, errors, meta }, parser) {
      rows.push(cells);
      // An unclosed quote would absorb all later rows into one cell.
      if (errors.length > 0 && cells.some((cell) => cell.trim().includes('\n'))) {
        throw new SpreadsheetError('unclosedQuote', rows.length);
      }
      if (cells.some((cell) => cell.trim() !== '')) filledRowCount += 1;
      if (filledRowCount > MAX_FILLED_ROWS) {
        throw new SpreadsheetError('tooManyRows');
      }
      if (rows.length === MAX_PARSED_ROWS) {
        if (/\w/.test(text.slice(meta.cursor))) throw new SpreadsheetError('tooManyRows');
        parser.abort();
      }
    },
  });
  return rows;
}

/** Excel reads a CSV file as UTF-8 only if it starts with a byte order mark. */
export function encodeCsv(rows: string[][], delimiter: string): Bytes {
  return toBytes(`${BYTE_ORDER_MARK}${unparse(rows, { delimiter })}\r\n`);
}
