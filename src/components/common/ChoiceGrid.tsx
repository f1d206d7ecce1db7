import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Field } from './Field';
import type { ChoiceProps } from './Segmented';
import { Touchable } from './Touchable';

interface Props<Value> extends ChoiceProps<Value> {
  renderOption(value: Value, isOn: boolean): ReactNode;
}

/** One choice among pictures, six to a line. */
export function ChoiceGrid<Value>({ label, options, value, onChange, renderOption }: Props<Value>) {
  return (
    <Field label={label}>
      <View style={styles.grid} role="radiogroup" aria-label={label}>
        {options.map((option) => (
          <Touchable
            key={option.label}
            role="radio"
            aria-label={option.label}
            style={styles.cell}
            aria-checked={option.value === value}
            onPress={() => onChange(option.value)}
          >
            {renderOption(option.value, option.value === value)}
          </Touchable>
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { width: '16.66%', height: 52, alignItems: 'center', justifyContent: 'center' },
});
