import { getDaysInMonth } from 'date-fns/getDaysInMonth';

import { toLocalDate } from '../../budget/calendar';
import type { Day, Month } from '../../types/calendar';

export const YEARS_PER_PAGE = 24;

export function clampValue<Value extends string | number>(value: Value, min: Value, max: Value) {
  if (value < min) return min;
  return value > max ? max : value;
}

/** The days of `month`, and the count of empty cells before its 1st. Sunday is `firstWeekday` 0. */
export function layOutMonth(month: Month, firstWeekday: number) {
  const firstDate = toLocalDate(month);
  const days = Array.from(
    { length: getDaysInMonth(firstDate) },
    (_, index): Day => `${month}-${String(index + 1).padStart(2, '0')}`,
  );
  return { days, emptyCellCount: (firstDate.getDay() - firstWeekday + 7) % 7 };
}

/** Up to `YEARS_PER_PAGE` years from `startYear`, shifted to lie within `minYear` and `maxYear`. */
export function listPageYears(startYear: number, minYear: number, maxYear: number): number[] {
  const length = Math.min(YEARS_PER_PAGE, maxYear - minYear + 1);
  const firstYear = clampValue(startYear, minYear, maxYear - length + 1);
  return Array.from({ length }, (_, index) => firstYear + index);
}
