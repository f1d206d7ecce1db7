import { format } from 'date-fns/format';
import { de } from 'date-fns/locale/de';
import { enGB } from 'date-fns/locale/en-GB';

import { localDate, yearOf } from '../budget/calendar';
import type { Day, Month, Timestamp } from '../types/calendar';
import type { Language } from '../types/settings';

const CONVENTIONS = {
  en: { locale: enGB, day: 'd' },
  de: { locale: de, day: 'd.' },
};

export function createDateFormat(language: Language) {
  const { locale, day: d } = CONVENTIONS[language];
  const as = (pattern: string) => (value: Day | Month) =>
    format(localDate(value), pattern, { locale });
  const withYear = as(`${d} MMM yyyy`);
  const shortMonth = as('LLL yyyy');
  const withoutYear = as(`${d} MMM`);

  return {
    /** 15 Mar 2027 */
    day: withYear,
    /** 15 Mar, with the year only where it is not that of `seenFrom`. */
    shortDay: (day: Day, seenFrom: Day | Month) =>
      yearOf(day) === yearOf(seenFrom) ? withoutYear(day) : withYear(day),
    /** 15 March 2027 */
    longDay: as(`${d} MMMM yyyy`),
    /** Mo */
    weekday: as('EEEEEE'),
    /** March 2027 */
    month: as('LLLL yyyy'),
    /** Mar 2027 */
    shortMonth,
    /** Mar 2027 – Feb 2028 */
    span: (from: Month, to: Month) =>
      from === to ? shortMonth(from) : `${shortMonth(from)} – ${shortMonth(to)}`,
    /** March */
    monthName: as('LLLL'),
    /** Mar */
    shortMonthName: as('LLL'),
    /** 15 Mar 2027, 09:30, by the device's clock. */
    dayAndTime: (instant: Timestamp) => format(instant, `${d} MMM yyyy, HH:mm`, { locale }),
  };
}
