import { useTranslation } from 'react-i18next';

import { Invitation } from '../common/Invitation';

export function NoEntries() {
  const { t } = useTranslation();
  return (
    <Invitation
      icon="checkmark-done"
      title={t('entries.none.title')}
      message={t('entries.none.message')}
    />
  );
}
