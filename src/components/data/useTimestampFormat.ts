import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../hooks/useServices';
import { createDateFormat } from '../../i18n/dates';

/** Formats a day and time without the store, which recovery does not have. */
export function useTimestampFormat() {
  const language = useTranslation().i18n.language === 'de' ? 'de' : 'en';
  const { locale } = useServices();
  return useMemo(() => createDateFormat(language, locale).dayAndTime, [language, locale]);
}
