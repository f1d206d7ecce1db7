import { StyleSheet, View } from 'react-native';

import { SetupField } from './SetupField';
import { parseDay, type RowValues } from './setupRows';
import type { SetupForm } from './useSetupForm';
import {
  getCalendarMonth,
  getFirstDay,
  getDate,
  getMonthIndex,
  getMonth,
  shiftMonth,
} from '../../budget/calendar';
import { getCycleLength } from '../../budget/interval';
import { getApplicableParts } from '../../budget/undatedSchedule';
import { space } from '../../constants/tokens';
import { useFormat, useToday } from '../../hooks/store';
import { useTranslation } from '../../i18n/useTranslation';
import type { Schedule } from '../../types/schedule';
import { usePickers } from '../calendar/usePickers';
import { Chip } from '../common/Chip';
import { Text } from '../common/Text';
import { useFontScale } from '../common/useFontScale';
import { useUndatedSchedulePicker } from '../schedule/useSchedulePicker';

const DAY_WIDTH = 88;
/** The day moves to its own line if the chips would get less than this. */
const MIN_CHIPS_WIDTH = 128;

interface Props {
  form: SetupForm;
  index: number;
  row: RowValues;
  /** Names the row for screen readers. */
  label: string;
}

/** A custom second day pairs with the anchor's day, so the anchor takes the typed one. */
function applyTypedDay({ template, day }: RowValues): Schedule {
  if (!getApplicableParts(template).day) return template;
  const calendar = getCalendarMonth(getMonthIndex(template.anchorDate));
  return { ...template, anchorDate: getDate(calendar, parseDay(day) ?? 1) };
}

/** A row's interval, and whichever of day, month and date that interval needs. */
export function SetupTiming({ form: { control, setValue }, index, row, label }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const fontScale = useFontScale();
  const { pickDay, pickMonth } = usePickers();
  const pickSchedule = useUndatedSchedulePicker();
  const thisMonth = getMonth(today);
  const applicable = getApplicableParts(row.template);

  async function chooseMonth(template: Schedule) {
    const range = { min: thisMonth, max: shiftMonth(thisMonth, getCycleLength(template)) };
    if (row.month > range.max) setValue(`rows.${index}.month`, '');
    const month = await pickMonth(t('setup.nextDueIn'), row.month || undefined, range);
    if (month) setValue(`rows.${index}.month`, month);
  }

  async function chooseDate() {
    const date = await pickDay(t('setup.nextDueOn'), row.date || today, getFirstDay(thisMonth));
    if (date) setValue(`rows.${index}.date`, date);
  }

  async function chooseInterval() {
    const template = await pickSchedule(applyTypedDay(row));
    if (!template) return;
    setValue(`rows.${index}.template`, template);
    const required = getApplicableParts(template);
    if (required.month) await chooseMonth(template);
    if (required.date) await chooseDate();
  }

  const intervalText = format.schedule(row.template);
  const monthText = row.month ? format.shortMonth(row.month) : t('setup.month');
  const dateText = row.date ? format.weekdayAndDay(row.date, today) : t('setup.date');

  return (
    <View style={styles.line}>
      <View style={[styles.chips, { width: MIN_CHIPS_WIDTH * fontScale }]}>
        <Chip
          label={intervalText}
          aria-label={`${label}, ${t('schedule.repeats')}: ${intervalText}`}
          icon="chevron-down"
          testID="setup-interval"
          onPress={chooseInterval}
        />
        {applicable.month && (
          <Chip
            label={monthText}
            aria-label={`${label}, ${t('setup.nextDueIn')}: ${monthText}`}
            icon="chevron-down"
            isOn={!row.month}
            testID="setup-month"
            onPress={() => chooseMonth(row.template)}
          />
        )}
        {applicable.date && (
          <Chip
            label={dateText}
            aria-label={`${label}, ${t('setup.nextDueOn')}: ${dateText}`}
            icon="chevron-down"
            isOn={!row.date}
            testID="setup-date"
            onPress={chooseDate}
          />
        )}
      </View>
      {applicable.day && (
        <View style={[styles.day, { width: DAY_WIDTH * fontScale }]}>
          <SetupField
            control={control}
            name={`rows.${index}.day`}
            label={t('setup.dayOf', { name: label })}
            placeholder={row.kind === 'expense' ? '1' : undefined}
            inputMode="numeric"
            selectTextOnFocus
            leading={
              <Text variant="caption" tone="secondary" aria-hidden style={styles.dayLabel}>
                {t('setup.day')}
              </Text>
            }
            testID="setup-day"
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.xs },
  chips: {
    flexGrow: 1,
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    columnGap: space.xs,
  },
  day: { marginLeft: 'auto' },
  dayLabel: { flexShrink: 0 },
});
