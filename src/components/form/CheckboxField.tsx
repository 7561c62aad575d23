import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { createThemedStyles, sizes, spacing, useTheme } from '../../theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { Field, type FieldProps } from './Field';

export function CheckboxField<Values extends FieldValues, Output = Values>({
  control,
  name,
  label,
  hint,
}: FieldProps<Values, Output>): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const { field, fieldState } = useController({ control, name });
  const isChecked = Boolean(field.value);
  return (
    <Field hint={hint} error={fieldState.error?.message}>
      <Touchable
        ref={field.ref}
        role="checkbox"
        aria-checked={isChecked}
        onPress={() => field.onChange(!isChecked)}
        style={styles.row}
      >
        <View
          style={[
            styles.box,
            fieldState.invalid && styles.invalidBox,
            isChecked && styles.checkedBox,
          ]}
        >
          {isChecked && (
            <Icon icon={Check} size={18} color={colors.onPrimary} />
          )}
        </View>
        <AppText style={styles.label}>{label}</AppText>
      </Touchable>
    </Field>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 7,
    borderWidth: 2,
    borderColor: colors.secondaryText,
    backgroundColor: colors.surface,
  },
  invalidBox: { borderColor: colors.error },
  checkedBox: { borderColor: colors.primary, backgroundColor: colors.primary },
  label: { flexShrink: 1 },
}));
