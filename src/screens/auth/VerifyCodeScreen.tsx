import { valibotResolver } from '@hookform/resolvers/valibot';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CodeField } from '../../components/account/CodeField';
import { FormIntro } from '../../components/account/FormIntro';
import { FormScreen } from '../../components/account/FormScreen';
import { RememberMeField } from '../../components/account/RememberMeField';
import { ResendCodeButton } from '../../components/account/ResendCodeButton';
import { SubmitButton } from '../../components/account/SubmitButton';
import { Button } from '../../components/Button';
import { useAccount } from '../../hooks/useAccount';
import { useFormSubmission } from '../../hooks/useFormSubmission';
import { useApi } from '../../hooks/useRuntime';
import type { RootScreenProps } from '../../navigation/types';
import { signUpCodeFormSchema } from '../../services/account/formSchemas';
import { formatIdentifier } from '../../services/account/identifier';
import { hasErrorCode } from '../../services/api';

export function VerifyCodeScreen({
  navigation,
  route,
}: RootScreenProps<'VerifyCode'>): ReactElement {
  const { t } = useTranslation();
  const api = useApi();
  const getSessionOptions = useAccount(state => state.getSessionOptions);
  const startSession = useAccount(state => state.startSession);
  const { challengeId, identifier } = route.params;
  const form = useForm({
    resolver: valibotResolver(signUpCodeFormSchema),
    defaultValues: { code: '', rememberMe: false },
  });
  const submission = useFormSubmission(form, async ({ code, rememberMe }) => {
    const body = { challengeId, code, ...getSessionOptions(rememberMe) };
    await startSession(
      await api.post('/auth/otp/verify', { body }),
      rememberMe,
    );
  });
  return (
    <FormScreen>
      <FormIntro
        icon={MessageSquareText}
        title={t('navigation.titles.VerifyCode')}
        message={t('auth.code.sentTo', {
          identifier: formatIdentifier(identifier),
        })}
      />
      <CodeField
        control={form.control}
        name="code"
        onSubmitEditing={submission.submitForm}
      />
      <RememberMeField control={form.control} name="rememberMe" />
      <SubmitButton label={t('auth.code.verify')} submission={submission} />
      {hasErrorCode(submission.error, 'account_exists') ? (
        <Button
          variant="secondary"
          label={t('auth.signIn')}
          onPress={() => navigation.popTo('SignIn')}
        />
      ) : (
        <ResendCodeButton
          challenge={route.params}
          onResent={() => form.resetField('code')}
        />
      )}
    </FormScreen>
  );
}
