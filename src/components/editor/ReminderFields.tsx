import { memo, useState } from 'react';
import { useWatch } from 'react-hook-form';

import { isReminderOn } from './buildItem';
import { useFormScrollRef } from './ItemFormScreen';
import type { ItemFormProps } from './useItemForm';
import { useRootDispatch } from '../../hooks/store';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { useTranslation } from '../../i18n/useTranslation';
import { askToRemind } from '../../store/thunks/reminders';
import { Column } from '../common/layout';
import { SwitchRow } from '../common/SwitchRow';
import { FormText } from '../forms/FormFields';
import { PermissionHint } from '../items/PermissionHint';

/** Must be the form's last fields, because switching the reminder on scrolls to the end. */
export function ReminderFields({ form }: ItemFormProps) {
  const amount = useWatch({ control: form.control, name: 'amount' });
  return <ReminderControls form={form} isOn={isReminderOn(form, amount)} />;
}

const ReminderControls = memo(function ReminderControls(props: ItemFormProps & { isOn: boolean }) {
  const { form, isOn } = props;
  const { t } = useTranslation();
  const dispatch = useRootDispatch();
  const scrollRef = useFormScrollRef();
  const { permission, refresh } = useNotificationPermission();
  const [wasToggled, setToggled] = useState(false);

  function toggleReminder(remind: boolean) {
    setToggled(true);
    form.choose({ remind });
    if (remind) void dispatch(askToRemind()).then(refresh);
  }

  // A reminder that is on by default requests the permission on save, and is never folded away.
  const hint = isOn && (permission === 'denied' || form.choices.remind) && (
    <PermissionHint permission={permission} refresh={refresh} />
  );
  const isUnfolded = form.isExpanded || (form.mode === 'create' && (isOn || wasToggled));
  if (!isUnfolded) return hint;

  return (
    <Column $gap="sm" onLayout={() => wasToggled && isOn && scrollRef.current?.scrollToEnd()}>
      <SwitchRow
        title={t('reminders.toggle')}
        detail={t('reminders.toggleDetail')}
        isOn={isOn}
        testID="item-remind"
        onChange={toggleReminder}
      />
      {hint}
      {isOn && (
        <FormText
          control={form.control}
          name="remindDays"
          label={t('reminders.daysBefore')}
          inputMode="numeric"
          selectTextOnFocus
          testID="item-remind-days"
        />
      )}
    </Column>
  );
});
