import {
  useEffect,
  useId,
  useImperativeHandle,
  useRef,
  type ReactElement,
} from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { OtpInput, type OtpInputRef } from 'react-native-otp-entry';
import { CODE_LENGTH } from '../../services/account/formSchemas';
import {
  createThemedStyles,
  radius,
  sizes,
  spacing,
  useTheme,
} from '../../theme';
import { Field, useFieldStyles, type FieldProps } from '../form/Field';

interface CodeFieldProps<Values extends FieldValues> extends Omit<
  FieldProps<Values>,
  'label'
> {
  onSubmitEditing: () => void;
}

export function CodeField<Values extends FieldValues>({
  control,
  name,
  onSubmitEditing,
}: CodeFieldProps<Values>): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const fieldStyles = useFieldStyles();
  const { field, fieldState } = useController({ control, name });
  const inputRef = useRef<OtpInputRef>(null);
  const messageId = useId();
  useImperativeHandle(
    field.ref,
    () => ({ focus: () => inputRef.current?.focus() }),
    [],
  );

  // OtpInput keeps its own text, so a reset of the form value must be passed on.
  useEffect(() => {
    if (field.value === '') {
      inputRef.current?.clear();
    }
  }, [field.value]);

  return (
    <Field
      label={t('auth.code.label')}
      error={fieldState.error?.message}
      messageId={messageId}
    >
      <OtpInput
        ref={inputRef}
        numberOfDigits={CODE_LENGTH}
        type="numeric"
        hideStick
        focusColor={colors.selectedBorder}
        onTextChange={field.onChange}
        textProps={{ 'aria-hidden': true, maxFontSizeMultiplier: 1.5 }}
        textInputProps={{
          'aria-label': t('auth.code.label'),
          'aria-describedby': fieldState.invalid ? messageId : undefined,
          onSubmitEditing,
        }}
        theme={{
          containerStyle: styles.cells,
          pinCodeContainerStyle: {
            ...styles.cell,
            borderColor: fieldState.invalid ? colors.error : colors.inputBorder,
          },
          focusedPinCodeContainerStyle: fieldStyles.focusedBox,
          pinCodeTextStyle: styles.digit,
        }}
      />
    </Field>
  );
}

const useStyles = createThemedStyles(({ colors, typography }) => ({
  cells: { gap: spacing.sm },
  cell: {
    flex: 1,
    height: sizes.option,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
  digit: { ...typography.figure, color: colors.text },
}));
