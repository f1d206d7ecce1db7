import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ItemFormProps } from './useItemForm';
import { useRootDispatch } from '../../hooks/store';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { useServices } from '../../hooks/useServices';
import { askToRemind } from '../../store/thunks/reminders';
import { LinkButton } from '../common/Button';
import { Column } from '../common/layout';
import { Problem } from '../common/Note';
import { SwitchRow } from '../common/SwitchRow';
import { FormText } from '../forms/FormFields';

export function ReminderFields({ form, onToggle }: ItemFormProps & { onToggle(): void }) {
  const { t } = useTranslation();
  const { notifier } = useServices();
  const dispatch = useRootDispatch();
  const { permission, refresh } = useNotificationPermission();
  const [wasRefused, setRefused] = useState(false);
  const isOn = form.edit.whole.remind;
  const isBlocked = permission === 'denied' || (wasRefused && permission !== 'granted');

  async function toggle(remind: boolean) {
    onToggle();
    form.set({ remind });
    if (!remind) return;
    setRefused(!(await dispatch(askToRemind())));
    refresh();
  }

  return (
    <Column $gap="sm">
      <SwitchRow
        title={t('reminders.toggle')}
        detail={t('reminders.toggleDetail')}
        isOn={isOn}
        testID="item-remind"
        onChange={toggle}
      />
      {isOn && isBlocked && (
        <Column>
          <Problem testID="reminder-hint">{t('reminders.denied')}</Problem>
          <LinkButton
            icon="settings-outline"
            label={t('reminders.openSettings')}
            onPress={() => notifier.openSystemSettings()}
          />
        </Column>
      )}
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
}
