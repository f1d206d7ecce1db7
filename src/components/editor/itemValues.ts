// The values of the item form, and how they are read from an item.
import { canSpread } from '../../budget/interval';
import { getDefaultMode } from '../../budget/newItem';
import type { Occurrence } from '../../budget/occurrences';
import { moveAnchor } from '../../budget/schedule';
import { getTerms } from '../../budget/terms';
import type { Format } from '../../i18n/format';
import type { Day, Month } from '../../types/calendar';
import type { BookingMode, EndType, ItemKind, PaymentKey, RecurringItem } from '../../types/item';
import type { Schedule } from '../../types/schedule';

export const PRICE_TYPES = ['constant', 'promotion', 'trial'] as const;

export interface FormSource {
  item: RecurringItem;
  /** `create` and `replace` describe the whole item. `change` edits it from the payment `shown`. */
  mode: 'create' | 'replace' | 'change';
  shown: Occurrence;
  /** The month in which a new item starts, if it is not the current one. */
  startMonth?: Month;
}

export interface FormContext extends FormSource {
  today: Day;
  format: Format;
  reminderThreshold: number;
}

/** The values that are typed. */
export interface ItemTexts {
  name: string;
  amount: string;
  paymentCount: string;
  laterAmount: string;
  remindDays: string;
}

/** The values that are picked. The first four follow a default while they are undefined. */
export interface ItemChoices extends Pick<RecurringItem, 'note' | 'contract'> {
  bookingMode?: BookingMode;
  categoryId?: string;
  remind?: boolean;
  /** Whether a spread bill counts in the months before its first due date. */
  isRunning?: boolean;
  kind: ItemKind;
  /** Anchored on the date that the form shows. */
  schedule: Schedule;
  personId: string;
  isShared: boolean;
  isPaidManually: boolean;
  endType: EndType;
  endDate?: Day;
  priceType: (typeof PRICE_TYPES)[number];
  /** The first payment after a promotion. */
  laterPriceKey?: PaymentKey;
}

/** False for a duplicate and for a stored item, whose values count as chosen. */
export const isBlankDraft = (item: RecurringItem) => item.amounts[0].value === 0;

export function readTexts({ item, shown, format }: FormContext): ItemTexts {
  const laterPrice = item.amounts[1];
  return {
    name: item.name,
    amount: isBlankDraft(item) ? '' : format.amountInput(getTerms(item, shown.key).amountCents),
    paymentCount: String(item.end?.paymentCount ?? ''),
    laterAmount: laterPrice ? format.amountInput(laterPrice.value) : '',
    remindDays: String(item.remindDaysBefore),
  };
}

function readEndType({ end }: RecurringItem): ItemChoices['endType'] {
  if (!end) return 'never';
  return end.date ? 'date' : 'count';
}

function readPriceType({ trialEndDate, amounts }: RecurringItem): ItemChoices['priceType'] {
  if (trialEndDate) return 'trial';
  return amounts.length > 1 ? 'promotion' : 'constant';
}

/** A mode that is only the default of the stored kind does not count as chosen for another `kind`. */
export function readBookingMode({ item, shown }: FormSource, kind = item.kind) {
  const hasBookingMode = item.schedules.some(({ value }) => canSpread(value));
  const isDefault = item.bookingMode === getDefaultMode(item.kind, shown.schedule, item.end);
  return hasBookingMode && (kind === item.kind || !isDefault) ? item.bookingMode : undefined;
}

export function readChoices(source: FormSource): ItemChoices {
  const { item, shown } = source;
  const { personId, isShared } = getTerms(item, shown.key);
  return {
    bookingMode: readBookingMode(source),
    categoryId: isBlankDraft(item) ? undefined : item.categoryId,
    remind: isBlankDraft(item) ? undefined : item.remind,
    kind: item.kind,
    schedule: moveAnchor(shown.schedule, shown.scheduledDate),
    personId,
    isShared,
    isPaidManually: item.paidManuallyFrom !== undefined,
    endType: readEndType(item),
    endDate: item.end?.date,
    priceType: readPriceType(item),
    laterPriceKey: item.amounts[1]?.from,
    note: item.note,
    contract: item.contract,
  };
}
