import { useRootDispatch } from '../../hooks/store';
import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../i18n/useTranslation';
import type { NotificationPermission } from '../../services/notifier';
import { askToRemind } from '../../store/thunks/reminders';
import { LinkButton } from '../common/Button';
import { Column } from '../common/layout';
import { ErrorMessage } from '../common/Note';

/** The result of `useNotificationPermission`. */
interface Props {
  permission: NotificationPermission | undefined;
  refresh(): void;
}

/** Says that reminders cannot show, and offers the way to allow them. */
export function PermissionHint({ permission, refresh }: Props) {
  const { t } = useTranslation();
  const { notifier } = useServices();
  const dispatch = useRootDispatch();
  if (!permission || permission === 'granted') return null;

  const isDenied = permission === 'denied';
  return (
    <Column>
      <ErrorMessage testID="reminder-hint">
        {t(isDenied ? 'reminders.denied' : 'reminders.notAllowed')}
      </ErrorMessage>
      {isDenied ? (
        <LinkButton
          icon="settings-outline"
          label={t('reminders.openSettings')}
          onPress={() => notifier.openSystemSettings()}
        />
      ) : (
        <LinkButton
          icon="notifications-outline"
          label={t('reminders.allow')}
          testID="reminder-allow"
          onPress={() => dispatch(askToRemind()).then(refresh)}
        />
      )}
    </Column>
  );
}
