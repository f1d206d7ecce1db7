import { Icon } from './Icon';
import { TextField, type TextFieldProps } from './TextField';

/** A text field with a search icon, which shows its label as the placeholder. */
export function SearchField(props: TextFieldProps) {
  return (
    <TextField
      hideLabel
      placeholder={props.label}
      enterKeyHint="search"
      autoCorrect={false}
      leading={<Icon name="search" size={20} tone="secondary" />}
      {...props}
    />
  );
}
