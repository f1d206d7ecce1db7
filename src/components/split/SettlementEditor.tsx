import { useState } from 'react';
import { View } from 'react-native';

import { useCorrectionText } from './useCorrectionText';
import { useDebtText } from './useDebtText';
import { deleteSettlement, editSettlement, type Settlement } from '../../budget/settlements';
import { useFormat } from '../../hooks/store';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useUndoable } from '../../hooks/useUndoable';
import { useTranslation } from '../../i18n/useTranslation';
import { settlementSaved } from '../../store/slices/settlementsSlice';
import type { SettlementRecord } from '../../types/split';
import { Button, LinkButton } from '../common/Button';
import { FigureCard } from '../common/FigureCard';
import { Note } from '../common/Note';
import { RadioRow } from '../common/RadioRow';
import { StackedScreen } from '../common/Screen';
import { Scroll } from '../common/scrolling';
import { FormAmount } from '../forms/FormFields';
import { useAmountForm } from '../forms/useAmountForm';

const SIGNS = [1, -1];

/** Changes the amount and direction of a booked settlement, or resets, deletes or restores it. */
export function SettlementEditor({ settlement }: { settlement: Settlement }) {
  const { month, amountCents, calculatedCents, record } = settlement;
  const { t } = useTranslation();
  const format = useFormat();
  const undoable = useUndoable();
  const getDebtText = useDebtText();
  const correctionText = useCorrectionText(settlement);
  const storedSign = (amountCents || calculatedCents) < 0 ? -1 : 1;
  const [sign, setSign] = useState<number>(storedSign);
  const form = useAmountForm(Math.abs(amountCents), { allowZero: true });
  const isDirty = () => form.isDirty() || sign !== storedSign;
  const leave = useLeaveGuard(isDirty);
  const isDeleted = !!record?.isDeleted;

  function saveRecord(changed: SettlementRecord, message: string) {
    undoable(settlementSaved(changed), message);
    leave();
  }

  const saveAmount = (cents: number) =>
    saveRecord(editSettlement(settlement, cents), t('split.detail.saved'));
  const submitForm = form.submitTo((cents) => saveAmount(cents && sign * cents));
  const submit = () => (isDirty() || isDeleted ? submitForm() : leave());

  return (
    <StackedScreen
      title={t('split.detail.title')}
      footer={
        <Button
          label={t(isDeleted ? 'split.detail.restore' : 'common.save')}
          testID="entry-save"
          onPress={submit}
        />
      }
    >
      <Scroll form>
        <FigureCard
          label={format.month(month) + (isDeleted ? ` · ${t('split.deleted')}` : '')}
          value={format.money(Math.abs(amountCents))}
          tone={isDeleted ? 'secondary' : 'text'}
          note={getDebtText(amountCents)}
          testID="settlement-amount"
        />
        {correctionText && <Note>{correctionText}</Note>}
        <FormAmount
          control={form.control}
          name="amount"
          label={t('split.detail.amount')}
          testID="entry-amount"
          onSubmitEditing={submit}
        />
        <View role="radiogroup" aria-label={t('split.detail.direction')}>
          {SIGNS.map((option) => (
            <RadioRow
              key={option}
              label={getDebtText(option)}
              isSelected={option === sign}
              onPress={() => setSign(option)}
            />
          ))}
        </View>
        {amountCents !== calculatedCents && (
          <LinkButton
            icon="refresh"
            label={t('split.detail.reset', { amount: format.money(Math.abs(calculatedCents)) })}
            onPress={() => saveAmount(calculatedCents)}
          />
        )}
        <Note>{t('split.detail.note')}</Note>
        {!isDeleted && (
          <Button
            kind="danger"
            icon="trash-outline"
            label={t('split.detail.delete')}
            testID="entry-delete"
            onPress={() => saveRecord(deleteSettlement(settlement), t('split.detail.deleted'))}
          />
        )}
      </Scroll>
    </StackedScreen>
  );
}
