import { assertCondition } from './assertions';
import { type Fields, flag, integer, list, oneOf, optional, record } from './readers';
import { month } from './values';
import {
  type PastSplitRule,
  type SettlementRecord,
  SPLIT_MODES,
  type SplitRule,
  type SplitSettings,
} from '../../types/split';

export const SPLIT_RULE_FIELDS: Fields<SplitRule> = {
  mode: oneOf(SPLIT_MODES),
  customPercentPerson1: integer(0, 100),
};

const readRuleList = list(record<PastSplitRule>({ ...SPLIT_RULE_FIELDS, through: month }));

function readPastRules(raw: unknown): PastSplitRule[] {
  const rules = readRuleList(raw);
  rules.forEach(({ through }, index) => {
    const previous = rules[index - 1];
    assertCondition(!previous || through > previous.through, 'invalid', through, [
      index,
      'through',
    ]);
  });
  return rules;
}

export const readSplitSettings = record<SplitSettings>({
  ...SPLIT_RULE_FIELDS,
  startMonth: optional(month),
  pendingStartMonth: optional(month),
  pendingStartDay: optional(integer(1, 31)),
  pastRules: optional(readPastRules),
});

const signedAmount = integer(Number.MIN_SAFE_INTEGER, Number.MAX_SAFE_INTEGER, 'amount');

export const readSettlementRecord = record<SettlementRecord>({
  month,
  calculatedCents: signedAmount,
  amountCents: optional(signedAmount),
  isDeleted: optional(flag),
});
