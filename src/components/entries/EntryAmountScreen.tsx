import type { UnknownAction } from '@reduxjs/toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat, useRootDispatch } from '../../hooks/store';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useUndoable } from '../../hooks/useUndoable';
import type { AppThunk } from '../../store';
import { Button, LinkButton } from '../common/Button';
import { StackedScreen } from '../common/Screen';
import { Scroll } from '../common/scrolling';
import { FormAmount } from '../forms/FormFields';
import { useAmountForm } from '../forms/useAmountForm';

interface Props {
  amountCents: number;
  createAmountAction(cents: number): UnknownAction | AppThunk;
  deleteAction: UnknownAction | AppThunk;
  /** The amount without an override. */
  plannedCents: number;
  texts: { title: string; amount: string; delete: string; deleted: string };
  /** Says what the entry is. */
  children: ReactNode;
}

/** Changes, resets or deletes one entry, be it an item's or a settlement's. */
export function EntryAmountScreen({
  amountCents,
  createAmountAction,
  deleteAction,
  plannedCents,
  texts,
  children,
}: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const dispatch = useRootDispatch();
  const undoable = useUndoable();
  const { control, isDirty, submitTo } = useAmountForm(amountCents);
  const leave = useLeaveGuard(isDirty);

  function setAmount(cents: number) {
    dispatch(createAmountAction(cents));
    leave();
  }

  function remove() {
    undoable(deleteAction, texts.deleted);
    leave();
  }

  const save = isDirty ? submitTo(setAmount) : leave;
  return (
    <StackedScreen
      title={texts.title}
      footer={<Button label={t('common.save')} testID="entry-save" onPress={save} />}
    >
      <Scroll form>
        {children}
        <FormAmount
          control={control}
          name="amount"
          label={texts.amount}
          testID="entry-amount"
          onSubmitEditing={save}
        />
        {amountCents !== plannedCents && (
          <LinkButton
            icon="refresh"
            label={t('entries.reset', { amount: format.money(plannedCents) })}
            onPress={() => setAmount(plannedCents)}
          />
        )}
        <Button
          kind="danger"
          icon="trash-outline"
          label={texts.delete}
          testID="entry-delete"
          onPress={remove}
        />
      </Scroll>
    </StackedScreen>
  );
}
