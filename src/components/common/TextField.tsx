import { type ReactNode, type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { styled, useTheme } from 'styled-components/native';

import { Field, fieldBox, type FieldBoxProps } from './Field';
import { size, textStyles } from '../../constants/tokens';

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** For a field that its surroundings already name. Screen readers still get the label. */
  hideLabel?: boolean;
  error?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField(props: TextFieldProps) {
  const { label, hideLabel, error, leading, trailing, onBlur, ...input } = props;
  const { colors, scheme } = useTheme();
  const [isFocused, setFocused] = useState(false);
  const edge = error ? 'expense' : isFocused ? 'primary' : 'outline';

  return (
    <Field label={hideLabel ? undefined : label} error={error}>
      <Box $edge={edge} style={isFocused ? { boxShadow: `0 0 0 1px ${colors[edge]}` } : undefined}>
        {leading}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.secondary}
          cursorColor={colors.primary}
          keyboardAppearance={scheme}
          {...input}
          style={[styles.input, { color: colors.text }]}
          onFocus={() => setFocused(true)}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
        />
        {trailing && <AtEdge>{trailing}</AtEdge>}
      </Box>
    </Field>
  );
}

const Box = styled.View<FieldBoxProps>`
  ${fieldBox}
`;

const AtEdge = styled.View`
  margin-right: -10px;
`;

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.field - 2,
    padding: 0,
    fontFamily: textStyles.body.fontFamily,
    fontSize: textStyles.body.fontSize,
    // The box around the input shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
