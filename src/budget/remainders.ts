// Tells the rounding remainder of a spread bill apart from a change of its amount.
import type { Entry } from './entries';
import { getCycleLength } from './interval';
import { calculateMonthlyCents } from './rates';

const isPlannedShare = (entry: Entry | undefined): entry is Entry =>
  entry?.basis === 'share' && !entry.isOverridden;

/** Each payment behind a share can leave one rounding unit for each month that it is spread over. */
function countMaxRemainderUnits({ payment: { schedule } }: Entry): number {
  return schedule.months ? schedule.months.length * 12 : getCycleLength(schedule);
}

export function isRoundingDifference(
  before: Entry | undefined,
  after: Entry | undefined,
  unit: number,
) {
  return (
    isPlannedShare(before) &&
    isPlannedShare(after) &&
    before.payment.amountCents === after.payment.amountCents &&
    Math.abs(before.amountCents - after.amountCents) < countMaxRemainderUnits(before) * unit
  );
}

/** The difference between `entry` and its bill's monthly share if rounding causes it, or else 0. */
export function calculateRemainderCents(entry: Entry, roundingUnit: number): number {
  if (!isPlannedShare(entry)) return 0;
  const { amountCents, schedule } = entry.payment;
  const cents = entry.amountCents - calculateMonthlyCents(amountCents, schedule, roundingUnit);
  return Math.abs(cents) < countMaxRemainderUnits(entry) * roundingUnit ? cents : 0;
}
