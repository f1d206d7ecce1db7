import { useState } from 'react';

import { CalendarCell, CalendarGrid } from './CalendarCell';
import { listPageYears, YEARS_PER_PAGE } from './calendarLayout';
import { getYear } from '../../budget/calendar';
import { MAX_TITLE_FONT_SCALE } from '../../constants/tokens';
import { useThisMonth } from '../../hooks/store';
import { useTranslation } from '../../i18n/useTranslation';
import { PressGuard } from '../common/PressGuard';
import { Stepper } from '../common/Stepper';
import { Text } from '../common/Text';

/** Most picked dates lie ahead, so the first page has more later years than earlier ones. */
const YEARS_BEFORE_VALUE = 8;

interface Props {
  value: number;
  min: number;
  max: number;
  onPick(year: number): void;
}

export function YearGrid({ value, min, max, onPick }: Props) {
  const { t } = useTranslation();
  const thisYear = getYear(useThisMonth());
  const [years, setYears] = useState(() => listPageYears(value - YEARS_BEFORE_VALUE, min, max));
  const [firstYear, lastYear] = [Math.min(...years), Math.max(...years)];

  return (
    <>
      <Stepper
        backLabel={t('calendar.earlierYears')}
        forwardLabel={t('calendar.laterYears')}
        canGoBack={firstYear > min}
        canGoForward={lastYear < max}
        onStep={(step) => setYears(listPageYears(firstYear + step * YEARS_PER_PAGE, min, max))}
      >
        <Text
          variant="strong"
          align="center"
          maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
          aria-live="polite"
        >
          {`${firstYear} – ${lastYear}`}
        </Text>
      </Stepper>
      <CalendarGrid label={t('calendar.chooseYear')}>
        {years.map((year) => (
          <CalendarCell
            key={year}
            columnCount={4}
            text={String(year)}
            isSelected={year === value}
            isCurrent={year === thisYear}
            onPress={() => onPick(year)}
          />
        ))}
      </CalendarGrid>
      <PressGuard />
    </>
  );
}
