import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { endOfISOWeek } from 'date-fns/endOfISOWeek';
import { endOfMonth } from 'date-fns/endOfMonth';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';

import { CalendarCell, CalendarGrid, cellWidth } from './CalendarCell';
import { MonthGrid } from './MonthGrid';
import { dayOfMonth, localDate, localDay, monthOf, shiftMonth } from '../../budget/calendar';
import { FIRST_MONTH, LAST_MONTH } from '../../constants/limits';
import { size } from '../../constants/tokens';
import { useFormat, useToday } from '../../hooks/store';
import type { Day } from '../../types/calendar';
import { LinkButton } from '../common/Button';
import { Stepper } from '../common/Stepper';
import { Text } from '../common/Text';

interface Props {
  value: Day;
  min?: Day;
  onPick(day: Day): void;
}

export function DayGrid({ value, min = FIRST_MONTH, onPick }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const [month, setMonth] = useState(monthOf(value));
  const [isPickingMonth, setPickingMonth] = useState(false);

  if (isPickingMonth) {
    return (
      <MonthGrid
        value={month}
        min={monthOf(min)}
        onPick={(picked) => {
          setMonth(picked);
          setPickingMonth(false);
        }}
      />
    );
  }

  const first = localDate(month);
  const weeks = { start: startOfISOWeek(first), end: endOfISOWeek(endOfMonth(first)) };
  const days = eachDayOfInterval(weeks).map(localDay);

  return (
    <>
      <Stepper
        backLabel={t('forms.previousMonth')}
        forwardLabel={t('forms.nextMonth')}
        canGoBack={month > monthOf(min)}
        canGoForward={month < LAST_MONTH}
        onStep={(by) => setMonth(shiftMonth(month, by))}
      >
        <MonthButton
          label={format.month(month)}
          icon="calendar-outline"
          testID="picker-month"
          onPress={() => setPickingMonth(true)}
        />
      </Stepper>
      <Week aria-hidden>
        {days.slice(0, 7).map((day) => (
          <Slot key={day}>
            <Text variant="tag" tone="secondary" align="center">
              {format.weekday(day)}
            </Text>
          </Slot>
        ))}
      </Week>
      <SixWeeks role="radiogroup" aria-label={format.month(month)}>
        {days.map((day) =>
          monthOf(day) === month ? (
            <CalendarCell
              key={day}
              columns={7}
              text={String(dayOfMonth(day))}
              aria-label={format.longDay(day)}
              isChosen={day === value}
              isNow={day === today}
              disabled={day < min}
              onPress={() => onPick(day)}
            />
          ) : (
            <Slot key={day} />
          ),
        )}
      </SixWeeks>
    </>
  );
}

const MonthButton = styled(LinkButton)`
  justify-content: center;
`;

const Slot = styled.View`
  width: ${cellWidth(7)}%;
`;

/** Reaches into the sheet's padding, so that seven full targets fit the narrowest phone. */
const Week = styled(CalendarGrid)`
  margin: 0 -10px;
`;

/** As tall as the longest month, so that the arrows stay under the thumb. */
const SixWeeks = styled(Week)`
  height: ${size.target * 6}px;
`;
