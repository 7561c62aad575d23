import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { useTheme } from '../../theme';
import { MAX_FONT_SCALE } from '../AppText';
import { useFieldStyles } from './Field';

export interface TextBoxProps extends Omit<TextInputProps, 'style'> {
  prefix?: ReactNode;
  trailing?: ReactNode;
  isInvalid?: boolean;
  ref?: Ref<TextInput>;
}

/** A bordered text input that is not bound to a form. */
export function TextBox({
  prefix,
  trailing,
  isInvalid = false,
  onFocus,
  onBlur,
  ...inputProps
}: TextBoxProps): ReactElement {
  const { colors, isDark } = useTheme();
  const styles = useFieldStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      style={[
        styles.box,
        isInvalid && styles.invalidBox,
        isFocused && (isInvalid ? styles.focusedInvalidBox : styles.focusedBox),
      ]}
    >
      {prefix}
      <TextInput
        aria-invalid={isInvalid}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.secondaryText}
        cursorColor={colors.text}
        // The keyboard stays open while the focus moves to the next field.
        submitBehavior={
          inputProps.enterKeyHint === 'next' ? 'submit' : undefined
        }
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={styles.input}
        {...inputProps}
      />
      {trailing}
    </View>
  );
}
