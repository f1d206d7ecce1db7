import { useState } from 'react';

import { CalendarCell, CalendarGrid } from './CalendarCell';
import { clampValue } from './calendarLayout';
import { PickerTitle } from './PickerTitle';
import { YearGrid } from './YearGrid';
import { countMonthsBetween, listMonthsFrom, getYear } from '../../budget/calendar';
import { FIRST_MONTH, LAST_MONTH } from '../../constants/limits';
import { useFormat, useThisMonth } from '../../hooks/store';
import { useTranslation } from '../../i18n/useTranslation';
import type { Month } from '../../types/calendar';
import { PressGuard } from '../common/PressGuard';
import { Stepper } from '../common/Stepper';

/** Fits this month and the same month of next year. */
const MAX_SINGLE_PAGE_MONTH_COUNT = 13;

/** Both bounds are inclusive. */
export interface MonthRange {
  min?: Month;
  max?: Month;
}

interface Props extends MonthRange {
  value?: Month;
  onPick(month: Month): void;
}

/** A year's months to pick from. A short range is shown on one page. */
export function MonthGrid({ value, min = FIRST_MONTH, max = LAST_MONTH, onPick }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const thisMonth = useThisMonth();
  const [year, setYear] = useState(getYear(clampValue(value ?? thisMonth, min, max)));
  const [isPickingYear, setPickingYear] = useState(false);

  function showYear(pickedYear: number) {
    setYear(pickedYear);
    setPickingYear(false);
  }

  if (isPickingYear) {
    return <YearGrid value={year} min={getYear(min)} max={getYear(max)} onPick={showYear} />;
  }

  const monthCount = countMonthsBetween(min, max) + 1;
  const isSinglePage = monthCount <= MAX_SINGLE_PAGE_MONTH_COUNT;
  const months = isSinglePage ? listMonthsFrom(min, monthCount) : listMonthsFrom(`${year}-01`, 12);

  return (
    <>
      {!isSinglePage && (
        <Stepper
          backLabel={t('forms.previousYear')}
          forwardLabel={t('forms.nextYear')}
          canGoBack={year > getYear(min)}
          canGoForward={year < getYear(max)}
          onStep={(step) => setYear(year + step)}
        >
          <PickerTitle
            text={String(year)}
            actionLabel={t('calendar.chooseYear')}
            testID="picker-year"
            onPress={() => setPickingYear(true)}
          />
        </Stepper>
      )}
      <CalendarGrid label={t('forms.chooseMonth')}>
        {months.map((month, index) => (
          <CalendarCell
            key={index}
            columnCount={3}
            text={isSinglePage ? format.shortMonth(month) : format.shortMonthName(month)}
            aria-label={format.month(month)}
            isSelected={month === value}
            isCurrent={month === thisMonth}
            disabled={month < min || month > max}
            onPress={() => onPick(month)}
          />
        ))}
      </CalendarGrid>
      <PressGuard />
    </>
  );
}
