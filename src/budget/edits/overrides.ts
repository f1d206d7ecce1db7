// Named operations on single payments and shares.
import type { Month } from '../../types/calendar';
import type { PaymentKey, PaymentOverride, RecurringItem, ShareOverride } from '../../types/item';
import { type Entry, listEntryPayments } from '../entries';

/** Keeps the overrides that match `predicate`. Returns undefined if none does. */
export function filterOverrides<Override>(
  overrides: Record<string, Override> | undefined,
  predicate: (key: string, override: Override) => boolean,
): Record<string, Override> | undefined {
  const kept = Object.entries(overrides ?? {}).filter(([key, override]) =>
    predicate(key, override),
  );
  return kept.length > 0 ? Object.fromEntries(kept) : undefined;
}

/** Merges `change` into `overrides[key]`. Omits unset fields, and whatever is then empty. */
function mergeOverride<Override extends object>(
  overrides: Record<string, Override> | undefined,
  key: string,
  change: Override,
): Record<string, Override> | undefined {
  const fields = Object.entries({ ...overrides?.[key], ...change }).filter(
    ([, value]) => value !== undefined && value !== false,
  );
  return fields.length > 0
    ? { ...overrides, [key]: Object.fromEntries(fields) as Override }
    : filterOverrides(overrides, (other) => other !== key);
}

/** Corrects, moves, skips or ticks one payment. A field set to undefined or false is reset. */
export function overridePayment(
  item: RecurringItem,
  key: PaymentKey,
  change: PaymentOverride,
): RecurringItem {
  return { ...item, paymentOverrides: mergeOverride(item.paymentOverrides, key, change) };
}

/** Changes or deletes one month's share. A field set to undefined or false is reset. */
export function overrideShare(
  item: RecurringItem,
  month: Month,
  change: ShareOverride,
): RecurringItem {
  return { ...item, shareOverrides: mergeOverride(item.shareOverrides, month, change) };
}

/** Resets the overrides whose key fails `isKept`. Ticks stay. */
export function resetOverrides(
  item: RecurringItem,
  isKept: (key: string) => boolean,
): RecurringItem {
  let reset: RecurringItem = {
    ...item,
    shareOverrides: filterOverrides(item.shareOverrides, isKept),
  };
  const change = { amountCents: undefined, dueDate: undefined, isSkipped: false };
  for (const key of Object.keys(item.paymentOverrides ?? {})) {
    if (!isKept(key)) reset = overridePayment(reset, key, change);
  }
  return reset;
}

/** Sets the amount of `entry` alone. Its planned amount removes the override. */
export function setEntryAmount(entry: Entry, cents: number): RecurringItem {
  const amountCents = cents === entry.plannedCents ? undefined : cents;
  return entry.basis === 'payment'
    ? overridePayment(entry.item, entry.payment.key, { amountCents })
    : overrideShare(entry.item, entry.month, { amountCents });
}

/** Skips the entry's payment, or deletes its share. */
export function deleteEntry(entry: Entry): RecurringItem {
  return entry.basis === 'payment'
    ? overridePayment(entry.item, entry.payment.key, { isSkipped: true })
    : overrideShare(entry.item, entry.month, { isDeleted: true });
}

/** Restores a deleted share, and the entry's payments if all of them are skipped. */
export function restoreEntry(entry: Entry): RecurringItem {
  const payments = listEntryPayments(entry);
  let { item } = entry;
  if (entry.basis !== 'payment') item = overrideShare(item, entry.month, { isDeleted: false });
  if (payments.every(({ isSkipped }) => isSkipped)) {
    for (const { key } of payments) item = overridePayment(item, key, { isSkipped: false });
  }
  return item;
}
