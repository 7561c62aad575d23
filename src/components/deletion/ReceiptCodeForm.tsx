import { valibotResolver } from '@hookform/resolvers/valibot';
import FileClock from 'lucide-react-native/icons/file-clock';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormSubmission } from '../../hooks/useFormSubmission';
import { useApi } from '../../hooks/useRuntime';
import {
  MAX_LENGTHS,
  receiptFormSchema,
} from '../../services/account/formSchemas';
import { FormIntro } from '../account/FormIntro';
import { PublicPageLinks } from '../account/PublicPageLinks';
import { SubmitButton } from '../account/SubmitButton';
import { TextField } from '../form/TextField';

export function ReceiptCodeForm({
  onFound,
}: {
  onFound: (receiptCode: string) => void;
}): ReactElement {
  const { t } = useTranslation();
  const api = useApi();
  const form = useForm({
    resolver: valibotResolver(receiptFormSchema),
    defaultValues: { receiptCode: '' },
  });
  const submission = useFormSubmission(form, async body => {
    const { receiptCode } = await api.post('/deletion-requests/status', {
      body,
    });
    onFound(receiptCode);
  });
  return (
    <>
      <FormIntro
        icon={FileClock}
        title={t('navigation.titles.DeletionStatus')}
        message={t('deletion.receipt.intro')}
      />
      <TextField
        control={form.control}
        name="receiptCode"
        label={t('deletion.receipt.label')}
        placeholder="XXXX-XXXX-XXXX-XXXX"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        maxLength={MAX_LENGTHS.receiptCode}
        enterKeyHint="go"
        onSubmitEditing={submission.submitForm}
      />
      <SubmitButton
        label={t('deletion.receipt.check')}
        submission={submission}
      />
      <PublicPageLinks pages={['DeleteData']} />
    </>
  );
}
