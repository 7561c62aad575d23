import { valibotResolver } from '@hookform/resolvers/valibot';
import { useNavigation } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CodeField } from '../../components/account/CodeField';
import { FormIntro } from '../../components/account/FormIntro';
import { FormScreen } from '../../components/account/FormScreen';
import { IdentifierField } from '../../components/account/IdentifierField';
import { RememberMeField } from '../../components/account/RememberMeField';
import {
  ResendCodeButton,
  type SentChallenge,
} from '../../components/account/ResendCodeButton';
import { SubmitButton } from '../../components/account/SubmitButton';
import { Button } from '../../components/Button';
import { PasswordField } from '../../components/form/PasswordField';
import { useAccount } from '../../hooks/useAccount';
import { useFormSubmission } from '../../hooks/useFormSubmission';
import { useApi, useRuntime } from '../../hooks/useRuntime';
import type { RootNavigation, RootScreenProps } from '../../navigation/types';
import {
  identifierFormSchema,
  resetPasswordFormSchema,
} from '../../services/account/formSchemas';
import { formatIdentifier } from '../../services/account/identifier';
import { hasErrorCode } from '../../services/api';

export function ResetPasswordScreen({
  route,
}: RootScreenProps<'ResetPassword'>): ReactElement {
  const [challenge, setChallenge] = useState<SentChallenge>();
  return (
    <FormScreen>
      {challenge ? (
        <NewPasswordStep challenge={challenge} />
      ) : (
        <IdentifierStep
          identifier={route.params?.identifier ?? ''}
          onCodeSent={setChallenge}
        />
      )}
    </FormScreen>
  );
}

interface IdentifierStepProps {
  identifier: string;
  onCodeSent: (challenge: SentChallenge) => void;
}

function IdentifierStep({
  identifier,
  onCodeSent,
}: IdentifierStepProps): ReactElement {
  const { t } = useTranslation();
  const api = useApi();
  const { deviceId } = useRuntime();
  const form = useForm({
    resolver: valibotResolver(identifierFormSchema),
    defaultValues: { identifier },
  });
  const submission = useFormSubmission(form, async values => {
    const challenge = await api.post('/auth/password/forgot', {
      body: { ...values, deviceId },
    });
    onCodeSent({ ...challenge, ...values });
  });
  return (
    <>
      <FormIntro
        icon={KeyRound}
        title={t('navigation.titles.ResetPassword')}
        message={t('auth.reset.intro')}
      />
      <IdentifierField
        control={form.control}
        name="identifier"
        enterKeyHint="go"
        onSubmitEditing={submission.submitForm}
      />
      <SubmitButton label={t('auth.code.send')} submission={submission} />
    </>
  );
}

function NewPasswordStep({
  challenge,
}: {
  challenge: SentChallenge;
}): ReactElement {
  const { t } = useTranslation();
  const api = useApi();
  const navigation = useNavigation<RootNavigation>();
  const getSessionOptions = useAccount(state => state.getSessionOptions);
  const startSession = useAccount(state => state.startSession);
  const { challengeId, identifier } = challenge;
  const form = useForm({
    resolver: valibotResolver(resetPasswordFormSchema),
    defaultValues: { code: '', password: '', rememberMe: false },
  });
  const submission = useFormSubmission(
    form,
    async ({ code, password, rememberMe }) => {
      const body = {
        challengeId,
        code,
        password,
        ...getSessionOptions(rememberMe),
      };
      await startSession(
        await api.post('/auth/password/reset', { body }),
        rememberMe,
      );
    },
  );
  return (
    <>
      <FormIntro
        icon={MessageSquareText}
        title={t('navigation.titles.ResetPassword')}
        message={t('auth.code.sentTo', {
          identifier: formatIdentifier(identifier),
        })}
      />
      <CodeField
        control={form.control}
        name="code"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        label={t('auth.newPassword')}
        hint={t('auth.passwordHint')}
        autoComplete="new-password"
        enterKeyHint="go"
        onSubmitEditing={submission.submitForm}
      />
      <RememberMeField control={form.control} name="rememberMe" />
      <SubmitButton label={t('auth.reset.save')} submission={submission} />
      {hasErrorCode(submission.error, 'account_not_found') ? (
        <Button
          variant="secondary"
          label={t('navigation.titles.SignUp')}
          onPress={() => navigation.replace('SignUp')}
        />
      ) : (
        <ResendCodeButton
          challenge={challenge}
          onResent={() => form.resetField('code')}
        />
      )}
    </>
  );
}
