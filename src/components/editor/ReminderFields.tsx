import { useTranslation } from 'react-i18next';

import type { ItemFormProps } from './useItemForm';
import { useRootDispatch } from '../../hooks/store';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { useServices } from '../../hooks/useServices';
import { askToRemind } from '../../store/thunks/reminders';
import { LinkButton } from '../common/Button';
import { Column } from '../common/layout';
import { ErrorMessage } from '../common/Note';
import { SwitchRow } from '../common/SwitchRow';
import { FormText } from '../forms/FormFields';

export function ReminderFields({ form, onToggle }: ItemFormProps & { onToggle(): void }) {
  const { t } = useTranslation();
  const { notifier } = useServices();
  const dispatch = useRootDispatch();
  const { permission, refresh } = useNotificationPermission();
  const isOn = form.edited.remind;
  // A default reminder has `values.remind === null`, and requests the permission on save.
  const needsRequest = permission === 'askable' && form.values.remind === true;

  async function requestPermission() {
    await dispatch(askToRemind());
    refresh();
  }

  function toggleReminder(remind: boolean) {
    onToggle();
    form.set({ remind });
    if (remind) void requestPermission();
  }

  return (
    <Column $gap="sm">
      <SwitchRow
        title={t('reminders.toggle')}
        detail={t('reminders.toggleDetail')}
        isOn={isOn}
        testID="item-remind"
        onChange={toggleReminder}
      />
      {needsRequest && (
        <Column>
          <ErrorMessage testID="reminder-hint">{t('reminders.notAllowed')}</ErrorMessage>
          <LinkButton
            icon="notifications-outline"
            label={t('reminders.allow')}
            testID="reminder-allow"
            onPress={requestPermission}
          />
        </Column>
      )}
      {isOn && permission === 'denied' && (
        <Column>
          <ErrorMessage testID="reminder-hint">{t('reminders.denied')}</ErrorMessage>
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
