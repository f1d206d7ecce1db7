import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { CalendarCell, CalendarGrid, cellWidths } from './CalendarCell';
import { clampValue, layOutMonth } from './calendarLayout';
import { MonthGrid } from './MonthGrid';
import { PickerTitle } from './PickerTitle';
import { getMonth, shiftMonth } from '../../budget/calendar';
import { FIRST_MONTH, LAST_MONTH } from '../../constants/limits';
import { size, space } from '../../constants/tokens';
import { useFormat, useToday } from '../../hooks/store';
import { useTranslation } from '../../i18n/useTranslation';
import type { Day, Month } from '../../types/calendar';
import { LinkButton } from '../common/Button';
import { PressGuard } from '../common/PressGuard';
import { Stepper } from '../common/Stepper';
import { Text } from '../common/Text';

const COLUMN_INDEXES = [0, 1, 2, 3, 4, 5, 6];
const WEEKDAY_ROW_HEIGHT = 32;

/** Both bounds are inclusive. */
export interface DayRange {
  min?: Day;
  max?: Day;
}

interface Props extends DayRange {
  value: Day;
  onPick(day: Day): void;
}

export function DayGrid({
  value,
  min = `${FIRST_MONTH}-01`,
  max = `${LAST_MONTH}-31`,
  onPick,
}: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const [month, setMonth] = useState(getMonth(clampValue(value, min, max)));
  const [isPickingMonth, setPickingMonth] = useState(false);

  function showMonth(pickedMonth: Month) {
    setMonth(pickedMonth);
    setPickingMonth(false);
  }

  if (isPickingMonth) {
    return (
      <View style={styles.page}>
        <MonthGrid value={month} min={getMonth(min)} max={getMonth(max)} onPick={showMonth} />
      </View>
    );
  }

  const { firstWeekday } = format.region;
  const { days, emptyCellCount } = layOutMonth(month, firstWeekday);
  const canShowToday = month !== getMonth(today) && today >= min && today <= max;

  return (
    <View style={styles.page}>
      <Stepper
        backLabel={t('forms.previousMonth')}
        forwardLabel={t('forms.nextMonth')}
        canGoBack={month > getMonth(min)}
        canGoForward={month < getMonth(max)}
        onStep={(step) => setMonth(shiftMonth(month, step))}
      >
        <PickerTitle
          text={format.month(month)}
          actionLabel={t('forms.chooseMonth')}
          testID="picker-month"
          onPress={() => setPickingMonth(true)}
        />
      </Stepper>
      <View style={styles.weeks}>
        <View aria-hidden style={styles.weekdays} testID="picker-weekdays">
          {COLUMN_INDEXES.map((index) => (
            <Text
              key={index}
              variant="tag"
              tone="secondary"
              align="center"
              maxFontSizeMultiplier={1.4}
              style={cellWidths[7]}
            >
              {format.weekday(firstWeekday + index)}
            </Text>
          ))}
        </View>
        <CalendarGrid label={format.month(month)}>
          {COLUMN_INDEXES.slice(0, emptyCellCount).map((index) => (
            <View key={index} style={cellWidths[7]} />
          ))}
          {/* Keyed by index, so that a month step updates the cells instead of remounting them. */}
          {days.map((day, index) => (
            <CalendarCell
              key={index}
              columnCount={7}
              text={String(index + 1)}
              aria-label={format.longDay(day)}
              isSelected={day === value}
              isCurrent={day === today}
              disabled={day < min || day > max}
              onPress={() => onPick(day)}
            />
          ))}
        </CalendarGrid>
      </View>
      {canShowToday && (
        <View style={styles.lastRowEnd}>
          <LinkButton
            icon="today-outline"
            label={t('calendar.thisMonth')}
            onPress={() => setMonth(getMonth(today))}
          />
        </View>
      )}
      <PressGuard />
    </View>
  );
}

const styles = StyleSheet.create({
  // As tall as a month of six weeks, so that the arrows do not move between pages.
  page: { minHeight: size.target + WEEKDAY_ROW_HEIGHT + 6 * size.target },
  // Extends into the sheet's padding, so that seven full targets fit a width of 320 points.
  weeks: { marginHorizontal: -10 },
  weekdays: { height: WEEKDAY_ROW_HEIGHT, flexDirection: 'row', alignItems: 'center' },
  // A sixth week has at most two days, so the rest of its row is always free.
  lastRowEnd: { position: 'absolute', right: space.xs, bottom: 0, maxWidth: '70%' },
});
