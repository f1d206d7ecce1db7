import { IconButton } from './IconButton';
import { useTranslation } from '../../i18n/useTranslation';

/** The bin at the right of an editor's title. */
export function DeleteButton({ onPress }: { onPress(): void }) {
  const { t } = useTranslation();
  return (
    <IconButton
      icon="trash-outline"
      label={t('common.delete')}
      tone="expense"
      testID="delete"
      onPress={onPress}
    />
  );
}
