import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CalendarCell, CalendarGrid } from './CalendarCell';
import { monthsFrom, yearOf } from '../../budget/calendar';
import { FIRST_MONTH, LAST_MONTH } from '../../constants/limits';
import { useFormat, useThisMonth } from '../../hooks/store';
import type { Month } from '../../types/calendar';
import { Stepper } from '../common/Stepper';
import { Text } from '../common/Text';

export interface MonthRange {
  min?: Month;
  max?: Month;
}

interface Props extends MonthRange {
  value?: Month;
  onPick(month: Month): void;
}

/** A year's months to pick from. A range of up to twelve shows whole, across the year's end. */
export function MonthGrid({ value, min = FIRST_MONTH, max = LAST_MONTH, onPick }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const thisMonth = useThisMonth();
  const [year, setYear] = useState(yearOf(value ?? (min > thisMonth ? min : thisMonth)));
  const firstTwelve = monthsFrom(min, 12);
  const showsWhole = firstTwelve.includes(max);
  const months = showsWhole
    ? firstTwelve.filter((month) => month <= max)
    : monthsFrom(`${year}-01`, 12);

  return (
    <>
      {!showsWhole && (
        <Stepper
          backLabel={t('forms.previousYear')}
          forwardLabel={t('forms.nextYear')}
          canGoBack={year > yearOf(min)}
          canGoForward={year < yearOf(max)}
          onStep={(by) => setYear(year + by)}
        >
          <Text variant="strong" align="center" aria-live="polite" testID="picker-year">
            {year}
          </Text>
        </Stepper>
      )}
      <CalendarGrid role="radiogroup" aria-label={t('forms.chooseMonth')}>
        {months.map((month) => (
          <CalendarCell
            key={month}
            columns={3}
            text={showsWhole ? format.shortMonth(month) : format.shortMonthName(month)}
            aria-label={format.month(month)}
            isChosen={month === value}
            isNow={month === thisMonth}
            disabled={month < min || month > max}
            onPress={() => onPick(month)}
          />
        ))}
      </CalendarGrid>
    </>
  );
}
