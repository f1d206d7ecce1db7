// Properties over random sequences of edits. Expected values come from the naive model.
import * as fc from 'fast-check';

import { anyAmount, anyCommonSchedule, anyDay } from '../../../test/arbitraries';
import { cost, createLedger, TODAY } from '../../../test/builders';
import { anyItemEdit, applyItemEdit } from '../../../test/itemEdits';
import { evaluateItem } from '../../../test/naiveModel';
import { readItem } from '../../services/schema/item';
import { listMonthsFrom } from '../calendar';
import { sumBy } from '../collections';
import { previewEdit } from '../edits/preview';
import { bookMonth } from '../month';
import { countAsRunning } from '../newItem';
import { listPayments } from '../payments';

const MONTHS = listMonthsFrom('2024-01', 72);
const RANGE = { from: '2024-01-01', to: '2029-12-31' };

const anyItem = fc
  .tuple(anyCommonSchedule, anyAmount, fc.constantFrom('spread', 'due'), fc.boolean())
  .map(([schedule, amountCents, bookingMode, isRunning]) => {
    const item = cost('Bill', 1, {
      ...schedule,
      startDate: schedule.anchorDate,
      amountCents,
      bookingMode,
    });
    return isRunning ? countAsRunning(item, TODAY) : item;
  });

/** Calls `check` with the item before each edit, and with the result of `applyItemEdit`. */
function assertAfterEachEdit(check, items = anyItem, edits = anyItemEdit) {
  fc.assert(
    fc.property(
      items,
      fc.array(edits, { minLength: 1, maxLength: 10, size: 'max' }),
      (initial, steps) => {
        let item = initial;
        for (const step of steps) {
          const result = applyItemEdit(item, step);
          if (!result) continue;
          check(item, result);
          item = result.item;
        }
      },
    ),
    { numRuns: 60 },
  );
}

const formatPayment = ({ dueDate, amountCents, cents = amountCents, personId }) =>
  `${dueDate} ${cents} ${personId}`;

const listExpectedPayments = (item) =>
  evaluateItem(item).payments.filter(
    ({ dueDate, isSkipped }) => !isSkipped && dueDate >= RANGE.from && dueDate <= RANGE.to,
  );

const getMonthCents = (item, month) => bookMonth(createLedger([item]), month).expenseCents;

test('payments equal those of the naive model', () => {
  assertAfterEachEdit((_, { item }) => {
    expect(listPayments(item, RANGE).map(formatPayment).sort()).toEqual(
      listExpectedPayments(item).map(formatPayment).sort(),
    );
  });
});

test('month totals equal those of the naive model', () => {
  assertAfterEachEdit((_, { item }) => {
    const months = MONTHS.filter((month) => !item.shareOverrides?.[month]);
    expect(months.map((month) => getMonthCents(item, month))).toEqual(
      months.map(evaluateItem(item).getMonthCents),
    );
  });
});

/** Removes the three exceptions: uncounted months, share overrides and refunds. */
function removeExceptions(item) {
  const { payments } = evaluateItem(item);
  const firstDate = payments[0]?.day.text ?? '2033-01-01';
  const lastUncountedDate = new Date(Date.parse(firstDate) - 1).toISOString().slice(0, 10);
  const laterPauses = item.pauses
    .filter(({ from }) => from > firstDate)
    .map((pause) => ({
      ...pause,
      formerEnd: pause.formerEnd && { ...pause.formerEnd, isRefunded: false },
    }));
  const endsByCount = item.end?.paymentCount && payments.at(-1)?.day.text < '2028';
  return {
    ...item,
    shareOverrides: undefined,
    end: endsByCount ? item.end : { date: item.end?.date ?? '2029-06-30', isRefunded: false },
    pauses: [{ from: '1900-01-01', to: lastUncountedDate }, ...laterPauses],
  };
}

test('shares add up to payments, apart from the three exceptions', () => {
  assertAfterEachEdit((_, { item: edited }) => {
    // An average is not a share of any payment, so day and week units are checked in due mode.
    const hasAverage = edited.schedules.some(({ value }) =>
      ['day', 'week'].includes(value.intervalUnit),
    );
    const item = removeExceptions(hasAverage ? { ...edited, bookingMode: 'due' } : edited);
    const paidCents = sumBy(evaluateItem(item).payments, ({ cents, isSkipped }) =>
      isSkipped ? 0 : cents,
    );
    expect(sumBy(listMonthsFrom('2022-01', 100), (month) => getMonthCents(item, month))).toBe(
      paidCents,
    );
  });
});

test('no payment before a change moves', () => {
  assertAfterEachEdit((before, { item, from }) => {
    if (!from) return;
    // A new schedule can begin ahead of the payment that it replaces.
    const newAnchors = item.schedules
      .filter(({ value }) => !before.schedules.some((change) => change.value === value))
      .map(({ value }) => value.anchorDate.slice(0, 7));
    const [firstKey] = [from, ...newAnchors].sort();
    const listEarlier = (variant) =>
      listExpectedPayments(variant)
        .filter(({ key }) => key < firstKey)
        .map(formatPayment);
    expect(listEarlier(item)).toEqual(listEarlier(before));
  });
});

test('a typed due date is scheduled', () => {
  assertAfterEachEdit((_, { item, typedDate }) => {
    if (!typedDate) return;
    const { payments } = evaluateItem({ ...item, pauses: [], end: undefined });
    expect(payments.map(({ day }) => day.text)).toContain(typedDate);
  });
});

test('a typed amount applies to the first payment of the change', () => {
  assertAfterEachEdit((_, { item, from, edit, typedDate }) => {
    if (!edit?.amountCents || !from || (edit.schedule && !typedDate)) return;
    const { payments } = evaluateItem({ ...item, pauses: [], end: undefined });
    const first = payments.findLast(({ key, day }) =>
      typedDate ? day.text === typedDate : key === from,
    );
    expect(first?.plannedCents ?? edit.amountCents).toBe(edit.amountCents);
  });
});

test('an edit of one history leaves the others', () => {
  assertAfterEachEdit((before, { item, history }) => {
    if (!history) return;
    for (const name of ['amounts', 'schedules', 'payers', 'shared'].filter(
      (other) => other !== history,
    )) {
      // A payment's key follows its date into another month, and takes its changes along.
      const getComparable = (change) =>
        history === 'schedules' && name !== 'shared' ? change.value : change;
      expect(item[name].map(getComparable)).toEqual(before[name].map(getComparable));
    }
  });
});

test('a monthly item has exactly one payment in each running month', () => {
  const anyMonthlyItem = anyDay.map((startDate) => cost('Rent', 900, { startDate }));
  const anyMonthlyEdit = anyItemEdit.filter(
    ({ name }) => !['schedule', 'plan', 'replacePlans'].includes(name),
  );
  assertAfterEachEdit(
    (_, { item }) => {
      const { payments } = evaluateItem({ ...item, pauses: [], end: undefined });
      expect(
        payments.map(({ day }) => day.month).filter((month) => MONTHS.includes(month)),
      ).toEqual(MONTHS.filter((month) => month >= item.startDate.slice(0, 7)));
    },
    anyMonthlyItem,
    anyMonthlyEdit,
  );
});

test('the previewed months equal the saved ones', () => {
  assertAfterEachEdit((before, { item }) => {
    const { months: runs } = previewEdit(before, item, TODAY, 1);
    const months = MONTHS.filter((month) => !item.shareOverrides?.[month]);
    const saved = readItem(JSON.parse(JSON.stringify(item)));
    expect(
      months.map((month) => runs.findLast(({ from }) => from <= month)?.afterCents ?? 0),
    ).toEqual(months.map(evaluateItem(saved).getMonthCents));
  });
});

test('the previewed payments turn the earlier payments into the saved ones', () => {
  assertAfterEachEdit((before, { item }) => {
    const diffs = previewEdit(before, item, TODAY, 1).payments;
    const listRows = (variant, side) =>
      [...listExpectedPayments(variant), ...diffs.flatMap((diff) => diff[side] ?? [])]
        .filter(({ dueDate }) => dueDate >= RANGE.from && dueDate <= RANGE.to)
        .map(formatPayment)
        .sort();
    expect(listRows(before, 'after')).toEqual(listRows(item, 'before'));
  });
});
