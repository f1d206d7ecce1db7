import { compareText, indexById } from '../../../budget/collections';
import { countMonthlyPayments } from '../../../budget/householdLimits';
import { bookMonth } from '../../../budget/month';
import { affectsSplit, findCouple, splitMonth } from '../../../budget/split';
import { DEFAULT_CURRENCY, getRoundingUnit } from '../../../constants/currencies';
import type { Month } from '../../../types/calendar';
import {
  type PastSplitRule,
  type SettlementRecord,
  SPLIT_MODES,
  type SplitRule,
} from '../../../types/split';
import type { Tables } from '../tables';
import type { SettlementEntryV1, SettlementV1, SplitSettingsV1 } from './readers';

/** Bounds the migration's time. It covers ten years of 4,000 monthly items. */
const MAX_BOOKED_PAYMENT_COUNT = 500_000;

interface Source extends Pick<Tables, 'people' | 'recurringItems' | 'settings'> {
  splitSettings: SplitSettingsV1;
  settlements: SettlementV1[];
  entries: SettlementEntryV1[];
}

/**
 * Version 1 stored each settlement's amount, but not its mode. A settlement that one of the modes
 * reproduces gets that mode and follows corrections from now on. Any other keeps its amount.
 * Months before `openMonth` that have no settlement stay without one.
 */
export function migrateSplit(source: Source): Pick<Tables, 'splitSettings' | 'settlements'> {
  const { openMonth: startMonth, ...currentRule } = source.splitSettings;
  const couple = findCouple([...source.people].sort((a, b) => a.order - b.order));
  if (!couple) return { splitSettings: currentRule, settlements: [] };

  const roundingUnit = getRoundingUnit(source.settings.currency ?? DEFAULT_CURRENCY);
  const ledger = { items: source.recurringItems.filter(affectsSplit), roundingUnit };
  const maxBookedMonthCount = MAX_BOOKED_PAYMENT_COUNT / countMonthlyPayments(ledger.items);
  const candidates = [currentRule, ...SPLIT_MODES.map((mode) => ({ ...currentRule, mode }))];
  const findRule = (month: Month, balanceCents: number): SplitRule | undefined => {
    const booked = bookMonth(ledger, month);
    return candidates.find(
      (rule) => splitMonth(booked, couple, rule, roundingUnit).balanceCents === balanceCents,
    );
  };

  const entriesById = indexById(source.entries);
  const sorted = [...source.settlements].sort((a, b) => compareText(a.month, b.month));
  const settlements: SettlementRecord[] = [];
  const pastRules: PastSplitRule[] = [];
  sorted.forEach(({ month, fromPersonId, amountCents, entryId }, index) => {
    const applySign = (cents: number) => (fromPersonId === couple[0].id ? 0 - cents : cents);
    const entry = entriesById.get(entryId);
    const record: SettlementRecord = { month, calculatedCents: applySign(amountCents) };
    const shownCents = applySign(entry?.amountCents ?? amountCents);
    const isRecent = sorted.length - index <= maxBookedMonthCount;
    const rule = isRecent ? findRule(month, record.calculatedCents) : undefined;

    if (!rule || shownCents !== record.calculatedCents) record.amountCents = shownCents;
    if (entry?.deleted) record.isDeleted = true;
    settlements.push(record);
    if (rule && pastRules.at(-1)?.mode === rule.mode) pastRules.pop();
    if (rule) pastRules.push({ ...rule, through: month });
  });
  return { splitSettings: { ...currentRule, startMonth, pastRules }, settlements };
}
