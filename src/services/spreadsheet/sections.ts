// A sheet can hold several lists below each other, each with its own header.

import { isAmountLike } from './cells/amounts';
import { findIntervalInTitle, parseInterval } from './cells/intervals';
import { parseKind } from './cells/words';
import { detectColumnRoles } from './columnRoles';
import { isNameTitle, listTitleRoles } from './columnTitles';
import type { TableRow, TableSection } from '../../types/spreadsheet';

const getTitleRole = (title = '') => listTitleRoles(title)[0];
const getFirstCell = (row?: TableRow) => row?.cells.find(Boolean) ?? '';

/** The row must differ from one that only lacks its amount, such as "Water", "", "monthly". */
function isSectionHeader({ cells }: TableRow, mainHeader: TableRow): boolean {
  if (cells.some(isAmountLike)) return false;
  const nameIndex = cells.findIndex(isNameTitle);
  const firstIndex = cells.findIndex(Boolean);
  return cells.some((title, index) => {
    const mainTitle = mainHeader.cells[index] ?? '';
    if (index === firstIndex || getTitleRole(title) !== 'amount' || parseKind(title)) return false;
    if (getTitleRole(mainTitle) !== 'amount') return nameIndex >= 0 && !parseInterval(title);
    return nameIndex >= 0 || title === mainTitle || findIntervalInTitle(mainTitle) !== undefined;
  });
}

function hasSameColumns({ cells }: TableRow, mainHeader: TableRow): boolean {
  const getRole = (title = '') => (isNameTitle(title) ? undefined : getTitleRole(title));
  return cells.every(
    (title, index) => title === '' || getRole(title) === getRole(mainHeader.cells[index]),
  );
}

/**
 * Splits `rows` at each header. Above `mainHeader`, the first section must be titled as income or
 * costs, because any other may summarise the main list.
 */
export function splitSections(rows: readonly TableRow[], mainHeader: TableRow) {
  const sections: (TableSection & { header: TableRow })[] = [];
  const preamble: TableRow[] = [];
  rows.forEach((row, index) => {
    const canStart =
      sections.length > 0 || [row, rows[index - 1]].some((title) => parseKind(getFirstCell(title)));
    if (row === mainHeader || (canStart && isSectionHeader(row, mainHeader))) {
      sections.push({ header: row, rows: [] });
    } else {
      (sections.at(-1)?.rows ?? preamble).push(row);
    }
  });

  for (const section of sections) {
    if (hasSameColumns(section.header, mainHeader)) continue;
    section.roles = detectColumnRoles(section.header.cells, section.rows);
  }
  return { preamble, sections };
}
