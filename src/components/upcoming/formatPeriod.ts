import type { PayPeriod } from '../../budget/payPeriods';
import type { Format } from '../../i18n/format';
import type { Day } from '../../types/calendar';

/** 25 Jan – 24 Feb. The last day has its year if that differs from the year of `today`. */
export function formatPeriod({ shortDay }: Format, { from, to }: PayPeriod, today: Day): string {
  return from === to ? shortDay(to, today) : `${shortDay(from, from)} – ${shortDay(to, today)}`;
}
