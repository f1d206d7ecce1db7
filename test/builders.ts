import { indexEdits } from '../src/budget/edits';
import { INTERVAL_PRESETS } from '../src/budget/interval';
import { blankItem } from '../src/budget/itemEdit';
import { bookMonth } from '../src/budget/month';
import { firstLaunchState } from '../src/store/firstLaunch';

export const TODAY = '2027-01-07';
export const THIS_MONTH = '2027-01';
export const { quarterly, yearly } = INTERVAL_PRESETS;
export const fortnightly = { intervalUnit: 'week', intervalCount: 2 };
export const PARTNER = { id: 'person-2', name: 'Partner', color: '#BB8FCE', order: 2 };

/** A monthly cost from 1 January 2027. Its id is its name in lower case. */
export function cost(name, amount, fields = {}) {
  const given = {
    id: name.toLowerCase(),
    kind: fields.kind ?? 'expense',
    categoryId: 'uncategorised',
    personId: 'person-1',
    startDate: '2027-01-01',
  };
  return {
    ...blankItem(given, '2027-01-01T09:00:00.000Z'),
    name,
    amountCents: Math.round(amount * 100),
    ...fields,
  };
}

export const income = (name, amount, fields = {}) =>
  cost(name, amount, { kind: 'income', ...fields });

/** A stored override or tombstone. `slot` is a month, or a due date. */
export function entryEdit(itemId, slot, fields) {
  const month = slot.slice(0, 7);
  const dueDate = slot === month ? `${month}-01` : slot;
  return {
    id: `${itemId}@${slot}`,
    kind: 'regular',
    itemId,
    month,
    dueDate,
    amountCents: 1,
    overridden: 'amountCents' in fields,
    deleted: false,
    ...fields,
  };
}

export function household(recurringItems = [], tables = {}) {
  const { device, ...empty } = firstLaunchState({ languageCode: 'en', currencyCode: 'EUR' });
  return { ...empty, recurringItems, ...tables };
}

/** The couple of acceptance check 9. */
export function couple(rentFields = {}) {
  const items = [
    income('Salary', 3000),
    income('Wages', 1000, { personId: PARTNER.id }),
    cost('Rent', 1000, { shared: true, ...rentFields }),
  ];
  return household(items, {
    people: [...household().people, PARTNER],
    splitSettings: { mode: 'income', customPercentPerson1: 50 },
  });
}

export const ledgerOf = (items, entries = []) => ({ items, edits: indexEdits(entries) });

/** An item's fixed costs in each of some months, in currency units. */
export const booked = (item, months, entries = []) =>
  months.map((month) => bookMonth(ledgerOf([item], entries), month).expenseCents / 100);
