import { getMonth } from '../budget/calendar';
import { getCentsPaidBy, isEntryShared } from '../budget/entries';
import { bookMonth } from '../budget/month';
import { listSettledMonths } from '../budget/settlements';
import { affectsSplit, findCouple, splitMonth } from '../budget/split';
import { getRoundingUnit } from '../constants/currencies';
import type { Day, Month } from '../types/calendar';
import type { Household } from '../types/household';
import type { RecurringItem } from '../types/item';

interface State extends Household {
  session: { today: Day };
}

function subtractItems(items: RecurringItem[], others: RecurringItem[]): RecurringItem[] {
  const excluded = new Set(others);
  return items.filter((item) => !excluded.has(item));
}

/**
 * Records the previous amount of each booked settlement that a change to the items moves for the
 * first time. The couple may have transferred that amount already, and it cannot be derived later.
 */
export function recordSettlementCorrections<Root extends State>(state: Root, previous: Root) {
  const couple = findCouple(state.people);
  if (!couple || state.recurringItems === previous.recurringItems) return state;

  const itemsBefore = previous.recurringItems.filter(affectsSplit);
  const itemsAfter = state.recurringItems.filter(affectsSplit);
  const removedItems = subtractItems(itemsBefore, itemsAfter);
  const addedItems = subtractItems(itemsAfter, itemsBefore);
  const { splitSettings, settlements: records } = state;
  const roundingUnit = getRoundingUnit(state.settings.currency);

  const serializeEntries = (items: RecurringItem[], month: Month) => {
    const { income, expenses } = bookMonth({ items, roundingUnit }, month);
    return [...income, ...expenses.filter(isEntryShared)]
      .map((entry) => [entry.item.kind, entry.amountCents, getCentsPaidBy(entry, couple[0].id)])
      .join();
  };
  const calculateBalance = (items: RecurringItem[], month: Month) =>
    splitMonth(bookMonth({ items, roundingUnit }, month), couple, splitSettings, roundingUnit)
      .balanceCents;

  const recordedMonths = new Set(records.map(({ month }) => month));
  const thisMonth = getMonth(state.session.today);
  const newRecords = listSettledMonths({ startMonth: splitSettings.startMonth, thisMonth, records })
    .filter((month) => !recordedMonths.has(month))
    // Booking only the changed items rules out most months cheaply.
    .filter(
      (month) => serializeEntries(removedItems, month) !== serializeEntries(addedItems, month),
    )
    .map((month) => ({ month, calculatedCents: calculateBalance(itemsBefore, month) }))
    .filter(
      ({ month, calculatedCents }) => calculatedCents !== calculateBalance(itemsAfter, month),
    );
  return newRecords.length > 0 ? { ...state, settlements: [...records, ...newRecords] } : state;
}
