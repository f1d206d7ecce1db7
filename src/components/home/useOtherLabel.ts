import { useMemo } from 'react';

import { isSameName } from '../../budget/names';
import { useRootSelector } from '../../hooks/store';
import { useTranslation } from '../../i18n/useTranslation';
import { selectCategories } from '../../store/selectors/categories';

/** The name of the legend's last row. It differs from the name of every category. */
export function useOtherLabel(): string {
  const { t } = useTranslation();
  const categories = useRootSelector(selectCategories);
  return useMemo(() => {
    const label = t('home.other');
    return categories.some(({ name }) => isSameName(name, label)) ? t('home.remaining') : label;
  }, [categories, t]);
}
