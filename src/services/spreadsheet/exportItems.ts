import { formatAmountCell } from './cells/amounts';
import { escapeText } from './cells/text';
import { listPaymentRuns, type PaymentRun } from './paymentRuns';
import { getMonth } from '../../budget/calendar';
import { indexById } from '../../budget/collections';
import { getDayRules } from '../../budget/dayRules';
import { canSpread, isDayBased, isOneOff } from '../../budget/interval';
import { LAST_DAY_OF_MONTH } from '../../budget/scheduleChoices';
import { findEndDate, getReferencePayment, getTerms } from '../../budget/terms';
import { translatorFor } from '../../i18n';
import type { Format } from '../../i18n/format';
import { createSampleMonth } from '../../i18n/schedules';
import type { Day } from '../../types/calendar';
import type { Category } from '../../types/category';
import type { Person } from '../../types/household';
import { ITEM_KINDS, type RecurringItem } from '../../types/item';
import type { DayRule, Schedule } from '../../types/schedule';

const COLUMNS = [
  'name',
  'kind',
  'amount',
  'interval',
  'nextDue',
  'dueDay',
  'months',
  'weekendShift',
  'start',
  'end',
  'paymentsLeft',
  'bookingMode',
  'category',
  'person',
  'status',
  'note',
] as const;

type Cells = Partial<Record<(typeof COLUMNS)[number], string>>;

export interface ExportSource {
  format: Format;
  today: Day;
  items: readonly RecurringItem[];
  categories: readonly Category[];
  people: readonly Person[];
}

function formatDayRule(rule: DayRule, format: Format): string {
  const t = translatorFor(format.language);
  if (rule.type === 'lastWorkingDay') return t('spreadsheetFile.lastWorkingDay');
  if (rule.type === 'dayOfMonth') {
    return rule.day === LAST_DAY_OF_MONTH ? t('spreadsheetFile.lastDay') : format.ordinal(rule.day);
  }
  const ordinal = rule.ordinal === -1 ? t('spreadsheetFile.last') : format.ordinal(rule.ordinal);
  return `${ordinal} ${format.weekdayName(rule.weekday)}`;
}

function formatScheduleCells(schedule: Schedule, format: Format): Cells {
  const t = translatorFor(format.language);
  const { months, weekendShift } = schedule;
  const hasDueDay = !isDayBased(schedule) && !isOneOff(schedule) && !schedule.isUndated;
  const dayRules = hasDueDay ? getDayRules(schedule) : [];
  return {
    interval: format.interval(schedule),
    dueDay: dayRules
      .map((rule) => formatDayRule(rule, format))
      .join(` ${t('spreadsheetFile.and')} `),
    months: months?.map((month) => format.shortMonthName(createSampleMonth(month))).join(', '),
    weekendShift: weekendShift && t(`spreadsheetFile.weekendShift.${weekendShift}`),
  };
}

/** One row for each run of coming payments, and one for each item that has none. */
export function buildItemRows({ format, today, items, categories, people }: ExportSource) {
  const t = translatorFor(format.language);
  const categoriesById = indexById(categories);

  function buildRow(item: RecurringItem, run?: PaymentRun) {
    const { key } = run?.first ?? getReferencePayment(item, getMonth(today));
    const { amountCents, schedule, personId } = getTerms(item, key);
    const personIndex = people.findIndex(({ id }) => id === personId);
    const status = run ? 'active' : findEndDate(item) ? 'ended' : 'paused';
    const cells: Cells = {
      name: escapeText(item.name),
      kind: t(`common.kind.${item.kind}`),
      amount: formatAmountCell(amountCents, format),
      ...formatScheduleCells(schedule, format),
      // Spreadsheet programs read an ISO date in every region.
      nextDue: schedule.isUndated && !canSpread(schedule) ? undefined : run?.first.scheduledDate,
      start: run?.startDate,
      end: run?.endDate,
      paymentsLeft: run?.paymentsLeft?.toString(),
      bookingMode: canSpread(schedule) ? t(`spreadsheetFile.bookingMode.${item.bookingMode}`) : '',
      category: escapeText(categoriesById.get(item.categoryId)?.name ?? ''),
      person: escapeText(people[personIndex]?.name ?? ''),
      status: t(`spreadsheetFile.status.${status}`),
      note: escapeText(item.note?.trim() ?? ''),
    };
    return { cells, personIndex, kindIndex: ITEM_KINDS.indexOf(item.kind) };
  }

  const rows = items.flatMap((item) => {
    const runs = listPaymentRuns(item, today);
    return runs.length > 0 ? runs.map((run) => buildRow(item, run)) : buildRow(item);
  });
  // An import gives the first name that it does not know to the first person.
  rows.sort((a, b) => a.personIndex - b.personIndex || a.kindIndex - b.kindIndex);
  return [
    COLUMNS.map((column) => t(`spreadsheetFile.column.${column}`)),
    ...rows.map(({ cells }) => COLUMNS.map((column) => cells[column] ?? '')),
  ];
}
