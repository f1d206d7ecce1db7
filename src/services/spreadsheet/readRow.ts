import { createDay, parseDate } from './cells/dates';
import { type Due, parseDue, parseMonths } from './cells/due';
import { findIntervalInTitle, parseInterval } from './cells/intervals';
import { parseCount } from './cells/text';
import {
  isBlankCell,
  parseBookingMode,
  parseKind,
  parseStatus,
  parseWeekendShift,
} from './cells/words';
import type { ItemDraft, RowProblem } from './draft';
import { readRowAmount } from './rowAmount';
import type { TableLayout } from './tableLayout';
import { cleanName, countCharacters } from '../../budget/names';
import { MAX_ITEM_NAME_LENGTH, MAX_NOTE_LENGTH } from '../../constants/limits';
import type { Format } from '../../i18n/format';
import type { DateOrder } from '../../i18n/region';
import type { Day } from '../../types/calendar';
import type { ItemKind } from '../../types/item';
import type { ColumnRole, TableRow } from '../../types/spreadsheet';

/** What a row says by itself. Its kind can also depend on the other rows. */
export interface RowReading {
  source: TableRow;
  fields: Omit<ItemDraft, 'kind'>;
  statedKind?: ItemKind;
  /** The kind that the title of the row's amount column names. */
  columnKind?: ItemKind;
  isNegative: boolean;
  isInactive: boolean;
  problems: RowProblem[];
}

/** The row's name, or else its first cell. */
export const getLabel = ({ fields, source }: RowReading) =>
  fields.name || (source.cells.find(Boolean) ?? '');

export const lacksAmount = ({ problems }: RowReading) =>
  problems.some(({ type }) => type === 'noAmount');

interface Cell {
  text: string;
  title: string;
  dateOrder: DateOrder;
}

const FREQUENCY_TITLE = /\b(per|a|pro|im) (year|jahr)/i;
/** Parentheses or a lower-case adverb. A capital marks a proper name, as in "Guardian Weekly". */
const NAME_REMARK = /\([^()]+\)$| [a-zäö-]+(ly|lich)$/;
const DUE_PREPOSITION = /,| (?:on|in|am|im|zum) /i;

/** Reads "monthly on the 1st", a unit with `countText`, or a number under "Every (months)". */
function parseIntervalCell({ text, title, dateOrder }: Cell, countText: string) {
  const number = parseCount(text);
  if (number !== undefined) {
    const unit = FREQUENCY_TITLE.test(title) ? 'x year' : findIntervalInTitle(title)?.intervalUnit;
    const interval = unit && parseInterval(`${number} ${unit}`);
    return interval ? { interval } : undefined;
  }
  const wholeInterval = parseInterval(`${parseCount(countText) ?? countText} ${text}`);
  if (wholeInterval) return { interval: wholeInterval };

  const splitIndex = text.search(DUE_PREPOSITION);
  if (splitIndex < 0 || countText) return undefined;
  const interval = parseInterval(text.slice(0, splitIndex));
  const due = parseDue(text.slice(splitIndex).replace(DUE_PREPOSITION, '').trim(), dateOrder);
  return interval && due && { interval, due };
}

/** Reads a note such as "paid annually in March", or the end of a name such as "Tax (yearly)". */
function findRemarkedInterval(name: string, note: string) {
  const parseRemark = (text = '') =>
    text.length > 2 ? parseIntervalCell({ text, title: '', dateOrder: 'dmy' }, '') : undefined;
  // A numeric date in a remark has no column that could decide its order.
  return (
    parseRemark(/\d[./-]\d/.test(note) ? '' : note) ?? parseRemark(NAME_REMARK.exec(name)?.[0])
  );
}

/** A date without a day is a month, and then stands for its `defaultDay`. */
function parseDayCell({ text, dateOrder }: Cell, defaultDay: number): Day | undefined {
  const date = parseDate(text, dateOrder);
  return date?.year ? createDay(date.year, date.month, date.day ?? defaultDay) : undefined;
}

/** Returns accessors for the non-blank cells of `source`, which record each unreadable cell. */
function createCellReader(source: TableRow, layout: TableLayout) {
  const problems: RowProblem[] = [];

  function listCells(role: ColumnRole): Cell[] {
    return (layout.columnsByRole.get(role) ?? []).flatMap(({ index, title, dateOrder }) => {
      const text = source.cells[index] ?? '';
      const isBlank = role === 'name' || role === 'note' ? text === '' : isBlankCell(text);
      return isBlank ? [] : { text, title, dateOrder };
    });
  }

  function parseCells<Value>(
    role: ColumnRole,
    problemType: RowProblem['type'],
    parseCell: (cell: Cell) => Value | undefined,
  ): Value[] {
    return listCells(role).flatMap((cell) => {
      const value = parseCell(cell);
      if (value === undefined) problems.push({ type: problemType, value: cell.text });
      return value === undefined ? [] : [value];
    });
  }

  const getText = (role: ColumnRole) =>
    listCells(role)
      .map(({ text }) => text)
      .join('\n');

  return { problems, listCells, parseCells, getText };
}

export function readRow(source: TableRow, layout: TableLayout, format: Format): RowReading {
  const { problems, listCells, parseCells, getText } = createCellReader(source, layout);

  // An unquoted "1,425.00" in a comma-separated file shifts every later cell.
  if (layout.header && source.cells.slice(layout.header.cells.length).some(Boolean)) {
    problems.push({ type: 'extraCells' });
  }
  const name = cleanName(getText('name'));
  if (name === '') problems.push({ type: 'noName' });
  if (name.length > MAX_ITEM_NAME_LENGTH && countCharacters(name) > MAX_ITEM_NAME_LENGTH) {
    problems.push({ type: 'longName' });
  }

  const note = getText('note');
  if (note.length > MAX_NOTE_LENGTH) problems.push({ type: 'longNote' });

  const [statedRepeat] = parseCells('interval', 'interval', (cell) =>
    parseIntervalCell(cell, getText('intervalCount')),
  );
  const amount = readRowAmount(source.cells, layout.amountColumns, {
    interval: statedRepeat?.interval,
    currencySign: getText('currency'),
    format,
  });
  if (amount.problem) problems.push(amount.problem);

  const repeat = statedRepeat ?? (amount.interval ? undefined : findRemarkedInterval(name, note));
  const due: Due = Object.assign(
    { months: amount.months },
    repeat?.due,
    ...parseCells('due', 'date', ({ text, dateOrder }) => parseDue(text, dateOrder)),
    ...parseCells('months', 'date', ({ text }) => parseMonths(text)).map((months) => ({ months })),
  );
  const [startDate] = parseCells('start', 'date', (cell) => parseDayCell(cell, 1));
  const [endDate] = parseCells('end', 'date', (cell) => parseDayCell(cell, 31));
  const [paymentsLeft] = parseCells('paymentsLeft', 'count', ({ text }) => parseCount(text));
  const [paymentCount] = parseCells('paymentCount', 'count', ({ text }) => parseCount(text));
  const [kind] = parseCells('kind', 'kind', ({ text }) => parseKind(text));

  const categoryName = cleanName(getText('category'));

  return {
    source,
    fields: {
      name,
      amountCents: amount.signedCents && Math.abs(amount.signedCents),
      interval: repeat?.interval ?? amount.interval,
      due,
      weekendShift: parseWeekendShift(getText('weekendShift')),
      startDate,
      endDate,
      paymentsLeft,
      paymentCount,
      bookingMode: parseBookingMode(getText('bookingMode')),
      categoryName,
      personName: cleanName(getText('person')),
      note,
    },
    statedKind: kind,
    columnKind: amount.kind,
    isNegative: (amount.signedCents ?? 0) < 0,
    isInactive:
      paymentsLeft === 0 ||
      listCells('status').some(({ text, title }) => parseStatus(text, title) === 'inactive'),
    problems,
  };
}
