import { valibotResolver } from '@hookform/resolvers/valibot';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormIntro } from '../../components/account/FormIntro';
import { FormScreen } from '../../components/account/FormScreen';
import { SubmitButton } from '../../components/account/SubmitButton';
import { PasswordField } from '../../components/form/PasswordField';
import { useFormSubmission } from '../../hooks/useFormSubmission';
import { useApi, useRuntime } from '../../hooks/useRuntime';
import type { RootScreenProps } from '../../navigation/types';
import { changePasswordFormSchema } from '../../services/account/formSchemas';
import { showToast } from '../../store/toastStore';

export function ChangePasswordScreen({
  navigation,
}: RootScreenProps<'ChangePassword'>): ReactElement {
  const { t } = useTranslation();
  const api = useApi();
  const { deviceId } = useRuntime();
  const form = useForm({
    resolver: valibotResolver(changePasswordFormSchema),
    defaultValues: { password: '', newPassword: '' },
  });
  const submission = useFormSubmission(form, async passwords => {
    await api.post('/account/password', { body: { ...passwords, deviceId } });
    showToast(t('settings.password.changed'));
    navigation.goBack();
  });
  return (
    <FormScreen>
      <FormIntro
        icon={KeyRound}
        title={t('navigation.titles.ChangePassword')}
        message={t('settings.password.intro')}
      />
      <PasswordField
        control={form.control}
        name="password"
        label={t('settings.password.current')}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('newPassword')}
      />
      <PasswordField
        control={form.control}
        name="newPassword"
        label={t('auth.newPassword')}
        hint={t('auth.passwordHint')}
        autoComplete="new-password"
        enterKeyHint="go"
        onSubmitEditing={submission.submitForm}
      />
      <SubmitButton
        label={t('settings.password.save')}
        submission={submission}
      />
    </FormScreen>
  );
}
