import type { ReactElement } from 'react';
import { useWatch, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsSmsAvailable } from '../../hooks/queries/useAppConfig';
import { MAX_LENGTHS } from '../../services/account/formSchemas';
import { isNationalNumber } from '../../services/account/identifier';
import { createThemedStyles, spacing } from '../../theme';
import { AppText } from '../AppText';
import { TextField, type TextFieldProps } from '../form/TextField';

type IdentifierFieldProps<Values extends FieldValues> = Omit<
  TextFieldProps<Values>,
  'label'
> & { label?: string };

/** One field for a mobile number or an email address. */
export function IdentifierField<Values extends FieldValues>(
  props: IdentifierFieldProps<Values>,
): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isSmsAvailable = useIsSmsAvailable();
  const text: string = useWatch({ control: props.control, name: props.name });
  return (
    <TextField
      label={t(isSmsAvailable ? 'auth.identifier' : 'auth.email')}
      prefix={
        isSmsAvailable &&
        isNationalNumber(text) && (
          <View style={styles.countryCode}>
            <AppText variant="button">+91</AppText>
          </View>
        )
      }
      autoCapitalize="none"
      autoComplete="username"
      autoCorrect={false}
      inputMode="email"
      enterKeyHint="next"
      maxLength={MAX_LENGTHS.identifier}
      {...props}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  countryCode: {
    paddingRight: spacing.md,
    borderRightWidth: 1,
    borderRightColor: colors.border,
  },
}));
