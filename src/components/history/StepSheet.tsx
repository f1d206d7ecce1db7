import { useState } from 'react';
import { shallowEqual } from 'react-redux';

import { StepStartField } from './StepStartField';
import { StepValueFields } from './StepValueFields';
import { useAmountInput } from './useAmountInput';
import { useStepTexts } from './useStepTexts';
import { correctStep, getStepOrigin, moveStep, removeStep } from '../../budget/edits/steps';
import { canMoveStep, getStepTerms, type HistoryStep } from '../../budget/historySteps';
import { useTranslation } from '../../i18n/useTranslation';
import { Note } from '../common/Note';
import { PressGuard } from '../common/PressGuard';
import { FormAmount } from '../forms/FormFields';
import { type EditAction, EditActionChoice } from '../items/EditActionChoice';
import { ItemEditSheet, type ItemSheetProps } from '../items/ItemEditSheet';

const ACTIONS = ['change', 'move', 'remove'] as const;

/** Corrects, moves or removes one step of an item's history. */
export function StepSheet({ item, step, onClose }: ItemSheetProps & { step: HistoryStep }) {
  const { t } = useTranslation();
  const { title, detail } = useStepTexts(item, step);
  const [action, setAction] = useState<EditAction>('change');
  const [initialTerms] = useState(() => getStepTerms(item, step));
  const [terms, setTerms] = useState(initialTerms);
  const amount = useAmountInput(initialTerms.amountCents);
  const origin = getStepOrigin(item, step);
  const [target, setTarget] = useState(origin);

  const corrected = { ...terms, amountCents: amount.cents ?? terms.amountCents };
  const isCorrected = !shallowEqual(corrected, initialTerms);
  const isMoved = target.key !== origin.key;
  const hasAmountField = action === 'change' && step.name === 'amounts';

  function applyEdit() {
    if (action === 'remove') return removeStep(item, step);
    if (action === 'move') return isMoved ? moveStep(item, step, target) : item;
    return isCorrected ? correctStep(item, step, corrected) : item;
  }

  return (
    <ItemEditSheet
      title={title}
      item={item}
      edited={applyEdit()}
      savedMessage={t(`history.stepSaved.${action}`)}
      submitLabel={action === 'remove' ? t('history.remove') : undefined}
      isDirty={amount.isDirty || isCorrected || isMoved}
      handleSubmit={hasAmountField ? amount.handleSubmit : undefined}
      onClose={onClose}
    >
      <Note>{detail}</Note>
      {canMoveStep(step) && (
        <EditActionChoice actions={ACTIONS} value={action} onChange={setAction} />
      )}
      {hasAmountField && (
        <FormAmount
          control={amount.control}
          name="amount"
          label={t('forms.amount')}
          selectTextOnFocus
          testID="step-amount"
        />
      )}
      {action === 'change' && (
        <StepValueFields name={step.name} terms={terms} onChange={setTerms} />
      )}
      {action === 'move' && (
        <StepStartField item={item} step={step} value={target} onChange={setTarget} />
      )}
      {action !== 'change' && step.name === 'schedules' && step.startsFrequency && (
        <Note>{t('history.includesPrice')}</Note>
      )}
      <PressGuard key={action} />
    </ItemEditSheet>
  );
}
