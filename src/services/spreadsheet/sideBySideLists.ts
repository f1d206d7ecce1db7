// Budget templates often put income and costs next to each other. These are read as one list.

import { isAmountLike } from './cells/amounts';
import { parseHeadingInterval } from './cells/intervals';
import { parseKind } from './cells/words';
import { isNameTitle, listTitleRoles } from './columnTitles';
import { HEADER_SEARCH_ROWS } from './limits';
import type { ColumnRole, TableRow } from '../../types/spreadsheet';

const findIndexes = (titles: string[], matches: (title: string) => unknown) =>
  titles.flatMap((title, index) => (title !== '' && matches(title) ? index : []));

const isRepeatedAs = (role: ColumnRole, titles: string[], title: string) =>
  titles.indexOf(title) !== titles.lastIndexOf(title) && listTitleRoles(title)[0] === role;

/** Titles such as "Income" and "Bills", or "Name" twice. */
const findKnownNameColumns = (titles: string[]) =>
  findIndexes(titles, (title) => parseKind(title) ?? isRepeatedAs('name', titles, title));

/** Titles such as "Housing" and "Transport", each before the same amount title. */
function findColumnsBeforeAmounts(titles: string[]): number[] {
  const amountTitle = titles.find((title) => isRepeatedAs('amount', titles, title));
  const indexes = findIndexes(titles, (title) => title === amountTitle).map((index) => index - 1);
  // A single "Category" beside a list is the title of its summary.
  const canBeName = (title = '') =>
    title !== '' &&
    (listTitleRoles(title).length === 0 ||
      listTitleRoles(title).includes('name') ||
      (isNameTitle(title) && indexes.every((index) => titles[index] === title)));
  return indexes.every((index) => canBeName(titles[index])) ? indexes : [];
}

/** The columns in which `row` starts a list of names and amounts. Empty unless there are several. */
function findListStarts({ cells: titles }: TableRow, rowsBelow: readonly TableRow[]): number[] {
  if (titles.some(isAmountLike)) return [];
  const hasAmounts = (start: number, end?: number) =>
    rowsBelow.some(({ cells }) => cells.slice(start, end).some(isAmountLike));
  const areLists = (columns: number[]) =>
    columns.length > 1 &&
    columns.every(
      (column, index) => !hasAmounts(column, column + 1) && hasAmounts(column, columns[index + 1]),
    );
  const nameColumns =
    [
      findColumnsBeforeAmounts(titles),
      findKnownNameColumns(titles),
      findIndexes(titles, parseHeadingInterval),
    ].find(areLists) ?? [];

  // Columns such as "Due" can precede a list's names, up to a gap or to the list before it.
  return nameColumns.map((nameColumn, index) => {
    const previousColumn = nameColumns[index - 1];
    const gapColumn = titles.lastIndexOf('', nameColumn);
    if (previousColumn === undefined || gapColumn > previousColumn) return gapColumn + 1;
    const firstTitleColumn = titles.lastIndexOf(titles.find(Boolean) ?? '', nameColumn);
    return firstTitleColumn > previousColumn ? firstTitleColumn : nameColumn;
  });
}

/**
 * Moves the cells from `start` to `end` to the column `target`. Keeps the row's width, so that no
 * list seems to have more cells than the header.
 */
function moveCells({ number, cells }: TableRow, target: number, start: number, end?: number) {
  const slice = cells.slice(start, end);
  return { number, cells: cells.map((_, index) => slice[index - target] ?? '') };
}

/** Moves each further list below the first. Returns `rows` itself if they hold a single list. */
export function stackLists(rows: TableRow[]): TableRow[] {
  const searchedRows = rows.slice(0, HEADER_SEARCH_ROWS);
  for (const [rowIndex, row] of searchedRows.entries()) {
    const starts = findListStarts(row, searchedRows.slice(rowIndex + 1));
    const [firstStart] = starts;
    if (firstStart === undefined) continue;
    const stacked = starts.flatMap((start, index) =>
      rows
        .slice(rowIndex)
        .map((listRow) => moveCells(listRow, firstStart, start, starts[index + 1])),
    );
    return [...rows.slice(0, rowIndex), ...stacked.filter(({ cells }) => cells.some(Boolean))];
  }
  return rows;
}
