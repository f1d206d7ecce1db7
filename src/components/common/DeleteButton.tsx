import { useTranslation } from 'react-i18next';

import { IconButton } from './IconButton';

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
