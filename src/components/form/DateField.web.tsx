import { useId, useState, type CSSProperties, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { useTheme } from '../../theme';
import type { DateFieldProps } from './dateFieldProps';
import { Field, useFieldStyles } from './Field';

export function DateField<Values extends FieldValues, Output = Values>({
  control,
  name,
  label,
  hint,
  minimumDate,
  maximumDate,
}: DateFieldProps<Values, Output>): ReactElement {
  const { isDark } = useTheme();
  const styles = useFieldStyles();
  const { field, fieldState } = useController({ control, name });
  const [isFocused, setIsFocused] = useState(false);
  const messageId = useId();
  const error = fieldState.error?.message;
  const inputStyle: CSSProperties = {
    ...styles.input,
    border: 'none',
    background: 'none',
    colorScheme: isDark ? 'dark' : 'light',
  };
  return (
    <Field label={label} hint={hint} error={error} messageId={messageId}>
      <View
        style={[
          styles.box,
          fieldState.invalid && styles.invalidBox,
          isFocused &&
            (fieldState.invalid ? styles.focusedInvalidBox : styles.focusedBox),
        ]}
      >
        <input
          {...field}
          type="date"
          aria-label={label}
          aria-invalid={fieldState.invalid}
          aria-describedby={error || hint ? messageId : undefined}
          min={minimumDate}
          max={maximumDate}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            field.onBlur();
          }}
          style={inputStyle}
        />
      </View>
    </Field>
  );
}
