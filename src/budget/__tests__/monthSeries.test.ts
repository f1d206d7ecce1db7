import * as fc from 'fast-check';

import { anyItems, anyMonth } from '../../../test/arbitraries';
import { createLedger, PARTNER } from '../../../test/builders';
import { anyItemEdit, applyItemEdit } from '../../../test/itemEdits';
import { listMonthsFrom, shiftMonth } from '../calendar';
import { getCentsPaidBy } from '../entries';
import { bookMonth } from '../month';
import { listMonthTotals, mapItemMonths } from '../monthSeries';

const anyEditedItem = fc
  .tuple(anyItems(1), fc.array(anyItemEdit, { maxLength: 5 }))
  .map(([[item], edits]) =>
    edits.reduce((edited, edit) => applyItemEdit(edited, edit)?.item ?? edited, item),
  );

const anyRange = anyMonth.map((month) => ({ firstMonth: shiftMonth(month, -12), monthCount: 60 }));

const bookRange = (items, { firstMonth, monthCount }) =>
  listMonthsFrom(firstMonth, monthCount).map((month) => bookMonth(createLedger(items), month));

test('reused months have the amounts and payers that bookMonth gives, after any edits', () => {
  const summarize = (entries) =>
    entries.map((entry) => [entry.amountCents, getCentsPaidBy(entry, PARTNER.id)]);
  fc.assert(
    fc.property(anyEditedItem, anyRange, (item, range) => {
      const expected = bookRange([item], range).map(({ income, expenses }) =>
        summarize([...income, ...expenses]),
      );
      expect(mapItemMonths(item, range, 1, summarize)).toEqual(expected);
    }),
    { numRuns: 500 },
  );
});

test('listMonthTotals gives the totals of bookMonth', () => {
  fc.assert(
    fc.property(anyItems(8), anyRange, (items, range) => {
      expect(bookRange(items, range)).toMatchObject(listMonthTotals(createLedger(items), range));
    }),
    { numRuns: 20 },
  );
});
