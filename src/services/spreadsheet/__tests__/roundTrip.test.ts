import * as fc from 'fast-check';

import { cost, household, PARTNER, TODAY } from '../../../../test/builders';
import { previewFile, runAppInRegion } from '../../../../test/spreadsheets';
import { getMonth, shiftDay } from '../../../budget/calendar';
import { isSpread } from '../../../budget/entries';
import { createHistory } from '../../../budget/history';
import { isDayBased, isOneOff } from '../../../budget/interval';
import { listPayments } from '../../../budget/payments';
import { findScheduledDate, moveAnchor } from '../../../budget/schedule';
import { MAX_AMOUNT_CENTS } from '../../../constants/limits';
import { putRows } from '../../../store/rows';
import { selectExportSource } from '../../../store/selectors/spreadsheet';
import { BOOKING_MODES, ITEM_KINDS } from '../../../types/item';
import { INTERVAL_UNITS, WEEKDAY_ORDINALS, WEEKEND_SHIFTS } from '../../../types/schedule';
import { readHousehold } from '../../schema';
import { FORMAT_VERSION } from '../../schema/migrations';
import { encodeCsv } from '../csv';
import { buildItemRows } from '../exportItems';

const optional = (arbitrary) => fc.oneof(fc.constant(undefined), arbitrary);
const anyDayWithin = (min, max) =>
  fc.integer({ min, max }).map((offset) => shiftDay(TODAY, offset));

const anyDayRule = fc.oneof(
  fc.record({ type: fc.constant('dayOfMonth'), day: fc.integer({ min: 1, max: 31 }) }),
  fc.constant({ type: 'lastWorkingDay' }),
  fc.record({
    type: fc.constant('weekday'),
    weekday: fc.nat(6),
    ordinal: fc.constantFrom(...WEEKDAY_ORDINALS),
  }),
);

/** Removes the fields that the unit does not allow, and moves the anchor to a scheduled date. */
function normalizeSchedule(fields) {
  if (isOneOff(fields))
    return { ...fields, intervalCount: 1, dayRules: undefined, months: undefined };
  const anchorMonth = Number(fields.anchorDate.slice(5, 7));
  const schedule = {
    ...fields,
    dayRules: isDayBased(fields) ? undefined : fields.dayRules,
    months: fields.months && [...new Set([...fields.months, anchorMonth])].sort((a, b) => a - b),
  };
  return moveAnchor(schedule, findScheduledDate(schedule, `${getMonth(schedule.anchorDate)}-01`));
}

const anySchedule = fc
  .record({
    intervalUnit: fc.constantFrom('month', ...INTERVAL_UNITS, 'once'),
    intervalCount: fc.oneof(fc.constant(1), fc.integer({ min: 1, max: 14 }), fc.constant(45)),
    anchorDate: fc.oneof(anyDayWithin(-40, 40), anyDayWithin(-800, 800)),
    dayRules: optional(fc.array(anyDayRule, { minLength: 1, maxLength: 2 })),
    months: optional(fc.array(fc.integer({ min: 1, max: 12 }))),
    weekendShift: optional(fc.constantFrom(...WEEKEND_SHIFTS)),
  })
  .map(normalizeSchedule);

const anyEnd = fc.oneof(
  fc.record({ date: anyDayWithin(-30, 1500), isRefunded: fc.boolean() }),
  fc.record({ paymentCount: fc.integer({ min: 1, max: 48 }) }),
);

const anyText = fc.constantFrom(
  'Choir',
  'Müll; "groß", 2×',
  '=1+1',
  '-5',
  "'@home",
  'Total',
  '1200',
  'Income',
  'Mai',
  '🐕',
);

const anyItem = fc
  .record({
    name: anyText,
    note: optional(fc.oneof(anyText, fc.constant('Line 1\nLine 2; 3, 4'))),
    kind: fc.constantFrom(...ITEM_KINDS),
    amountCents: fc.integer({ min: 1, max: MAX_AMOUNT_CENTS }),
    bookingMode: fc.constantFrom(...BOOKING_MODES),
    personId: fc.constantFrom('person-1', PARTNER.id),
    end: optional(anyEnd),
    schedule: anySchedule,
  })
  .map(({ name, schedule, ...fields }) =>
    cost(name, 1, { ...fields, ...schedule, startDate: schedule.anchorDate }),
  );

const anyPausedItem = fc
  .tuple(anyItem, anyDayWithin(-60, 400), optional(fc.nat(200)))
  .map(([item, from, length]) => ({
    ...item,
    pauses: [{ from, to: length === undefined ? undefined : shiftDay(from, length) }],
  }));

const anyRescheduledItem = fc.tuple(anyItem, anySchedule).map(([item, value]) => ({
  ...item,
  schedules: [...item.schedules, { from: getMonth(value.anchorDate), value }],
}));

const anyUndatedIncome = anyItem.map((item) => {
  const startDate = `${getMonth(item.startDate)}-01`;
  const schedule = {
    intervalUnit: 'month',
    intervalCount: 1,
    anchorDate: startDate,
    isUndated: true,
  };
  return { ...item, kind: 'income', startDate, schedules: createHistory(schedule) };
});

function listComingPayments(items, people, today) {
  const payments = items.flatMap((item) => listPayments(item, { from: today, to: '2030-12-31' }));
  const describePayment = (payment) => {
    const { item, dueDate, amountCents, personId } = payment;
    return [
      dueDate,
      item.name,
      item.kind,
      amountCents,
      people.find(({ id }) => id === personId).name,
      isSpread(payment),
      item.note,
    ].join(' ');
  };
  return payments.map(describePayment).sort();
}

describe.each([
  ['en', 'en-US'],
  ['en', 'de-DE'],
  ['de', 'de-DE'],
  ['de', 'de-CH'],
  ['de', 'en-GB'],
])('an export in %s on a phone set to %s', (language, localeTag) => {
  test.each([
    ['any schedule', anyItem],
    ['an income without a day', anyUndatedIncome],
    ['a pause', anyPausedItem],
    ['a planned schedule', anyRescheduledItem],
  ])('gives the same coming payments with %s', async (_, arbitrary) => {
    const app = await runAppInRegion(localeTag, [], { settings: { language } }, { proOwned: true });
    const source = selectExportSource(app.state());
    const people = [...source.people, PARTNER];

    await fc.assert(
      fc.asyncProperty(
        fc.array(arbitrary, { minLength: 1, maxLength: 3 }),
        anyDayWithin(0, 60),
        async (items, today) => {
          const rows = buildItemRows({ ...source, items, people, today });
          const csv = encodeCsv(rows, source.format.region.listSeparator);
          const imported = await previewFile(app, csv, { today });

          // Reading the result as a stored household also proves that it is valid.
          const payload = household(imported.items, {
            people: putRows(source.people, ...imported.people),
          });
          const stored = readHousehold({ version: FORMAT_VERSION, payload }, payload.settings);
          expect(listComingPayments(stored.recurringItems, stored.people, today)).toEqual(
            listComingPayments(items, people, today),
          );
        },
      ),
      { numRuns: 40 },
    );
  });
});
