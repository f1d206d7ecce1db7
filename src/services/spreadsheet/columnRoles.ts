import { isAmountLike } from './cells/amounts';
import { parseDate } from './cells/dates';
import { parseDue, parseMonths } from './cells/due';
import { findIntervalInTitle, parseInterval } from './cells/intervals';
import { normalizeWords, parseCount } from './cells/text';
import { isBlankCell, parseBookingMode, parseKind, parseStatus } from './cells/words';
import {
  findCurrencySignInTitle,
  findMonthInTitle,
  isYearTitle,
  listTitleRoles,
} from './columnTitles';
import type { ColumnRole, TableRow } from '../../types/spreadsheet';

const SAMPLE_SIZE = 30;

/** Several columns can have these roles. Every other role belongs to at most one column. */
const REPEATABLE_ROLES: readonly ColumnRole[] = ['amount', 'due', 'note', 'ignored'];

/** A column with such a title keeps the role whatever it holds, so no interval or date is lost. */
const TRUSTED_TITLE_ROLES: readonly ColumnRole[] = ['name', 'interval', 'due'];

interface Column {
  title: string;
  /** The first non-blank cells. */
  sample: string[];
  role?: ColumnRole;
}

type CellTest = (cell: string) => unknown;

const isDue: CellTest = (cell) => parseDue(cell, 'dmy') ?? parseDue(cell, 'mdy');
const isDate: CellTest = (cell) => parseDate(cell, 'dmy') ?? parseDate(cell, 'mdy');
const isCount: CellTest = (cell) => parseCount(cell) !== undefined;
const isText: CellTest = (cell) => !isAmountLike(cell) && !isDate(cell);

/** A role without a test accepts any content. */
const CELL_TESTS: Partial<Record<ColumnRole, CellTest>> = {
  name: (cell) => isText(cell) && !parseKind(cell),
  amount: isAmountLike,
  kind: parseKind,
  interval: parseInterval,
  intervalCount: isCount,
  paymentCount: isCount,
  due: isDue,
  months: parseMonths,
  start: isDate,
  bookingMode: parseBookingMode,
};

const matchesMostCells = ({ sample }: Column, test: CellTest) =>
  sample.length > 0 && sample.filter((cell) => test(cell)).length * 2 >= sample.length;

function acceptsRole(column: Column, role: ColumnRole): boolean {
  const test = CELL_TESTS[role];
  return !test || column.sample.length === 0 || matchesMostCells(column, test);
}

const hasRole = (columns: Column[], role: ColumnRole) =>
  columns.some((column) => column.role === role);

function listCandidateRoles({ title, sample }: Column): ColumnRole[] {
  const roles = listTitleRoles(title);
  // "Bills" and "Income" are also names of categories.
  const otherValues = new Set(roles[0] === 'kind' ? sample.filter((cell) => !parseKind(cell)) : []);
  const isCategory = roles[1] === 'category' && (otherValues.size > 0 || sample.length === 0);
  return isCategory || otherValues.size > 1 ? roles.slice(1) : roles;
}

function assignRolesByTitle(columns: Column[]): void {
  // A title with one role goes first, so "Name" is the name even if "Description" precedes it.
  const candidates = columns
    .map((column) => ({ column, roles: listCandidateRoles(column) }))
    .sort((first, second) => Number(first.roles.length > 1) - Number(second.roles.length > 1));

  for (const { column, roles } of candidates) {
    const freeRoles = roles.filter(
      (role) => REPEATABLE_ROLES.includes(role) || !hasRole(columns, role),
    );
    column.role = freeRoles.find((role) => acceptsRole(column, role));
  }
  for (const {
    column,
    roles: [role],
  } of candidates) {
    if (role && TRUSTED_TITLE_ROLES.includes(role) && !hasRole(columns, role)) column.role ??= role;
  }
}

/** Of several columns of dates, such as "Last paid" and "Next due", keeps one. */
function ignoreSurplusDateColumns(columns: Column[]): void {
  const dated = columns.filter(
    (column) => column.role === 'due' && matchesMostCells(column, isDate),
  );
  const kept =
    dated.find(({ title }) => /next|due|nae?chst|fae?llig/.test(normalizeWords(title))) ?? dated[0];
  for (const column of dated) if (column !== kept) column.role = 'ignored';
}

const isRowNumbering = ({ sample }: Column) =>
  sample.length > 1 && sample.every((cell, index) => Number(cell) === Number(sample[0]) + index);

const hasRepeatedValues = ({ sample }: Column) => new Set(sample).size <= sample.length * 0.75;

function assignRolesByContent(columns: Column[]): void {
  function assignRole(role: ColumnRole, test: CellTest, filter = (_: Column) => true) {
    if (hasRole(columns, role)) return;
    const match = columns.find(
      (column) => !column.role && filter(column) && matchesMostCells(column, test),
    );
    if (match) match.role = role;
  }
  const isUntitled = (column: Column) => column.title === '' && !isRowNumbering(column);
  const rowCount = Math.max(...columns.map(({ sample }) => sample.length));

  assignRole('kind', parseKind, ({ sample }) => sample.every((cell) => parseKind(cell)));
  assignRole('interval', (cell) => parseInterval(cell) && !isAmountLike(cell));
  assignRole('status', parseStatus);
  assignRole('currency', (cell) => findCurrencySignInTitle(cell) === cell);
  assignRole('due', (cell) => isDue(cell) && (!isAmountLike(cell) || /^\d\d?\.$/.test(cell)));
  assignRole(
    'amount',
    isAmountLike,
    (column) =>
      !isRowNumbering(column) && column.sample.some((cell) => !/^([012]?\d|3[01])$/.test(cell)),
  );
  assignRole('amount', isAmountLike, (column) => !isRowNumbering(column));
  assignRole('amount', isAmountLike);
  // "3 months" is an interval only beside an amount. "950 monthly" has the same form.
  assignRole('interval', parseInterval);
  assignRole('due', (cell) => isCount(cell) && isDue(cell), isUntitled);
  assignRole('end', (cell) => isDate(cell) && !isAmountLike(cell), isUntitled);
  assignRole(
    'name',
    isText,
    (column) => !hasRepeatedValues(column) && column.sample.length * 2 > rowCount,
  );
  assignRole('name', isText);
  assignRole('category', isText, (column) => isUntitled(column) && hasRepeatedValues(column));
  assignRole('note', isText, isUntitled);
}

/** A count belongs to a column of units. Without one, it is the interval, as in "Every (months)". */
function resolveIntervalCount(columns: Column[]): void {
  const unitIndex = columns.findIndex(({ role }) => role === 'interval');
  const [count, unit] = [columns[unitIndex - 1], columns[unitIndex]];
  if (!unit) {
    for (const column of columns) if (column.role === 'intervalCount') column.role = 'interval';
    return;
  }
  const isBareUnit: CellTest = (cell) =>
    /^(day|week|month|year|tag|woche|monat|jahr)[sen]?$/i.test(cell);
  if (!count || hasRole(columns, 'intervalCount') || count.role === 'amount') return;
  if (count.title !== '' && count.role) return;
  if (matchesMostCells(unit, isBareUnit) && matchesMostCells(count, isCount))
    count.role = 'intervalCount';
}

const findLatestYear = (columns: Column[]) =>
  columns
    .filter(({ title }) => isYearTitle(title))
    .reduce((latest, column) => (column.title > latest.title ? column : latest));

/** Of several amount columns, keeps those that hold the payments and not a figure derived from them. */
function selectAmountColumns(columns: Column[]): Column[] {
  const titled = columns.filter(({ role }) => role === 'amount');
  const byMonth = titled.filter(({ title }) => findMonthInTitle(title));
  const filled = titled.filter((column) => column.sample.length > 0 && !byMonth.includes(column));
  const byKind = filled.filter(({ title }) => parseKind(title));
  const byInterval = filled.filter(({ title }) => findIntervalInTitle(title));
  const plain = filled.find(
    (column) => !byInterval.includes(column) && !/total|sum|gesamt/i.test(column.title),
  );

  if (new Set(byKind.map(({ title }) => parseKind(title))).size > 1) return byKind;
  if (plain) return [isYearTitle(plain.title) ? findLatestYear(filled) : plain];
  if (byMonth.length > 1) return byMonth;
  return byInterval.length > 0 ? byInterval : filled.slice(0, 1);
}

/** Detects each column's role, first by its title and then by its content. */
export function detectColumnRoles(
  titles: readonly string[],
  rows: readonly TableRow[],
): ColumnRole[] {
  const width = Math.max(titles.length, ...rows.map(({ cells }) => cells.length));
  // A row with a single cell can be a heading.
  const itemRows = rows.filter(({ cells }) => cells.filter(Boolean).length > 1);
  const columns = Array.from({ length: width }, (_, index): Column => ({
    title: titles[index] ?? '',
    sample: itemRows
      .map(({ cells }) => cells[index] ?? '')
      .filter((cell) => !isBlankCell(cell) && cell !== titles[index])
      .slice(0, SAMPLE_SIZE),
  }));

  assignRolesByTitle(columns);
  ignoreSurplusDateColumns(columns);
  const amountColumns = selectAmountColumns(columns);
  for (const column of columns) {
    if (column.role === 'amount' && !amountColumns.includes(column)) column.role = 'ignored';
  }
  assignRolesByContent(columns);
  resolveIntervalCount(columns);

  // A budget of "Category" and "Amount" names its items in the category column.
  const category = columns.find(({ role }) => role === 'category');
  if (category && !hasRole(columns, 'name')) category.role = 'name';
  return columns.map(({ role }) => role ?? 'ignored');
}

/** Gives `role` to the column at `columnIndex`, and takes it from the column that it replaces. */
export function changeColumnRole(
  roles: readonly ColumnRole[],
  columnIndex: number,
  role: ColumnRole,
): ColumnRole[] {
  const isReplacing = role === 'amount' || !REPEATABLE_ROLES.includes(role);
  return roles.map((current, index) => {
    if (index === columnIndex) return role;
    return current === role && isReplacing ? 'ignored' : current;
  });
}
