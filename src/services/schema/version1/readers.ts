// The rows of format version 1 that version 2 stores differently.
import {
  FIRST_MONTH,
  MAX_INTERVAL_COUNT,
  MAX_ITEM_NAME_LENGTH,
  MAX_REMINDER_DAYS,
} from '../../../constants/limits';
import type { Day, Month } from '../../../types/calendar';
import {
  BOOKING_MODES,
  type BookingMode,
  ITEM_KINDS,
  type RecurringItem,
} from '../../../types/item';
import { INTERVAL_UNITS, type IntervalUnit } from '../../../types/schedule';
import type { SplitRule } from '../../../types/split';
import { assertCondition } from '../assertions';
import { type Fields, flag, integer, oneOf, optional, optionalList, record } from '../readers';
import { SPLIT_RULE_FIELDS } from '../split';
import { amount, calculatedAmount, day, id, month, name, timestamp } from '../values';

interface TermsV1 {
  amountCents: number;
  /** The first due date, and the anchor. */
  startDate: Day;
  /** The month in which spreading begins, if that precedes `startDate`. */
  spreadFrom?: Month;
  intervalUnit: IntervalUnit;
  intervalCount: number;
  personId: string;
  shared: boolean;
}

/** All terms, for the months from `from` up to the next step. */
export interface StepV1 extends TermsV1 {
  from: Month;
}

type UnchangedField =
  'id' | 'kind' | 'name' | 'categoryId' | 'remind' | 'remindDaysBefore' | 'createdAt' | 'updatedAt';

export interface ItemV1 extends TermsV1, Pick<RecurringItem, UnchangedField> {
  endDate?: Day;
  yearlyMode: BookingMode;
  changes: StepV1[];
  pauses: { from: Month; to?: Month }[];
}

export interface EntryV1 {
  id: string;
  kind: 'regular';
  itemId: string;
  month: Month;
  dueDate: Day;
  amountCents: number;
  overridden: boolean;
  deleted: boolean;
}

/** Holds the edit or deletion of a settlement. */
export interface SettlementEntryV1 extends Omit<EntryV1, 'kind' | 'itemId'> {
  kind: 'settlement';
}

export interface SettlementV1 {
  id: string;
  month: Month;
  fromPersonId: string;
  toPersonId: string;
  /** The amount that was calculated when the settlement was booked. */
  amountCents: number;
  entryId: string;
}

export interface SplitSettingsV1 extends SplitRule {
  /** The first month that is not settled yet. Absent while the split is off. */
  openMonth?: Month;
}

const terms: Fields<TermsV1> = {
  amountCents: amount,
  startDate: day,
  spreadFrom: optional(month),
  intervalUnit: oneOf(INTERVAL_UNITS),
  intervalCount: integer(1, MAX_INTERVAL_COUNT),
  personId: id,
  shared: flag,
};

const readItemFields = record<ItemV1>({
  id,
  kind: oneOf(ITEM_KINDS),
  name: name(MAX_ITEM_NAME_LENGTH),
  categoryId: id,
  ...terms,
  endDate: optional(day),
  yearlyMode: oneOf(BOOKING_MODES),
  remind: flag,
  remindDaysBefore: integer(0, MAX_REMINDER_DAYS),
  changes: optionalList(record<StepV1>({ from: month, ...terms })),
  pauses: optionalList(record<ItemV1['pauses'][number]>({ from: month, to: optional(month) })),
  createdAt: timestamp,
  updatedAt: timestamp,
});

export function readItemV1(raw: unknown): ItemV1 {
  const item = readItemFields(raw);
  item.changes.forEach(({ from }, index) => {
    const isAscending = from > (item.changes[index - 1]?.from ?? FIRST_MONTH);
    assertCondition(isAscending, 'invalid', from, ['changes', index, 'from']);
  });
  item.pauses.forEach(({ from, to = from }, index) =>
    assertCondition(from <= to, 'invalid', to, ['pauses', index, 'to']),
  );
  return item;
}

const entryFields = {
  id,
  month,
  dueDate: day,
  amountCents: calculatedAmount,
  overridden: flag,
  deleted: flag,
};

export const readEntryV1 = record<EntryV1>({
  kind: oneOf(['regular']),
  itemId: id,
  ...entryFields,
});

export const readSettlementEntryV1 = record<SettlementEntryV1>({
  kind: oneOf(['settlement']),
  ...entryFields,
});

export const readSettlementV1 = record<SettlementV1>({
  id,
  month,
  fromPersonId: id,
  toPersonId: id,
  amountCents: calculatedAmount,
  entryId: id,
});

export const readSplitSettingsV1 = record<SplitSettingsV1>({
  ...SPLIT_RULE_FIELDS,
  openMonth: optional(month),
});
