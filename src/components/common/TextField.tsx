import { type ReactNode, type Ref, useEffect, useImperativeHandle, useRef, useState } from 'react';
import { Platform, StyleSheet, TextInput, type TextInputProps, View } from 'react-native';
import { useTheme } from 'styled-components/native';

import { useIsCoveredRef } from './Coverable';
import { Field, useFieldStyles } from './Field';
import { useNextInput } from './FieldSequence';
import { duration, MAX_FONT_SCALE, size, textStyles } from '../../constants/tokens';

/**
 * iOS labels the button above a number pad once, before the next field is known, and by default in
 * English. This label suits Next and Done in both languages.
 */
const NUMBER_PAD_BUTTON_LABEL = 'OK';

/** In hexadecimal. iOS makes the highlight translucent itself, and uses the colour for its cursor. */
const SELECTION_ALPHA = Platform.OS === 'android' ? '40' : 'FF';

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** For a field that its surroundings already name. Screen readers still get the label. */
  hideLabel?: boolean;
  error?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

/** Its return key focuses the next field of its screen or sheet, unless it has `onSubmitEditing`. */
export function TextField({ autoFocus, ...props }: TextFieldProps) {
  const { label, hideLabel, error, leading, trailing, style, ref, onFocus, onBlur, ...input } =
    props;
  const { colors, scheme } = useTheme();
  const [isFocused, setFocused] = useState(false);
  const inputRef = useRef<TextInput>(null);
  useImperativeHandle(ref, () => inputRef.current as TextInput, []);
  const nextInput = useNextInput(inputRef);
  const fieldStyles = useFieldStyles();
  const isCoveredRef = useIsCoveredRef();

  // Waits until the field's sheet has slid in, so that the keyboard does not interrupt the slide.
  useEffect(() => {
    if (!autoFocus) return undefined;
    const timeout = setTimeout(() => {
      if (!isCoveredRef.current) inputRef.current?.focus();
    }, duration.slide);
    return () => clearTimeout(timeout);
  }, [autoFocus, isCoveredRef]);

  return (
    <Field label={hideLabel ? undefined : label} error={error}>
      <View
        style={[fieldStyles.box, isFocused && fieldStyles.focused, !!error && fieldStyles.invalid]}
      >
        {leading}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.secondary}
          cursorColor={colors.primary}
          selectionHandleColor={colors.primary}
          selectionColor={colors.primary + SELECTION_ALPHA}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          inputAccessoryViewButtonLabel={NUMBER_PAD_BUTTON_LABEL}
          {...input}
          {...getReturnKeyProps(input, nextInput)}
          ref={inputRef}
          style={[fieldStyles.value, styles.input, style]}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
        />
        {trailing && <View style={styles.trailing}>{trailing}</View>}
      </View>
    </Field>
  );
}

function getReturnKeyProps(
  input: TextInputProps,
  nextInput: TextInput | undefined,
): TextInputProps {
  if (input.multiline || input.enterKeyHint) return {};
  if (input.onSubmitEditing || !nextInput) return { enterKeyHint: 'done' };
  return {
    enterKeyHint: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => nextInput.focus(),
  };
}

const styles = StyleSheet.create({
  trailing: { marginRight: -10 },
  input: {
    minWidth: 0,
    minHeight: size.target,
    padding: 0,
    fontFamily: textStyles.body.fontFamily,
    fontSize: textStyles.body.fontSize,
  },
});
