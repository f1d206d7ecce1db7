import { getCorrectionStart, type ScopeOptions } from '../../budget/edits/scopes';
import { getDefaultScope, type TermsEdit } from '../../budget/edits/termsEdit';
import type { Occurrence } from '../../budget/occurrences';
import { findNextPayment } from '../../budget/payments';
import { getFirstOccurrence, getTerms } from '../../budget/terms';
import { useFormat, useToday } from '../../hooks/store';
import { useTranslation } from '../../i18n/useTranslation';
import type { Day } from '../../types/calendar';
import type { RecurringItem } from '../../types/item';

/** The wording of the scope sheet. `otherStart` is the payment picked for "another payment". */
export function useScopeLabels(
  item: RecurringItem,
  edit: TermsEdit,
  { correction }: ScopeOptions,
  otherStart?: Occurrence,
) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const { shown, ...changes } = edit;
  const editsOnly = (name: keyof typeof changes) =>
    Object.keys(changes).every((changed) => changed === name);
  const start = getDefaultScope(item, edit);

  function getTitle(): string {
    if (!editsOnly('amountCents') || !edit.amountCents) return t('editor.scope.title');
    return t(`editor.scope.amountTitle.${item.kind}`, { amount: format.money(edit.amountCents) });
  }

  function formatStart(day: Day): string {
    return t('editor.scope.from', {
      date: editsOnly('isShared') ? format.month(day) : format.day(day),
    });
  }

  function describeDefaultStart(): string {
    if (start.key === getFirstOccurrence(item).key) return t('editor.scope.firstPayment');
    if (start.key === findNextPayment(item, today)?.key) return t('editor.scope.nextPayment');
    return t('editor.scope.earlierStay');
  }

  function getCorrectionLabel(): string {
    const month = format.shortMonth(getCorrectionStart(item, edit, correction));
    if (!editsOnly('amountCents')) return t('editor.scope.correction', { month });
    const amount = format.money(getTerms(item, shown.key).amountCents);
    return t('editor.scope.amountCorrection', { amount, month });
  }

  const typedDate = edit.schedule?.anchorDate ?? start.scheduledDate;
  return {
    title: getTitle(),
    rows: {
      default: { label: formatStart(typedDate), detail: describeDefaultStart() },
      postponed: {
        label: t('editor.scope.postponed', { date: format.day(typedDate) }),
        detail: t('editor.scope.postponedDetail'),
      },
      other: otherStart
        ? { label: formatStart(otherStart.scheduledDate), detail: t('editor.scope.otherDetail') }
        : { label: t('editor.scope.other') },
      correction: { label: getCorrectionLabel(), detail: t('editor.scope.correctionDetail') },
    },
  };
}
