import { findCancelDeadline } from '../../budget/contracts';
import { useFormat, useToday } from '../../hooks/store';
import { useTranslation } from '../../i18n/useTranslation';
import type { RecurringItem } from '../../types/item';

const MAX_EXCERPT_LENGTH = 36;

function createExcerpt(note: string): string {
  const characters = Array.from(note.replace(/\s+/g, ' '));
  const excerpt = characters.slice(0, MAX_EXCERPT_LENGTH).join('');
  return characters.length > MAX_EXCERPT_LENGTH ? `${excerpt}…` : excerpt;
}

/** One line for the "Contract and note" row. `item` need not be stored. */
export function useContractSummary(item: RecurringItem): string {
  const { t } = useTranslation();
  const format = useFormat();
  const deadline = findCancelDeadline(item, useToday());
  if (deadline) return t('contracts.cancelBy', { day: format.day(deadline.date) });
  if (item.note) return createExcerpt(item.note);
  return t(item.contract ? 'contracts.noDeadline' : 'contracts.optional');
}
