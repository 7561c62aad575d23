import type { ReactElement, ReactNode } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { createThemedStyles, radius, sizes, spacing } from '../../theme';
import { AppText } from '../AppText';

export interface FieldProps<Values extends FieldValues, Output = Values> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
}

interface FieldFrameProps {
  label?: string;
  hint?: string;
  /** A translation key, or text that is already translated. */
  error?: string;
  /** The id that the input's `aria-describedby` names. */
  messageId?: string;
  children: ReactNode;
}

/** A label above an input, and its error or hint below. */
export function Field({
  label,
  hint,
  error,
  messageId,
  children,
}: FieldFrameProps): ReactElement {
  const { t } = useTranslation();
  const styles = useFieldStyles();
  const message = error ? t(error, { defaultValue: error }) : hint;
  useAnnouncement(error ? message : undefined);
  return (
    <View style={styles.field}>
      {label ? <AppText variant="label">{label}</AppText> : null}
      {children}
      {message ? (
        <AppText
          id={messageId}
          role={error ? 'alert' : undefined}
          variant="caption"
          color={error ? 'error' : 'secondaryText'}
        >
          {message}
        </AppText>
      ) : null}
    </View>
  );
}

export const useFieldStyles = createThemedStyles(({ colors, typography }) => ({
  field: { gap: 6 },
  box: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  focusedBox: {
    borderColor: colors.selectedBorder,
    boxShadow: `0 0 0 1px ${colors.selectedBorder}`,
  },
  invalidBox: { borderColor: colors.error },
  focusedInvalidBox: { boxShadow: `0 0 0 1px ${colors.error}` },
  disabledBox: { backgroundColor: colors.mutedSurface },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    padding: 0,
    fontFamily: typography.lead.fontFamily,
    fontSize: typography.lead.fontSize,
    color: colors.text,
    // The box shows the focus.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  value: { flex: 1, paddingVertical: spacing.sm },
  trailingButton: { marginRight: -spacing.md },
}));
