import { assertCondition } from './assertions';
import { DataError } from './DataError';
import {
  dictionary,
  flag,
  integer,
  isRecord,
  list,
  oneOf,
  optional,
  optionalList,
  type Reader,
  record,
  text,
} from './readers';
import { readSchedule } from './schedule';
import { amount, calculatedAmount, day, id, month, name, paymentKey, timestamp } from './values';
import { getPauseEnd } from '../../budget/pauses';
import {
  FIRST_MONTH,
  MAX_INTERVAL_COUNT,
  MAX_ITEM_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_PAYMENT_COUNT,
  MAX_REMINDER_DAYS,
} from '../../constants/limits';
import {
  BOOKING_MODES,
  type Change,
  type Contract,
  type CountEnd,
  type DateEnd,
  type History,
  ITEM_KINDS,
  type ItemEnd,
  NOTICE_UNITS,
  type Pause,
  type PaymentOverride,
  type RecurringItem,
  type ShareOverride,
} from '../../types/item';

function history<Value>(from: Reader<string>, value: Reader<Value>): Reader<History<Value>> {
  const readChanges = list(record<Change<Value>>({ from, value }));
  return (raw) => {
    const [initial, ...later] = readChanges(raw);
    if (!initial) throw new DataError('missing', undefined, [0]);
    assertCondition(initial.from === FIRST_MONTH, 'invalid', initial.from, [0, 'from']);
    later.forEach((change, index) => {
      const isAscending = change.from > (later[index - 1] ?? initial).from;
      assertCondition(isAscending, 'invalid', change.from, [index + 1, 'from']);
    });
    return [initial, ...later];
  };
}

const dateEnd = record<Omit<DateEnd, 'paymentCount'>>({ date: day, isRefunded: flag });
const countEnd = record<Omit<CountEnd, 'date'>>({ paymentCount: integer(1, MAX_PAYMENT_COUNT) });
const end: Reader<ItemEnd> = (raw) => (isRecord(raw) && raw.date ? dateEnd(raw) : countEnd(raw));

const readPauseList = optionalList(
  record<Pause>({ from: day, to: optional(day), formerEnd: optional(dateEnd) }),
);

function readPauses(raw: unknown): Pause[] {
  const pauses = readPauseList(raw);
  pauses.forEach((pause, index) => {
    const previous = pauses[index - 1];
    const isAscending = !previous || pause.from > getPauseEnd(previous);
    assertCondition(isAscending, 'invalid', pause.from, [index, 'from']);
    assertCondition(pause.from <= getPauseEnd(pause), 'invalid', pause.to, [index, 'to']);
  });
  return pauses;
}

const paymentOverride = record<PaymentOverride>({
  amountCents: optional(calculatedAmount),
  dueDate: optional(day),
  isSkipped: optional(flag),
  isPaid: optional(flag),
});

const shareOverride = record<ShareOverride>({
  amountCents: optional(calculatedAmount),
  isDeleted: optional(flag),
});

const contract = record<Contract>({
  termEndDate: day,
  renewalMonths: optional(integer(1, MAX_INTERVAL_COUNT)),
  noticeCount: integer(0, MAX_INTERVAL_COUNT),
  noticeUnit: oneOf(NOTICE_UNITS),
});

export const readItem = record<RecurringItem>({
  id,
  kind: oneOf(ITEM_KINDS),
  name: name(MAX_ITEM_NAME_LENGTH),
  categoryId: id,
  bookingMode: oneOf(BOOKING_MODES),
  startDate: day,
  schedules: history(paymentKey, readSchedule),
  amounts: history(paymentKey, amount),
  payers: history(paymentKey, id),
  shared: history(month, flag),
  pauses: readPauses,
  end: optional(end),
  paymentOverrides: optional(dictionary(paymentKey, paymentOverride)),
  shareOverrides: optional(dictionary(month, shareOverride)),
  remind: flag,
  remindDaysBefore: integer(0, MAX_REMINDER_DAYS),
  paidManuallyFrom: optional(day),
  isPayday: optional(flag),
  note: optional(text((value) => value.length <= MAX_NOTE_LENGTH)),
  contract: optional(contract),
  trialEndDate: optional(day),
  createdAt: timestamp,
  updatedAt: timestamp,
});
