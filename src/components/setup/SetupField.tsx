import { type Control, useController } from 'react-hook-form';

import type { SetupValues } from './setupRows';
import { TextField, type TextFieldProps } from '../common/TextField';

interface Props extends TextFieldProps {
  control: Control<SetupValues>;
  name: `rows.${number}.${'name' | 'amount' | 'day'}`;
}

/** A field that is too narrow for a label or an error. Its row shows both. */
export function SetupField({ control, name, ...rest }: Props) {
  const { ref, value, onChange } = useController({ control, name }).field;
  return <TextField {...rest} hideLabel ref={ref} value={value} onChangeText={onChange} />;
}
