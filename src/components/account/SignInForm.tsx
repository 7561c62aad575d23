import { valibotResolver } from '@hookform/resolvers/valibot';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAccount } from '../../hooks/useAccount';
import { useFormSubmission } from '../../hooks/useFormSubmission';
import { signInFormSchema } from '../../services/account/formSchemas';
import { spacing } from '../../theme';
import { Button } from '../Button';
import { PasswordField } from '../form/PasswordField';
import { IdentifierField } from './IdentifierField';
import { RememberMeField } from './RememberMeField';
import { SubmitButton } from './SubmitButton';

interface SignInFormProps {
  /** A text button under the password. */
  link?: { label: string; onPress: (identifier: string) => void };
}

export function SignInForm({ link }: SignInFormProps): ReactElement {
  const { t } = useTranslation();
  const signIn = useAccount(state => state.signIn);
  const identifier = useAccount(state => state.account?.identifier ?? '');
  const form = useForm({
    resolver: valibotResolver(signInFormSchema),
    defaultValues: { identifier, password: '', rememberMe: false },
  });
  const submission = useFormSubmission(form, signIn);
  return (
    <>
      <IdentifierField
        control={form.control}
        name="identifier"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        label={t('auth.password')}
        enterKeyHint="go"
        onSubmitEditing={submission.submitForm}
      />
      <View style={styles.options}>
        <RememberMeField control={form.control} name="rememberMe" />
        {link && (
          <Button
            variant="text"
            size="small"
            label={link.label}
            onPress={() => link.onPress(form.getValues('identifier'))}
            style={styles.link}
          />
        )}
      </View>
      <SubmitButton label={t('auth.signIn')} submission={submission} />
    </>
  );
}

const styles = StyleSheet.create({
  options: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    marginVertical: -spacing.xs,
  },
  link: { marginLeft: 'auto', paddingHorizontal: 0 },
});
