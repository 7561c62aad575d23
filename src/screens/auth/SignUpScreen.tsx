import { valibotResolver } from '@hookform/resolvers/valibot';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormIntro } from '../../components/account/FormIntro';
import { FormScreen } from '../../components/account/FormScreen';
import { IdentifierField } from '../../components/account/IdentifierField';
import { PublicPageLinks } from '../../components/account/PublicPageLinks';
import { SubmitButton } from '../../components/account/SubmitButton';
import { AppText } from '../../components/AppText';
import { PasswordField } from '../../components/form/PasswordField';
import { useFormSubmission } from '../../hooks/useFormSubmission';
import { useApi } from '../../hooks/useRuntime';
import type { RootScreenProps } from '../../navigation/types';
import { signUpFormSchema } from '../../services/account/formSchemas';

export function SignUpScreen({
  navigation,
}: RootScreenProps<'SignUp'>): ReactElement {
  const { t } = useTranslation();
  const api = useApi();
  const form = useForm({
    resolver: valibotResolver(signUpFormSchema),
    defaultValues: { identifier: '', password: '' },
  });
  const submission = useFormSubmission(form, async body => {
    const challenge = await api.post('/auth/register', { body });
    navigation.navigate('VerifyCode', {
      ...challenge,
      identifier: body.identifier,
    });
  });
  return (
    <FormScreen>
      <FormIntro
        icon={UserPlus}
        title={t('navigation.titles.SignUp')}
        message={t('auth.signUp.intro')}
      />
      <IdentifierField
        control={form.control}
        name="identifier"
        hint={t('auth.signUp.identifierHint')}
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        label={t('auth.password')}
        hint={t('auth.passwordHint')}
        autoComplete="new-password"
        enterKeyHint="go"
        onSubmitEditing={submission.submitForm}
      />
      <SubmitButton label={t('auth.code.send')} submission={submission} />
      <AppText variant="caption" color="secondaryText" align="center">
        {t('auth.signUp.terms')}
      </AppText>
      <PublicPageLinks pages={['Terms', 'Privacy']} />
    </FormScreen>
  );
}
