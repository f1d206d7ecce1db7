import { INTERVAL_PRESETS } from '../src/budget/interval';
import { bookMonth } from '../src/budget/month';
import { createItem } from '../src/budget/newItem';
import { listPayments } from '../src/budget/payments';
import { createFirstLaunchState } from '../src/store/firstLaunch';

export const TODAY = '2027-01-07';
export const THIS_MONTH = '2027-01';
export const { quarterly, yearly } = INTERVAL_PRESETS;
export const fortnightly = { intervalUnit: 'week', intervalCount: 2 };
export const PARTNER = { id: 'person-2', name: 'Partner', color: '#BB8FCE', order: 2 };

/**
 * A monthly cost from 1 January 2027, whose id is its name in lower case. `fields` can hold the
 * item's fields, those of its initial schedule, and `amountCents`, `personId` and `isShared`.
 */
export function cost(name, amount, fields = {}) {
  const {
    kind = 'expense',
    startDate = '2027-01-01',
    anchorDate = startDate,
    intervalUnit = 'month',
    intervalCount = 1,
    dayRules,
    months,
    weekendShift,
    amountCents = Math.round(amount * 100),
    personId = 'person-1',
    isShared = false,
    ...itemFields
  } = fields;
  const schedule = { intervalUnit, intervalCount, anchorDate, dayRules, months, weekendShift };
  const item = createItem(
    { id: name.toLowerCase(), kind, name, categoryId: 'uncategorised', end: fields.end },
    { amountCents, schedule, personId, isShared },
    '2027-01-01T09:00:00.000Z',
  );
  return { ...item, startDate, ...itemFields };
}

export const endOn = (date, isRefunded = false) => ({ end: { date, isRefunded } });

export const income = (name, amount, fields = {}) =>
  cost(name, amount, { kind: 'income', ...fields });

export function household(recurringItems = [], tables = {}) {
  const { device, ...empty } = createFirstLaunchState({ languageCode: 'en', currencyCode: 'EUR' });
  const [firstMonth] = recurringItems.map(({ startDate }) => startDate.slice(0, 7)).sort();
  return { ...empty, settings: { ...empty.settings, firstMonth }, recurringItems, ...tables };
}

/** The couple of acceptance check 9. */
export function couple(rentFields = {}) {
  const items = [
    income('Salary', 3000),
    income('Wages', 1000, { personId: PARTNER.id }),
    cost('Rent', 1000, { isShared: true, ...rentFields }),
  ];
  return household(items, {
    people: [...household().people, PARTNER],
    splitSettings: { mode: 'income', customPercentPerson1: 50 },
  });
}

export const createLedger = (items, roundingUnit = 1) => ({ items, roundingUnit });

/** What `item` books in each of `months`, in currency units. */
export const listBookedAmounts = (item, months) =>
  months.map((month) => Math.abs(bookMonth(createLedger([item]), month).availableCents) / 100);

/** The payments of `item` from `from` through `to`, each as due date and currency units. */
export const listPaymentRows = (item, from, to) =>
  listPayments(item, { from, to }).map(({ dueDate, amountCents }) => [dueDate, amountCents / 100]);
