import { useRef, useState } from 'react';
import { type FieldErrors, useFormState, useWatch } from 'react-hook-form';

import { buildItemInput, isFilled, type RowValues, type SetupValues } from './setupRows';
import type { SetupForm } from './useSetupForm';
import { bookMonth } from '../../budget/month';
import {
  useFormat,
  useRootDispatch,
  useRootSelector,
  useThisMonth,
  useToday,
} from '../../hooks/store';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useMonth } from '../../hooks/useMonth';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { useUndoable } from '../../hooks/useUndoable';
import { useTranslation } from '../../i18n/useTranslation';
import { itemsSaved } from '../../store/events';
import { selectRoundingUnit } from '../../store/selectors/household';
import { askToRemind } from '../../store/thunks/reminders';
import { waitUntilSaved } from '../../store/thunks/saving';
import { addDefaultReminders, draftRunningItem } from '../../store/thunks/setup';
import { Button } from '../common/Button';
import { getBalanceTone } from '../common/FigureCard';
import { FigureLine } from '../common/FigureLine';
import { ErrorMessage } from '../common/Note';
import { showNotice } from '../common/notices';

interface Props {
  form: SetupForm;
  /** Called on Save with the index of the first row that has an error. */
  onInvalidRow(index: number): void;
}

/** The running total, the rows to correct, and Save. */
export function SetupFooter({ form: { control, handleSubmit }, onInvalidRow }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const thisMonth = useThisMonth();
  const dispatch = useRootDispatch();
  const dispatchWithUndo = useUndoable();
  const { permission } = useNotificationPermission();
  const roundingUnit = useRootSelector(selectRoundingUnit);
  // Kept from the first render, or the saved rows would count twice while the screen closes.
  const [storedCents] = useState(useMonth(thisMonth).availableCents);
  const rows = useWatch({ control, name: 'rows' });
  const { errors } = useFormState({ control });
  const leave = useLeaveGuard(() => rows.some(isFilled));
  const isSavedRef = useRef(false);

  const draftItems = (values: readonly RowValues[]) =>
    values
      .filter(isFilled)
      .map((row) => dispatch(draftRunningItem(buildItemInput(row, format, today))));

  async function saveItems(values: SetupValues) {
    if (isSavedRef.current) return;
    isSavedRef.current = true;
    const drafts = draftItems(values.rows);
    const items = values.addsReminders ? dispatch(addDefaultReminders(drafts)) : drafts;
    const hasReminders = items.some(({ remind }) => remind);
    const isDenied = hasReminders && permission === 'denied';
    const message = t('setup.added', { count: items.length });
    const deniedMessage = `${message}. ${t('reminders.denied')}`;
    if (items.length > 0)
      dispatchWithUndo(itemsSaved({ items }), isDenied ? deniedMessage : message);
    leave();

    if (!hasReminders || isDenied || !(await dispatch(waitUntilSaved()))) return;
    if (!(await dispatch(askToRemind()))) showNotice(deniedMessage);
  }

  function reportFirstError({ rows: rowErrors }: FieldErrors<SetupValues>) {
    onInvalidRow(rows.findIndex((_, index) => rowErrors?.[index]));
  }

  const items = draftItems(rows);
  const availableCents = storedCents + bookMonth({ items, roundingUnit }, thisMonth).availableCents;
  const invalidNames = rows
    .filter((_, index) => errors.rows?.[index])
    .map(({ kind, name }) => name.trim() || t(`setup.other.${kind}`));

  return (
    <>
      {invalidNames.length > 0 && (
        <ErrorMessage testID="setup-errors">
          {t('setup.check', { names: invalidNames.join(', ') })}
        </ErrorMessage>
      )}
      <FigureLine
        label={t('common.availableThisMonth')}
        value={format.money(availableCents)}
        tone={getBalanceTone(availableCents)}
        testID="setup-available"
      />
      <Button
        label={items.length > 0 ? t('setup.add', { count: items.length }) : t('common.done')}
        testID="setup-save"
        onPress={() => handleSubmit(saveItems, reportFirstError)()}
      />
    </>
  );
}
