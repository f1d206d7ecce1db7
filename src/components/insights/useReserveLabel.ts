import { getLastDay } from '../../budget/calendar';
import { useFormat, useThisMonth } from '../../hooks/store';
import { useTranslation } from '../../i18n/useTranslation';
import type { Month } from '../../types/calendar';

/** Names the day as of which `calculateReserves` computes the reserve of `month`. */
export function useReserveLabel(month: Month): string {
  const { t } = useTranslation();
  const { shortDay } = useFormat();
  return month === useThisMonth()
    ? t('insights.reserve.byNow')
    : t('insights.reserve.byDay', { day: shortDay(getLastDay(month), month) });
}
