import { isAmountLike } from './cells/amounts';
import { cleanCell } from './cells/text';
import { parseKind } from './cells/words';
import { detectColumnRoles } from './columnRoles';
import { isNameTitle, isYearTitle, listTitleRoles } from './columnTitles';
import {
  HEADER_SEARCH_ROWS,
  MAX_FILLED_ROWS,
  MAX_SPREADSHEET_COLUMNS,
  MAX_SPREADSHEET_ROWS,
} from './limits';
import { splitSections } from './sections';
import { stackLists } from './sideBySideLists';
import { SpreadsheetError } from './SpreadsheetError';
import { isTitleWithYear } from './titleRow';
import { sumBy } from '../../budget/collections';
import type { Table, TableRow, Worksheet } from '../../types/spreadsheet';

/** Includes the dashes below a Markdown table's header and the fence around it. */
const EMPTY_OR_RULING = /^([-:=_]*|```\w*)$/;

function listFilledRows(sheet: Worksheet): TableRow[] {
  const rows: TableRow[] = [];
  sheet.rows.forEach((rawCells, index) => {
    if (rawCells.slice(MAX_SPREADSHEET_COLUMNS).some(Boolean)) {
      throw new SpreadsheetError('tooManyColumns');
    }
    const cells = rawCells.slice(0, MAX_SPREADSHEET_COLUMNS).map(cleanCell);
    if (!EMPTY_OR_RULING.test(cells.join(''))) rows.push({ number: index + 1, cells });
    if (rows.length > MAX_FILLED_ROWS) {
      throw new SpreadsheetError('tooManyRows');
    }
  });
  return rows;
}

/** Whether each cell is an amount. Beside a title such as "Bill", "2027" is a year. */
function flagAmounts({ cells }: TableRow): boolean[] {
  const firstCell = cells.find(Boolean) ?? '';
  const hasYears =
    cells.some(isYearTitle) && isNameTitle(firstCell) && parseKind(firstCell) !== 'income';
  return cells.map((cell) => isAmountLike(cell) && !(hasYears && isYearTitle(cell)));
}

/** The row with the most known titles, among those that hold no amount and stand above one. */
function findHeader(allRows: readonly TableRow[]): TableRow | undefined {
  const rows = allRows.slice(0, HEADER_SEARCH_ROWS);
  const amountFlags = rows.map(flagAmounts);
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

function splitTitle(rows: TableRow[]): Pick<Table, 'preamble' | 'sections'> {
  const preamble = rows.slice(0, 1).filter(isTitleWithYear);
  return { preamble, sections: [{ rows: rows.slice(preamble.length) }] };
}

/** Returns `undefined` if `sheet` has no column of names beside a column of amounts. */
export function findTable(sheet: Worksheet): Table | undefined {
  const allRows = stackLists(listFilledRows(sheet));
  const header = findHeader(allRows);
  const { preamble, sections } = header ? splitSections(allRows, header) : splitTitle(allRows);
  if (sumBy(sections, ({ rows }) => rows.length) > MAX_SPREADSHEET_ROWS) {
    throw new SpreadsheetError('tooManyRows');
  }

  const rows = sections.flatMap((section) => (section.roles ? [] : section.rows));
  const roles = detectColumnRoles(header?.cells ?? [], rows);
  if (!roles.includes('name') || !roles.includes('amount')) return undefined;
  return { sheetName: sheet.name, preamble, sections, header, rows, roles };
}

/** Scores how well `sheet` reads as a list: its most known titles in one row, plus its items. */
export function countTitlesAndItems(sheet: Worksheet): number {
  const rows = sheet.rows
    .map((cells) => cells.slice(0, MAX_SPREADSHEET_COLUMNS).filter(Boolean))
    .filter((cells) => cells.length > 1)
    .slice(0, HEADER_SEARCH_ROWS)
    .map((cells) => cells.map(cleanCell));
  const textRows = rows.filter((cells) => !cells.some(isAmountLike));
  const titleCounts = textRows.map(
    (cells) => cells.filter((cell) => listTitleRoles(cell).length > 0).length,
  );
  return Math.max(0, ...titleCounts) + rows.length - textRows.length;
}
