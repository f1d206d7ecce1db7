// Load this module with `import()` only, so that launch evaluates none of its libraries.

import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import { analyse } from 'chardet';
import { parse, unparse } from 'papaparse';

import { MAX_FILLED_ROWS } from './limits';
import { SpreadsheetError } from './SpreadsheetError';
import { type Bytes, toBytes } from '../cryptography';

const SAMPLE_LENGTH = 8192;
/** chardet's score for valid UTF-8 with few accents. Latin-1 can outscore it on English words. */
const VALID_UTF8_CONFIDENCE = 80;
const PROSE_OR_DECIMAL_COMMA = /,(?= |\d\d(?![\d.,/-]))/g;
/** The first wins a tie, as in a row of "Rent", a tab and "1,200". */
const DELIMITERS = ['\t', ';', '|', ','];
const BYTE_ORDER_MARK = '\uFEFF';

export function decodeText(bytes: Bytes): string {
  // chardet needs seconds for a large file, and only non-ASCII bytes tell encodings apart.
  const firstNonAscii = bytes.findIndex((byte) => byte > 0x7f);
  const sampleStart = firstNonAscii < SAMPLE_LENGTH / 2 ? 0 : firstNonAscii - (firstNonAscii % 2);
  const matches = analyse(bytes.subarray(sampleStart, sampleStart + SAMPLE_LENGTH));
  const utf8 = matches.find(
    ({ name, confidence }) => name === 'UTF-8' && confidence >= VALID_UTF8_CONFIDENCE,
  );
  return legacyHookDecode(bytes, (utf8 ?? matches[0])?.name);
}

/** The lines from which papaparse guesses the delimiter. A title among them would mislead it. */
function sampleTableLines(text: string): string {
  const lines = text.slice(0, SAMPLE_LENGTH).replace(PROSE_OR_DECIMAL_COMMA, '').split('\n');
  return lines.filter((line) => /[\t;,|]|^[^"]*"$/.test(line)).join('\n');
}

export function parseCsv(source: string): string[][] {
  const text = source.replace(/\r\n?/g, '\n');
  const rows: string[][] = [];
  let filledRowCount = 0;
  parse<string[]>(text, {
    delimiter: parse(sampleTableLines(text), { preview: 1, delimitersToGuess: DELIMITERS }).meta
      .delimiter,
    step({ data: cells, errors }) {
      rows.push(cells);
      // An unclosed quote would absorb all later rows into one cell.
      if (errors.length > 0 && cells.some((cell) => cell.trim().includes('\n'))) {
        throw new SpreadsheetError('unclosedQuote', rows.length);
      }
      if (cells.some((cell) => cell.trim() !== '')) filledRowCount += 1;
      if (filledRowCount > MAX_FILLED_ROWS) {
        throw new SpreadsheetError('tooManyRows');
      }
    },
  });
  return rows;
}

/** Excel reads a CSV file as UTF-8 only if it starts with a byte order mark. */
export function encodeCsv(rows: string[][], delimiter: string): Bytes {
  return toBytes(`${BYTE_ORDER_MARK}${unparse(rows, { delimiter })}\r\n`);
}
