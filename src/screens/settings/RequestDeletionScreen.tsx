import { valibotResolver } from '@hookform/resolvers/valibot';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SubmitButton } from '../../components/account/SubmitButton';
import { DeletionDialog } from '../../components/deletion/DeletionDialog';
import { DeletionFacts } from '../../components/deletion/DeletionFacts';
import { PasswordField } from '../../components/form/PasswordField';
import { SelectField } from '../../components/form/SelectField';
import { Screen } from '../../components/Screen';
import { useAccount } from '../../hooks/useAccount';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useFormSubmission } from '../../hooks/useFormSubmission';
import { useApi } from '../../hooks/useRuntime';
import { deletionFormSchema } from '../../services/account/formSchemas';
import { usePreferencesStore } from '../../store/preferencesStore';

const WHOLE_ACCOUNT = 'account';

export function RequestDeletionScreen(): ReactElement {
  const { t } = useTranslation();
  const api = useApi();
  const { account, activeStudent, signOut } = useAccount(state => state);
  const setDeletionReceipt = usePreferencesStore(
    state => state.setDeletionReceipt,
  );
  const { requestConfirmation, dialogProps } = useConfirmation();
  const students = account?.students ?? [];
  const form = useForm({
    resolver: valibotResolver(deletionFormSchema),
    // The default never covers a sibling's data.
    defaultValues: {
      target:
        activeStudent && students.length > 1 ? activeStudent.id : WHOLE_ACCOUNT,
      password: '',
    },
  });
  const target = useWatch({ control: form.control, name: 'target' });
  const student = students.find(({ id }) => id === target);
  const submission = useFormSubmission(form, async ({ password }) => {
    if (await requestConfirmation()) {
      const { receiptCode } = await api.post('/deletion-requests', {
        body: { password, studentId: student?.id },
      });
      setDeletionReceipt(receiptCode);
      await signOut();
    }
  });
  const targetOptions = [
    ...students.map(({ id, name }) => ({
      value: id,
      label: t('deletion.target.student', { name }),
    })),
    { value: WHOLE_ACCOUNT, label: t('deletion.scopes.account') },
  ];

  return (
    <Screen title={t('navigation.titles.RequestDeletion')} width="form">
      <DeletionFacts />
      <SelectField
        control={form.control}
        name="target"
        label={t('deletion.target.label')}
        hint={t(
          student
            ? 'deletion.target.studentHint'
            : 'deletion.target.accountHint',
        )}
        options={targetOptions}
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
      <DeletionDialog {...dialogProps} studentName={student?.name} />
    </Screen>
  );
}
