import { listMonths, shiftMonth } from './calendar';
import { compareText, pickEarlier, pickLater } from './collections';
import type { MonthSplit } from './split';
import { MONTH_REACH } from '../constants/limits';
import type { Month } from '../types/calendar';
import type { SettlementRecord } from '../types/split';

/** The transfer that evens out a month. Amounts have the sign of `MonthSplit.balanceCents`. */
export interface Settlement {
  month: Month;
  amountCents: number;
  /** The amount that follows from the month's entries as they are now. */
  calculatedCents: number;
  isForecast: boolean;
  record?: SettlementRecord;
}

export interface SettlementContext {
  startMonth: Month | undefined;
  thisMonth: Month;
  records: readonly SettlementRecord[];
}

/** A wrong clock can leave `startMonth` after `thisMonth`. The split is then on from `thisMonth`. */
const isSplitOn = ({ startMonth, thisMonth }: SettlementContext, month: Month) =>
  startMonth !== undefined && month >= pickEarlier(startMonth, thisMonth);

const isForecastMonth = (context: SettlementContext, month: Month) =>
  isSplitOn(context, month) && month >= context.thisMonth;

/** Returns `undefined` if the split was off in `month`. */
export function deriveSettlement(
  context: SettlementContext,
  month: Month,
  getSplit: (month: Month) => MonthSplit,
): Settlement | undefined {
  const isForecast = isForecastMonth(context, month);
  const record = isForecast ? undefined : context.records.find((row) => row.month === month);
  if (!record && !isSplitOn(context, month)) return undefined;
  const calculatedCents = getSplit(month).balanceCents;
  const keptCents = record?.amountCents ?? (record?.isDeleted ? record.calculatedCents : undefined);
  return { month, amountCents: keptCents ?? calculatedCents, calculatedCents, isForecast, record };
}

/** The months with a booked settlement, newest first. Only records go beyond `MONTH_REACH`. */
export function listSettledMonths(context: SettlementContext): Month[] {
  const { thisMonth, startMonth = thisMonth, records } = context;
  const months = new Set([
    ...listMonths(pickLater(startMonth, shiftMonth(thisMonth, -MONTH_REACH)), thisMonth),
    ...records.map(({ month }) => month).filter((month) => !isForecastMonth(context, month)),
  ]);
  return [...months].sort((a, b) => compareText(b, a));
}

export const isSettlementEdited = ({ record }: Settlement): boolean =>
  record?.amountCents !== undefined && record.amountCents !== record.calculatedCents;

/** With the calculated amount as `amountCents`, the settlement follows corrections again. */
export function editSettlement(settlement: Settlement, amountCents: number): SettlementRecord {
  const { month, calculatedCents } = settlement;
  return amountCents === calculatedCents
    ? { month, calculatedCents }
    : { month, calculatedCents, amountCents };
}

export function deleteSettlement({ month, calculatedCents, record }: Settlement): SettlementRecord {
  return { ...record, month, calculatedCents, isDeleted: true };
}
