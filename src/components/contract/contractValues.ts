import type { TFunction } from 'i18next';
import { object } from 'yup';

import { MAX_INTERVAL_COUNT, MAX_NOTE_LENGTH } from '../../constants/limits';
import type { Day } from '../../types/calendar';
import type { Contract, RecurringItem } from '../../types/item';
import { parseWholeNumber, textRule, wholeNumberRule } from '../forms/rules';

export const RENEWALS = ['yearly', 'monthly', 'custom', 'never'] as const;

export type ContractFields = Pick<RecurringItem, 'contract' | 'note'>;

export interface ContractChoices {
  /** Undefined while the item has no term. */
  termEndDate: Day | undefined;
  renewal: (typeof RENEWALS)[number];
  noticeUnit: Contract['noticeUnit'];
}

export interface ContractTexts {
  renewalMonths: string;
  noticeCount: string;
  note: string;
}

export function getRenewal({ renewalMonths }: Contract): ContractChoices['renewal'] {
  if (!renewalMonths) return 'never';
  if (renewalMonths === 12) return 'yearly';
  return renewalMonths === 1 ? 'monthly' : 'custom';
}

export function getContractChoices({ contract }: ContractFields): ContractChoices {
  return {
    termEndDate: contract?.termEndDate,
    renewal: contract ? getRenewal(contract) : 'yearly',
    noticeUnit: contract?.noticeUnit ?? 'month',
  };
}

export function getContractTexts({ contract, note = '' }: ContractFields): ContractTexts {
  return {
    renewalMonths: String(contract?.renewalMonths ?? 24),
    noticeCount: String(contract?.noticeCount ?? 1),
    note,
  };
}

/** A field that `choices` hides accepts any text. */
export function createContractSchema(t: TFunction, { termEndDate, renewal }: ContractChoices) {
  const anyText = textRule(() => undefined);
  return object({
    renewalMonths:
      termEndDate && renewal === 'custom' ? wholeNumberRule(t, 1, MAX_INTERVAL_COUNT) : anyText,
    noticeCount: termEndDate ? wholeNumberRule(t, 0, MAX_INTERVAL_COUNT) : anyText,
    note: textRule((text) =>
      text.trim().length > MAX_NOTE_LENGTH
        ? t('forms.nameTooLong', { max: MAX_NOTE_LENGTH })
        : undefined,
    ),
  });
}

/** Returns undefined without a term, or while a number is invalid. */
export function parseContract(
  { termEndDate, renewal, noticeUnit }: ContractChoices,
  texts: Omit<ContractTexts, 'note'>,
): Contract | undefined {
  const noticeCount = parseWholeNumber(texts.noticeCount, 0, MAX_INTERVAL_COUNT);
  const custom = parseWholeNumber(texts.renewalMonths, 1, MAX_INTERVAL_COUNT);
  if (!termEndDate || noticeCount === undefined || (renewal === 'custom' && !custom)) {
    return undefined;
  }
  const renewalMonths = { yearly: 12, monthly: 1, custom, never: undefined }[renewal];
  return { termEndDate, renewalMonths, noticeCount, noticeUnit };
}
