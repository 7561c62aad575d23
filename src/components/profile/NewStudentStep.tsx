import { valibotResolver } from '@hookform/resolvers/valibot';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCreateStudent } from '../../hooks/queries/useStudents';
import { useAccount } from '../../hooks/useAccount';
import { useFormSubmission } from '../../hooks/useFormSubmission';
import {
  profileFormSchema,
  type ProfileValues,
} from '../../services/account/formSchemas';
import { createId } from '../../services/createId';
import { findIndianState } from '../../utils/indianStates';
import { SubmitButton } from '../account/SubmitButton';
import { Screen } from '../Screen';
import { DiscardChangesGuard } from './DiscardChangesGuard';
import { ProfileFields } from './ProfileFields';
import { StepBadge } from './StepBadge';

/** Saving makes the new student the active one, and the navigator then opens Home. */
export function NewStudentStep({
  consentNoticeVersion,
}: {
  consentNoticeVersion: string;
}): ReactElement {
  const { t } = useTranslation();
  const [id] = useState(createId);
  const sibling = useAccount(accountState => accountState.activeStudent);
  const {
    guardianName = '',
    state = '',
    school = '',
    city = '',
  } = sibling ?? {};
  const form = useForm<ProfileValues>({
    resolver: valibotResolver(profileFormSchema),
    defaultValues: {
      name: '',
      classLevel: undefined,
      dob: '',
      guardianName,
      state: findIndianState(state),
      school,
      city,
    },
  });
  const { mutateAsync: createStudent } = useCreateStudent();
  const submission = useFormSubmission(form, profile =>
    createStudent({ ...profile, id, consentNoticeVersion }),
  );
  return (
    <Screen
      title={t('navigation.titles.ProfileSetup')}
      headerRight={<StepBadge step={2} />}
      width="reading"
    >
      <ProfileFields form={form} />
      <SubmitButton label={t('profile.save')} submission={submission} />
      <DiscardChangesGuard
        hasChanges={form.formState.isDirty && !submission.isSubmitting}
      />
    </Screen>
  );
}
