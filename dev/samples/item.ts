import type { CatalogueRow } from './catalogue';
import type { Random } from './random';
import {
  getCalendarMonth,
  getFirstDay,
  getLastDay,
  getMonthIndex,
  shiftMonth,
} from '../../src/budget/calendar';
import { endItem, pauseItem } from '../../src/budget/edits/lifecycle';
import { deleteEntry, setEntryAmount } from '../../src/budget/edits/overrides';
import { changeAmount } from '../../src/budget/edits/values';
import { listEntries } from '../../src/budget/entries';
import { isOneOff } from '../../src/budget/interval';
import { createItem } from '../../src/budget/newItem';
import { findScheduledDate } from '../../src/budget/schedule';
import { getReferencePayment, getTerms } from '../../src/budget/terms';
import type { Month } from '../../src/types/calendar';
import type { RecurringItem } from '../../src/types/item';

/** Adds a price rise every few years, and sometimes a pause or an end. */
function addHistory(initial: RecurringItem, thisMonth: Month, random: Random): RecurringItem {
  let item = initial;
  for (let age = random.between(70, 100); age >= 0; age -= random.between(18, 40)) {
    const { key } = getReferencePayment(item, shiftMonth(thisMonth, -age));
    const raisedCents = (getTerms(item, key).amountCents * random.between(102, 106)) / 100;
    item = changeAmount(item, key, Math.ceil(raisedCents / 50) * 50);
  }
  const isMinor = item.kind === 'expense' && item.amounts[0].value < 5000;
  const month = shiftMonth(thisMonth, -random.between(1, 60));
  if (isMinor && random.chance(0.15)) return pauseItem(item, month, shiftMonth(month, 2));
  return isMinor && random.chance(0.1)
    ? endItem(item, { date: `${month}-28`, isRefunded: true })
    : item;
}

/** Changes or deletes one entry of the last nine years. */
function addOverride(item: RecurringItem, thisMonth: Month, random: Random): RecurringItem {
  const [entry] = listEntries(
    item,
    getCalendarMonth(getMonthIndex(thisMonth) - random.between(0, 108)),
    1,
  );
  if (!entry) return item;
  if (random.chance(0.25)) return deleteEntry(entry);
  return setEntryAmount(entry, entry.amountCents + random.between(1, 40) * 50);
}

interface Options {
  name: string;
  personId: string;
  thisMonth: Month;
}

export function createSampleItem(
  [englishName, , categoryId, amount, recurrence]: CatalogueRow,
  { name, personId, thisMonth }: Options,
  random: Random,
): RecurringItem {
  const kind = amount > 0 ? 'income' : 'expense';
  const isShared = kind === 'expense' && (categoryId === 'housing' || random.chance(0.6));

  function createFrom(monthOffset: number): RecurringItem {
    const minDate = `${shiftMonth(thisMonth, monthOffset)}-${String(random.between(1, 28)).padStart(2, '0')}`;
    const anchorDate =
      findScheduledDate({ ...recurrence, anchorDate: minDate }, minDate) ?? minDate;
    const terms = {
      amountCents: Math.abs(amount) * 100,
      schedule: { ...recurrence, anchorDate },
      personId,
      isShared,
    };
    const item = createItem(
      { id: random.id(), kind, name, categoryId },
      terms,
      `${minDate}T09:00:00.000Z`,
    );
    return { ...item, remind: amount <= -140 };
  }

  if (isOneOff(recurrence)) return createFrom(2);
  if (englishName === 'Bike lease') return endItem(createFrom(-31), { paymentCount: 48 });

  let item = addHistory(createFrom(-random.between(110, 120)), thisMonth, random);
  item = addOverride(addOverride(item, thisMonth, random), thisMonth, random);
  if (englishName === 'Garage') return { ...item, paidManuallyFrom: getFirstDay(thisMonth) };
  if (englishName !== 'Internet') return item;
  const termEndDate = getLastDay(shiftMonth(thisMonth, 3));
  return {
    ...item,
    contract: { termEndDate, renewalMonths: 12, noticeCount: 1, noticeUnit: 'month' },
  };
}
