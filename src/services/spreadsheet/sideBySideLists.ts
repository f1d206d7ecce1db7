// Budget templates often put income and costs next to each other. These are read as one list.

import { isAmountLike } from './cells/amounts';
import { parseKind } from './cells/words';
import { listTitleRoles } from './columnTitles';
import { HEADER_SEARCH_ROWS } from './limits';
import type { TableRow } from '../../types/spreadsheet';

/** The columns in which `row` starts a list: a title such as "Income", above names and amounts. */
function findListStarts(row: TableRow, rowsBelow: readonly TableRow[]): number[] {
  const hasAmounts = (start: number, end?: number) =>
    rowsBelow.some(({ cells }) => cells.slice(start, end).some(isAmountLike));
  const isRepeated = (title: string) => row.cells.indexOf(title) !== row.cells.lastIndexOf(title);
  const isListTitle = (title: string) =>
    title !== '' &&
    (parseKind(title) || (isRepeated(title) && listTitleRoles(title)[0] === 'name'));

  const starts = row.cells.flatMap((title, index) => (isListTitle(title) ? index : []));
  const areLists =
    starts.length > 1 &&
    !row.cells.some(isAmountLike) &&
    starts.every(
      (start, index) => !hasAmounts(start, start + 1) && hasAmounts(start, starts[index + 1]),
    );
  return areLists ? starts : [];
}

/** Keeps the row's width, so that no list seems to have more cells than the header. */
function sliceRow({ number, cells }: TableRow, start: number, end?: number): TableRow {
  const slice = cells.slice(start, end);
  return { number, cells: cells.map((_, index) => slice[index] ?? '') };
}

/** Moves each further list below the first. Returns `rows` itself if they hold a single list. */
export function stackLists(rows: TableRow[]): TableRow[] {
  const searchedRows = rows.slice(0, HEADER_SEARCH_ROWS);
  for (const [rowIndex, row] of searchedRows.entries()) {
    const starts = findListStarts(row, searchedRows.slice(rowIndex + 1));
    if (starts.length === 0) continue;
    const stacked = starts.flatMap((start, index) =>
      rows.slice(rowIndex).map((listRow) => sliceRow(listRow, start, starts[index + 1])),
    );
    return [...rows.slice(0, rowIndex), ...stacked.filter(({ cells }) => cells.some(Boolean))];
  }
  return rows;
}
