import { valibotResolver } from '@hookform/resolvers/valibot';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { IdentifierField } from '../../components/account/IdentifierField';
import { PublicPageLinks } from '../../components/account/PublicPageLinks';
import { SubmitButton } from '../../components/account/SubmitButton';
import { AppText } from '../../components/AppText';
import { DeletionDialog } from '../../components/deletion/DeletionDialog';
import { DeletionFacts } from '../../components/deletion/DeletionFacts';
import { PasswordField } from '../../components/form/PasswordField';
import { SupportCard } from '../../components/legal/SupportCard';
import { Screen } from '../../components/Screen';
import { useAccount } from '../../hooks/useAccount';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useFormSubmission } from '../../hooks/useFormSubmission';
import { useApi } from '../../hooks/useRuntime';
import type { RootScreenProps } from '../../navigation/types';
import { credentialsFormSchema } from '../../services/account/formSchemas';
import { usePreferencesStore } from '../../store/preferencesStore';
import { RequestDeletionScreen } from './RequestDeletionScreen';

/** The public deletion page, which works without the app and without a session. */
export function DeleteDataScreen(
  props: RootScreenProps<'DeleteData'>,
): ReactElement {
  const isSignedIn = useAccount(state => state.account !== null);
  return isSignedIn ? (
    <RequestDeletionScreen />
  ) : (
    <SignedOutDeletionScreen {...props} />
  );
}

function SignedOutDeletionScreen({
  navigation,
}: RootScreenProps<'DeleteData'>): ReactElement {
  const { t } = useTranslation();
  const api = useApi();
  const setDeletionReceipt = usePreferencesStore(
    state => state.setDeletionReceipt,
  );
  const { requestConfirmation, dialogProps } = useConfirmation();
  const form = useForm({
    resolver: valibotResolver(credentialsFormSchema),
    defaultValues: { identifier: '', password: '' },
  });
  const submission = useFormSubmission(form, async body => {
    if (await requestConfirmation()) {
      const { receiptCode } = await api.post('/auth/deletion-requests', {
        body,
      });
      setDeletionReceipt(receiptCode);
      navigation.replace('DeletionStatus');
    }
  });

  return (
    <Screen title={t('navigation.titles.DeleteData')} width="form">
      <AppText variant="lead">{t('deletion.publicIntro')}</AppText>
      <DeletionFacts />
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
      <SubmitButton
        variant="danger"
        label={t('deletion.request')}
        submission={submission}
      />
      <PublicPageLinks pages={['DeletionStatus', 'ResetPassword']} />
      <SupportCard />
      <DeletionDialog {...dialogProps} />
    </Screen>
  );
}
