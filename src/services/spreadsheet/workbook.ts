// Load this module with `import()` only, so that launch evaluates none of its libraries.

import { strFromU8, unzipSync, zipSync } from 'fflate';
import readXlsxFile from 'read-excel-file/universal';

import { MAX_FILLED_ROWS, MAX_UNPACKED_BYTES } from './limits';
import { SpreadsheetError } from './SpreadsheetError';
import type { Worksheet } from '../../types/spreadsheet';
import type { Bytes } from '../cryptography';

const NON_EMPTY_VALUE = /[^>]<\/[vt]>/;

const countFilledRows = (xml: string) =>
  xml.split('</row>').filter((row) => NON_EMPTY_VALUE.test(row)).length;

/**
 * Repacks the workbook's XML without compression, and enforces the size limits.
 * read-excel-file inflates an entry of 512 KB or more in a `Worker`, which Hermes does not have.
 */
function decompressArchive(bytes: Bytes): ArrayBuffer {
  let unpackedSize = 0;
  const entries = unzipSync(bytes, {
    filter({ name, originalSize }) {
      if (!/\.(xml|rels)$/.test(name)) return false;
      unpackedSize += originalSize;
      if (unpackedSize > MAX_UNPACKED_BYTES) throw new SpreadsheetError('tooLargeUnpacked');
      return true;
    },
  });
  // read-excel-file has no row limit, and takes seconds for a worksheet that is far above ours.
  for (const entry of Object.values(entries)) {
    if (countFilledRows(strFromU8(entry)) > MAX_FILLED_ROWS) {
      throw new SpreadsheetError('tooManyRows');
    }
  }
  return zipSync(entries, { level: 0 }).buffer;
}

function formatCell(value: unknown): string {
  // read-excel-file returns a date cell as midnight in UTC.
  if (value instanceof Date) return value.toISOString().slice(0, 10);
  // Four decimals cannot be mistaken for a group of thousands.
  if (typeof value === 'number' && !Number.isInteger(value))
    return value.toFixed(4).replace(/00$/, '');
  return String(value ?? '');
}

export async function readWorkbook(bytes: Bytes): Promise<Worksheet[]> {
  try {
    const sheets = await readXlsxFile(decompressArchive(bytes));
    return sheets.map(({ sheet, data }) => ({
      name: sheet,
      rows: data.map((cells) => cells.map(formatCell)),
    }));
  } catch (error) {
    throw error instanceof SpreadsheetError ? error : new SpreadsheetError('unreadableWorkbook');
  }
}
