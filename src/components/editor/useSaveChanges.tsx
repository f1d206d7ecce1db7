import { applyItemFields, buildTermsEdit, getTrialEndDate } from './buildItem';
import { PreviewSheet } from './PreviewSheet';
import { ScopeSheet } from './ScopeSheet';
import type { Submission } from './useItemForm';
import { removeSupersededPlans } from '../../budget/edits/plannedFrequencies';
import { summarizeEdit } from '../../budget/edits/previewSummary';
import { findScopeOptions } from '../../budget/edits/scopes';
import { applyTermsEdit } from '../../budget/edits/termsEdit';
import { getFirstOccurrence } from '../../budget/terms';
import { useRootSelector } from '../../hooks/store';
import { useSaveItem } from '../../hooks/useSaveItem';
import { useTranslation } from '../../i18n/useTranslation';
import { selectRoundingUnit } from '../../store/selectors/household';
import type { RecurringItem } from '../../types/item';
import { usePresent } from '../common/OverlayHost';

/** Moves a trial's end along with the first payment. */
function alignTrialEnd(before: RecurringItem, after: RecurringItem): RecurringItem {
  const firstDate = getFirstOccurrence(after).scheduledDate;
  const isMoved = after.trialEndDate && firstDate !== getFirstOccurrence(before).scheduledDate;
  return isMoved ? { ...after, trialEndDate: getTrialEndDate(firstDate) } : after;
}

/**
 * Returns a function that saves the form of a stored item, after at most one sheet. It resolves to
 * false if the user closes that sheet.
 */
export function useSaveChanges() {
  const { t } = useTranslation();
  const present = usePresent();
  const saveItem = useSaveItem();
  const roundingUnit = useRootSelector(selectRoundingUnit);

  async function confirmChanges({ form, texts }: Submission): Promise<RecurringItem | undefined> {
    const { item: stored, today } = form;
    const edit = buildTermsEdit(form, texts);
    const updated = removeSupersededPlans(applyItemFields(form, texts), edit, today);
    const options = findScopeOptions(updated, edit, today);
    if (options) {
      return present<RecurringItem>((close) => (
        <ScopeSheet
          stored={stored}
          updated={updated}
          edit={edit}
          options={options}
          onClose={close}
        />
      ));
    }

    const edited = applyTermsEdit(updated, edit);
    const { changedPastMonthCount, dropped } = summarizeEdit(stored, edited, today, roundingUnit);
    const dropsChanges = Object.values(dropped).some((changes) => changes.length > 0);
    if (changedPastMonthCount === 0 && !dropsChanges) return edited;
    const title = t(
      changedPastMonthCount > 0 ? 'editor.scope.pastTitle' : 'editor.scope.dropTitle',
    );
    return present<RecurringItem>((close) => (
      <PreviewSheet title={title} before={stored} after={edited} onClose={close} />
    ));
  }

  return async (submission: Submission): Promise<boolean> => {
    const edited = await confirmChanges(submission);
    if (!edited) return false;
    saveItem(alignTrialEnd(submission.form.item, edited), t('editor.saved', { name: edited.name }));
    return true;
  };
}
