import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';

import { useFormat } from '../../hooks/store';
import { Text } from '../common/Text';
import { TextField, type TextFieldProps } from '../common/TextField';

interface Props<Values extends FieldValues> extends TextFieldProps {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
}

/** A text field bound to a form, which focuses it when its rule is broken. */
export function FormText<Values extends FieldValues>({ control, name, ...rest }: Props<Values>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      {...rest}
      ref={ref}
      value={value}
      error={fieldState.error?.message}
      onChangeText={onChange}
      onBlur={onBlur}
    />
  );
}

export function FormAmount<Values extends FieldValues>(props: Props<Values>) {
  const { currencySign } = useFormat();
  const sign = (
    <Text tone="secondary" aria-hidden style={{ flexShrink: 0 }}>
      {currencySign}
    </Text>
  );
  return <FormText inputMode="decimal" leading={sign} {...props} />;
}
