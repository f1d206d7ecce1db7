import { monthOf } from '../../budget/calendar';
import {
  INTERVAL_PRESETS,
  type IntervalName,
  intervalName,
  isMonthly,
  sameInterval,
} from '../../budget/interval';
import type { ItemEdit } from '../../budget/itemEdit';
import { cleanName } from '../../budget/names';
import { startsWithinACycle } from '../../budget/schedule';
import { isSpread, termsIn } from '../../budget/terms';
import { MAX_INTERVAL_COUNT, MAX_REMINDER_DAYS } from '../../constants/limits';
import type { Format } from '../../i18n/format';
import type { Day, Month } from '../../types/calendar';
import type {
  BookingMode,
  IntervalUnit,
  ItemKind,
  RecurringItem,
  Schedule,
} from '../../types/item';
import { parseWholeNumber } from '../forms/rules';

/** An item as its form holds it. */
export interface ItemValues {
  kind: ItemKind;
  name: string;
  amount: string;
  startDate: Day;
  interval: IntervalName;
  customCount: string;
  customUnit: IntervalUnit;
  yearlyMode: BookingMode;
  /** Whether to spread a bill ahead of its first due date, where that is possible. */
  spreadsEarly: boolean;
  categoryId: string;
  personId: string;
  shared: boolean;
  endDate: Day | null;
  /** Null until the user decides, and meanwhile on for a large expense. */
  remind: boolean | null;
  remindDays: string;
}

export interface ItemContext {
  item: RecurringItem;
  today: Day;
  format: Format;
  reminderThreshold: number;
}

export function toValues({ item, today, format }: ItemContext): ItemValues {
  const terms = termsIn(item, monthOf(today));
  const isBlank = terms.amountCents === 0;
  const waitsForDueMonth =
    isSpread(item, terms) && !terms.spreadFrom && startsWithinACycle(terms, today);
  return {
    kind: item.kind,
    name: item.name,
    amount: isBlank ? '' : format.amountInput(terms.amountCents),
    startDate: terms.startDate,
    interval: intervalName(terms),
    customCount: String(terms.intervalCount),
    customUnit: terms.intervalUnit,
    yearlyMode: item.yearlyMode,
    spreadsEarly: !waitsForDueMonth,
    categoryId: item.categoryId,
    personId: terms.personId,
    shared: terms.shared,
    endDate: item.endDate ?? null,
    remind: isBlank ? null : item.remind,
    remindDays: String(item.remindDaysBefore),
  };
}

function scheduleOf(values: ItemValues, before: Schedule): Schedule {
  const intervalCount = parseWholeNumber(values.customCount, 1, MAX_INTERVAL_COUNT) ?? 1;
  const typed =
    values.interval === 'custom'
      ? { intervalUnit: values.customUnit, intervalCount }
      : INTERVAL_PRESETS[values.interval];
  // Twelve months stay twelve months, though the form shows them as yearly.
  const interval = sameInterval(typed, before) ? before : typed;
  return {
    startDate: values.startDate,
    intervalUnit: interval.intervalUnit,
    intervalCount: interval.intervalCount,
  };
}

/** The month from which the bill can be spread ahead of its first due date, if there is one. */
export function earlySpreadMonth(
  values: ItemValues,
  { item, today }: ItemContext,
): Month | undefined {
  const before = termsIn(item, monthOf(today));
  const schedule = scheduleOf(values, before);
  if (values.yearlyMode === 'due' || isMonthly(schedule)) return undefined;
  if (before.spreadFrom && before.spreadFrom < monthOf(schedule.startDate))
    return before.spreadFrom;
  return startsWithinACycle(schedule, today) ? monthOf(today) : undefined;
}

/** What the form says. A field that is not valid yet counts as empty or unchanged. */
export function toEdit(values: ItemValues, context: ItemContext): ItemEdit {
  const { item, today, format, reminderThreshold } = context;
  const { kind, categoryId, personId, shared, yearlyMode } = values;
  const before = termsIn(item, monthOf(today));
  const amountCents = format.centsOf(values.amount);
  const earlyMonth = earlySpreadMonth(values, context);
  const chosenMonth = values.spreadsEarly ? earlyMonth : undefined;

  return {
    whole: {
      kind,
      name: cleanName(values.name),
      categoryId,
      yearlyMode,
      endDate: values.endDate ?? undefined,
      remind: values.remind ?? (kind === 'expense' && amountCents >= reminderThreshold),
      remindDaysBefore:
        parseWholeNumber(values.remindDays, 0, MAX_REMINDER_DAYS) ?? item.remindDaysBefore,
    },
    terms: {
      ...scheduleOf(values, before),
      spreadFrom: earlyMonth ? chosenMonth : before.spreadFrom,
      amountCents,
      personId,
      shared,
    },
  };
}
