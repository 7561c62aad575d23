import { valibotResolver } from '@hookform/resolvers/valibot';
import { useNavigation } from '@react-navigation/native';
import AtSign from 'lucide-react-native/icons/at-sign';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CodeField } from '../../components/account/CodeField';
import { FormIntro } from '../../components/account/FormIntro';
import { FormScreen } from '../../components/account/FormScreen';
import { IdentifierField } from '../../components/account/IdentifierField';
import {
  ResendCodeButton,
  type SentChallenge,
} from '../../components/account/ResendCodeButton';
import { SubmitButton } from '../../components/account/SubmitButton';
import { PasswordField } from '../../components/form/PasswordField';
import { useIsSmsAvailable } from '../../hooks/queries/useAppConfig';
import { useAccount } from '../../hooks/useAccount';
import { useFormSubmission } from '../../hooks/useFormSubmission';
import { useApi } from '../../hooks/useRuntime';
import {
  codeFormSchema,
  credentialsFormSchema,
} from '../../services/account/formSchemas';
import { formatIdentifier } from '../../services/account/identifier';
import { showToast } from '../../store/toastStore';

export function ChangeIdentifierScreen(): ReactElement {
  const [challenge, setChallenge] = useState<SentChallenge>();
  return (
    <FormScreen>
      {challenge ? (
        <CodeStep challenge={challenge} />
      ) : (
        <NewIdentifierStep onCodeSent={setChallenge} />
      )}
    </FormScreen>
  );
}

function NewIdentifierStep({
  onCodeSent,
}: {
  onCodeSent: (challenge: SentChallenge) => void;
}): ReactElement {
  const { t } = useTranslation();
  const api = useApi();
  const isSmsAvailable = useIsSmsAvailable();
  const currentIdentifier = useAccount(
    state => state.account?.identifier ?? '',
  );
  const form = useForm({
    resolver: valibotResolver(credentialsFormSchema),
    defaultValues: { identifier: '', password: '' },
  });
  const submission = useFormSubmission(form, async body => {
    const challenge = await api.post('/account/identifier', { body });
    onCodeSent({ ...challenge, identifier: body.identifier });
  });
  return (
    <>
      <FormIntro
        icon={AtSign}
        title={t(
          isSmsAvailable
            ? 'navigation.titles.ChangeIdentifier'
            : 'settings.identifier.changeEmail',
        )}
        message={t('settings.identifier.intro', {
          identifier: formatIdentifier(currentIdentifier),
        })}
      />
      <IdentifierField
        control={form.control}
        name="identifier"
        label={t(
          isSmsAvailable
            ? 'settings.identifier.newIdentifier'
            : 'settings.identifier.newEmail',
        )}
        autoComplete="off"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        label={t('auth.password')}
        enterKeyHint="go"
        onSubmitEditing={submission.submitForm}
      />
      <SubmitButton label={t('auth.code.send')} submission={submission} />
    </>
  );
}

function CodeStep({ challenge }: { challenge: SentChallenge }): ReactElement {
  const { t } = useTranslation();
  const api = useApi();
  const navigation = useNavigation();
  const setAccount = useAccount(state => state.setAccount);
  const identifier = formatIdentifier(challenge.identifier);
  const form = useForm({
    resolver: valibotResolver(codeFormSchema),
    defaultValues: { code: '' },
  });
  const submission = useFormSubmission(form, async ({ code }) => {
    const body = { challengeId: challenge.challengeId, code };
    setAccount(await api.post('/account/identifier/verify', { body }));
    showToast(t('settings.identifier.changed', { identifier }));
    navigation.goBack();
  });
  return (
    <>
      <FormIntro
        icon={MessageSquareText}
        title={t('navigation.titles.VerifyCode')}
        message={t('auth.code.sentTo', { identifier })}
      />
      <CodeField
        control={form.control}
        name="code"
        onSubmitEditing={submission.submitForm}
      />
      <SubmitButton label={t('auth.code.verify')} submission={submission} />
      <ResendCodeButton
        challenge={challenge}
        onResent={() => form.resetField('code')}
      />
    </>
  );
}
