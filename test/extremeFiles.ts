// Payloads of format version 1 at and beyond the limits. Each is a function, as they are large.
import { household, PARTNER } from './builders';
import { shiftMonth } from '../src/budget/calendar';
import { MAX_AMOUNT_CENTS } from '../src/constants/limits';

const CREATED_AT = '2027-01-01T09:00:00.000Z';
const DAILY = { intervalUnit: 'day', remind: true };

const createRows = (count, createRow) =>
  Array.from({ length: count }, (_, index) => createRow(index));

function createItem(index, fields) {
  return {
    id: `item-${index}`,
    kind: 'expense',
    name: `Item ${index}`,
    categoryId: 'uncategorised',
    personId: 'person-1',
    amountCents: 1000,
    startDate: '2027-01-01',
    intervalUnit: 'month',
    intervalCount: 1,
    yearlyMode: 'due',
    shared: true,
    remind: false,
    remindDaysBefore: 3,
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    ...fields,
  };
}

function createPayload(itemCount, itemFields = {}, tables = {}) {
  const { people, categories } = household();
  const recurringItems = createRows(itemCount, (index) => createItem(index, itemFields));
  return { people: [...people, PARTNER], categories, recurringItems, entries: [], ...tables };
}

/** Pauses every second month from 1900 on, and starts over at the end of the calendar. */
const createPauses = (count) =>
  createRows(count, (index) => {
    const month = shiftMonth('1900-01', (index % 48_000) * 2);
    return { from: month, to: month };
  });

const createScheduleChanges = (count) =>
  createRows(count, (index) => {
    const from = shiftMonth('1950-01', index);
    return createItem(0, { from, startDate: `${from}-01`, intervalCount: 2 + (index % 11) });
  });

/** Each scenario is a copy of the next, and the last is blank. */
const createScenarioChain = (count) =>
  createRows(count, (index) => ({
    id: `scenario-${index}`,
    name: `Scenario ${index}`,
    baseType: index === count - 1 ? 'blank' : 'copy',
    sourceScenarioId: `scenario-${index + 1}`,
    createdAt: CREATED_AT,
  }));

const createCategories = (count) =>
  createRows(count, (index) => ({
    id: `c${index}`,
    name: `C${index}`,
    color: '#000000',
    isSystem: false,
  }));

export const ACCEPTED_PAYLOADS = {
  'an item that ends on 9999-12-31': () => createPayload(1, { ...DAILY, endDate: '9999-12-31' }),
  'an item that starts on 9999-12-31': () =>
    createPayload(1, { ...DAILY, startDate: '9999-12-31' }),
  'an item created at the end of 9999': () =>
    createPayload(1, { createdAt: '9999-12-31T23:59:00-12:00' }),
  'a split that is open since 1900': () =>
    createPayload(
      400,
      { startDate: '1900-01-01', createdAt: '1900-01-01T00:00:00+14:00' },
      { splitSettings: { mode: 'equal', customPercentPerson1: 50, openMonth: '1900-01' } },
    ),
  '4,000 items that are paused for 8,000 years': () =>
    createPayload(4000, {
      startDate: '1900-01-01',
      endDate: '9999-10-31',
      pauses: [{ from: '1900-02', to: '9999-11' }],
    }),
  '4,000 items whose next schedule begins in 9999': () =>
    createPayload(4000, {
      startDate: '2026-01-01',
      endDate: '9998-12-31',
      changes: [createItem(0, { ...DAILY, from: '2026-06', startDate: '9999-01-01' })],
    }),
  '100 items with 1,000 pauses each': () =>
    createPayload(100, { startDate: '1900-01-01', pauses: createPauses(1000) }),
  '40 items with 1,000 schedule changes each': () =>
    createPayload(40, {
      startDate: '1900-01-01',
      yearlyMode: 'spread',
      changes: createScheduleChanges(1000),
    }),
  '500 chained scenarios': () => createPayload(1, {}, { scenarios: createScenarioChain(500) }),
  '4,000 daily items with reminders': () => createPayload(4000, DAILY),
  '15,000 items': () => createPayload(15_000),
};

/** Each row is a description, the limit that it exceeds, and the payload. */
export const REFUSED_PAYLOADS = [
  ['40,000 daily items', 'itemCount', () => createPayload(40_000, DAILY)],
  ['5,000 daily items', 'monthlyPaymentCount', () => createPayload(5000, DAILY)],
  ['90,000 pauses', 'itemChangeCount', () => createPayload(1, { pauses: createPauses(90_000) })],
  [
    '2,000 chained scenarios',
    'scenarioCount',
    () => createPayload(1, {}, { scenarios: createScenarioChain(2000) }),
  ],
  [
    '1,001 categories',
    'categoryCount',
    () => createPayload(0, {}, { categories: createCategories(1001) }),
  ],
  [
    '3,000 daily items of the largest amount',
    'yearlyCents',
    () => createPayload(3000, { ...DAILY, amountCents: MAX_AMOUNT_CENTS }),
  ],
  ['an id of 19 MB', 'byteCount', () => createPayload(1, { id: 'ä'.repeat(9_500_000) })],
];

export const encodeVersion1 = (payload, fields = {}) =>
  JSON.stringify({ format: 'fixedcosts-backup', version: 1, encrypted: false, payload, ...fields });
