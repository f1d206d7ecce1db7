import { useMemo } from 'react';

import { useServices } from '../../hooks/useServices';
import { createDateFormat } from '../../i18n/dates';
import { useTranslation } from '../../i18n/useTranslation';

/** Formats a day and time without the store, which recovery does not have. */
export function useTimestampFormat() {
  const { language } = useTranslation();
  const { locale } = useServices();
  return useMemo(() => createDateFormat(language, locale).dayAndTime, [language, locale]);
}
