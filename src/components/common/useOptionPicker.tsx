import { View } from 'react-native';

import { type OptionContent, OptionRow } from './OptionRow';
import { usePresent } from './OverlayHost';
import { Sheet } from './Sheet';

export interface Option<Value> extends OptionContent {
  value: Value;
}

/** Offers options in a sheet. Closing it chooses none. */
export function useOptionPicker() {
  const present = usePresent();
  return <const Value extends string | number>(
    title: string,
    options: readonly Option<Value>[],
    current?: NoInfer<Value>,
  ) =>
    present<Value>((close) => (
      <Sheet title={title} onClose={close}>
        <View role="radiogroup" aria-label={title}>
          {options.map(({ value, ...look }) => (
            <OptionRow
              key={value}
              {...look}
              isOn={value === current}
              onPress={() => close(value)}
            />
          ))}
        </View>
      </Sheet>
    ));
}
