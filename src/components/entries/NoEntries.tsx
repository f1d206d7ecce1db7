import { useTranslation } from '../../i18n/useTranslation';
import { EmptyState } from '../common/EmptyState';

export function NoEntries() {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="checkmark-done"
      title={t('entries.none.title')}
      message={t('entries.none.message')}
    />
  );
}
