import { isAmountLike } from './cells/amounts';
import { cleanCell } from './cells/text';
import { detectColumnRoles } from './columnRoles';
import { listTitleRoles } from './columnTitles';
import {
  HEADER_SEARCH_ROWS,
  MAX_FILLED_ROWS,
  MAX_SPREADSHEET_COLUMNS,
  MAX_SPREADSHEET_ROWS,
} from './limits';
import { SpreadsheetError } from './SpreadsheetError';
import type { Table, TableRow, Worksheet } from '../../types/spreadsheet';

function listFilledRows(sheet: Worksheet): TableRow[] {
  const rows: TableRow[] = [];
  sheet.rows.forEach((rawCells, index) => {
    if (rawCells.slice(MAX_SPREADSHEET_COLUMNS).some(Boolean)) {
      throw new SpreadsheetError('tooManyColumns');
    }
    const cells = rawCells.slice(0, MAX_SPREADSHEET_COLUMNS).map(cleanCell);
    if (cells.some(Boolean)) rows.push({ number: index + 1, cells });
    if (rows.length > MAX_FILLED_ROWS) {
      throw new SpreadsheetError('tooManyRows');
    }
  });
  return rows;
}

/** The row with the most known titles, among those that hold no amount and stand above one. */
function findHeader(allRows: readonly TableRow[]): TableRow | undefined {
  const rows = allRows.slice(0, HEADER_SEARCH_ROWS);
  const amountFlags = rows.map(({ cells }) => cells.map(isAmountLike));
  const firstDataIndex = amountFlags.findIndex((flags) => flags.includes(true));

  function countKnownTitles({ cells }: TableRow, rowIndex: number): number {
    if (amountFlags[rowIndex]?.includes(true)) return 0;
    const titleRoles = cells.map(listTitleRoles);
    const isAboveAmounts = cells.some(
      (cell, column) =>
        // Below other data, only a title such as "Amount" tells a header from an incomplete row.
        (rowIndex < firstDataIndex ? cell !== '' : titleRoles[column]?.includes('amount')) &&
        amountFlags.slice(rowIndex + 1).some((flags) => flags[column]),
    );
    return isAboveAmounts ? titleRoles.filter((roles) => roles.length > 0).length : 0;
  }

  const scores = rows.map(countKnownTitles);
  const bestScore = Math.max(0, ...scores);
  return bestScore > 0 ? rows[scores.indexOf(bestScore)] : undefined;
}

/**
 * The distance between lists that stand side by side, as in "Income, Amount, , Bills, Amount".
 * Returns `undefined` for a single list.
 */
function findBlockWidth(
  { cells: titles }: TableRow,
  body: readonly TableRow[],
): number | undefined {
  const amountIndex = titles.findIndex(
    (title, index) => listTitleRoles(title)[0] === 'amount' && titles.includes(title, index + 2),
  );
  if (amountIndex < 1) return undefined;
  const width = titles.indexOf(titles[amountIndex] ?? '', amountIndex + 2) - amountIndex;
  const nameIndex = detectColumnRoles(titles.slice(0, amountIndex + 1), body).indexOf('name');
  const hasSecondNames = listTitleRoles(titles[nameIndex + width] ?? '').includes('name');
  return hasSecondNames ? width : undefined;
}

/** Moves each further block of columns, with its titles, below the first. */
function stackBlocks(header: TableRow, body: readonly TableRow[], width: number): TableRow[] {
  const stacked: TableRow[] = [];
  for (let start = header.cells.findIndex(Boolean); start < header.cells.length; start += width) {
    for (const { number, cells } of [header, ...body]) {
      stacked.push({ number, cells: cells.slice(start, start + width) });
    }
  }
  return stacked.filter(({ cells }) => cells.some(Boolean));
}

/** Returns `undefined` if `sheet` has no column of names beside a column of amounts. */
export function findTable(sheet: Worksheet): Table | undefined {
  const rows = listFilledRows(sheet);
  let header = findHeader(rows);
  const headerNumber = header?.number ?? 0;
  const preamble = rows.filter(({ number }) => number < headerNumber);
  let body = rows.filter(({ number }) => number > headerNumber);

  const blockWidth = header && findBlockWidth(header, body);
  if (header && blockWidth) [header, ...body] = stackBlocks(header, body, blockWidth);
  if (body.length > MAX_SPREADSHEET_ROWS) throw new SpreadsheetError('tooManyRows');

  const roles = detectColumnRoles(header?.cells ?? [], body);
  if (!roles.includes('name') || !roles.includes('amount')) return undefined;
  return { sheetName: sheet.name, header, rows: [...preamble, ...body], roles };
}
