import { useId, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Field, type FieldProps } from './Field';
import { TextBox, type TextBoxProps } from './TextBox';

export type TextFieldProps<
  Values extends FieldValues,
  Output = Values,
> = FieldProps<Values, Output> &
  Omit<TextBoxProps, 'value' | 'onChangeText' | 'ref'>;

/** Move the focus between fields with the form's `setFocus(name)`. */
export function TextField<Values extends FieldValues, Output = Values>({
  control,
  name,
  label,
  hint,
  onBlur,
  ...boxProps
}: TextFieldProps<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const messageId = useId();
  const error = fieldState.error?.message;
  return (
    <Field label={label} hint={hint} error={error} messageId={messageId}>
      <TextBox
        ref={field.ref}
        aria-label={label}
        aria-describedby={error || hint ? messageId : undefined}
        isInvalid={fieldState.invalid}
        value={field.value}
        onChangeText={field.onChange}
        onBlur={event => {
          field.onBlur();
          onBlur?.(event);
        }}
        {...boxProps}
      />
    </Field>
  );
}
