import { countTitlesAndItems, findTable } from './findTable';
import { MAX_SPREADSHEET_BYTES } from './limits';
import { splitNoteLines } from './noteLines';
import { SpreadsheetError } from './SpreadsheetError';
import type { NonEmpty } from '../../budget/collections';
import type { DecimalSign } from '../../i18n/region';
import type { Table, Worksheet } from '../../types/spreadsheet';
import type { Bytes } from '../cryptography';
import type { ReadableFile } from '../files';

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
/** The container of .xls files and of workbooks with a password. */
const COMPOUND_FILE_SIGNATURE = [0xd0, 0xcf, 0x11, 0xe0];
const JSON_START = /^\s*(\{|\[\s*[[{"\d\]])/;
const NOT_PLAIN_TEXT = /^\s*(%PDF|<[?!a-z])|[\u0001-\u0008]/i;
/** In order of preference. */
const DELIMITERS = ['\t', ';', '|', ','];
const SCORED_ROW_COUNT = 1000;

const hasSignature = (bytes: Bytes, signature: number[]) =>
  signature.every((byte, index) => bytes[index] === byte);

/** Returns the tables with the most recognised columns first. */
function findTables(sheets: Worksheet[]): NonEmpty<Table> {
  const countRoles = ({ roles }: Table) => new Set([...roles, 'ignored']).size;
  const [best, ...others] = sheets
    .flatMap((sheet) => findTable(sheet) ?? [])
    .sort((first, second) => countRoles(second) - countRoles(first));
  if (!best) throw new SpreadsheetError('noTable');
  return [best, ...others];
}

/**
 * Uses the delimiter with which `text` reads as a list. A later one needs over twice the score,
 * because a comma also splits the amounts of a list that has another delimiter.
 */
async function readDelimitedText(text: string): Promise<Worksheet> {
  const { parseCsv, parseFirstRows } = await import('./csv');
  const readings = DELIMITERS.map((delimiter) => ({
    delimiter,
    score: countTitlesAndItems({ rows: parseFirstRows(text, delimiter, SCORED_ROW_COUNT) }),
  }));
  const best = readings.reduce((first, later) => (later.score > 2 * first.score ? later : first));
  return { rows: parseCsv(text, best.delimiter) };
}

async function readTextTables(text: string): Promise<NonEmpty<Table>> {
  const start = text.slice(0, 1000);
  if (text.trim() === '') throw new SpreadsheetError('empty');
  if (JSON_START.test(start)) throw new SpreadsheetError('json');
  if (NOT_PLAIN_TEXT.test(start)) throw new SpreadsheetError('unsupported');
  if (start.includes('\0')) throw new SpreadsheetError('unknownEncoding');
  return findTables([await readDelimitedText(text.replace(/\r\n?/g, '\n'))]);
}

/** Reads a CSV, TSV or .xlsx file, by its content. Rejects with a `SpreadsheetError`. */
export async function readFileTables(file: ReadableFile): Promise<NonEmpty<Table>> {
  if (file.size > MAX_SPREADSHEET_BYTES) throw new SpreadsheetError('tooLarge');
  const bytes = await file.read();
  if (hasSignature(bytes, COMPOUND_FILE_SIGNATURE)) throw new SpreadsheetError('legacyWorkbook');
  if (hasSignature(bytes, ZIP_SIGNATURE)) {
    const { readWorkbook } = await import('./workbook');
    return findTables(await readWorkbook(bytes));
  }
  const { decodeText } = await import('./csv');
  return readTextTables(decodeText(bytes));
}

/** Reads copied cells or the lines of a note. Rejects with a `SpreadsheetError`. */
export async function readPastedTables(
  text: string,
  decimalSign: DecimalSign,
): Promise<NonEmpty<Table>> {
  if (text.length > MAX_SPREADSHEET_BYTES) throw new SpreadsheetError('tooLarge');
  const rows = splitNoteLines(text, decimalSign);
  return rows ? findTables([{ rows }]) : readTextTables(text);
}
