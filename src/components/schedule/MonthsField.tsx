import { StyleSheet, View } from 'react-native';

import { MONTH_NUMBERS } from '../../budget/scheduleChoices';
import { radius, size, space } from '../../constants/tokens';
import { useFormat } from '../../hooks/store';
import { createSampleMonth } from '../../i18n/schedules';
import { useTranslation } from '../../i18n/useTranslation';
import { CheckboxIndicator } from '../common/Checkbox';
import { Field } from '../common/Field';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

interface Props {
  /** Months of the year, from 1. */
  value: readonly number[];
  error?: string;
  onChange(months: number[]): void;
}

export function MonthsField({ value, error, onChange }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const label = t('schedule.custom.months');

  function toggleMonth(number: number) {
    onChange(
      value.includes(number) ? value.filter((other) => other !== number) : [...value, number],
    );
  }

  return (
    <Field label={label} error={error}>
      <View role="group" aria-label={label} style={styles.grid}>
        {MONTH_NUMBERS.map((number) => (
          <Touchable
            key={number}
            role="checkbox"
            aria-label={format.monthName(createSampleMonth(number))}
            aria-checked={value.includes(number)}
            style={styles.cell}
            onPress={() => toggleMonth(number)}
          >
            <CheckboxIndicator isChecked={value.includes(number)} />
            <Text variant="caption" maxFontSizeMultiplier={1.3}>
              {format.shortMonthName(createSampleMonth(number))}
            </Text>
          </Touchable>
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: {
    width: '24.99%',
    height: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    borderRadius: radius.field,
  },
});
