import { valibotResolver } from '@hookform/resolvers/valibot';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SubmitButton } from '../../components/account/SubmitButton';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { DiscardChangesGuard } from '../../components/profile/DiscardChangesGuard';
import { ProfileFields } from '../../components/profile/ProfileFields';
import { Screen } from '../../components/Screen';
import { useUpdateStudent } from '../../hooks/queries/useStudents';
import { useActiveStudent } from '../../hooks/useAccount';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useFormSubmission } from '../../hooks/useFormSubmission';
import type { RootScreenProps } from '../../navigation/types';
import {
  profileFormSchema,
  type ProfileValues,
} from '../../services/account/formSchemas';
import { hasErrorCode } from '../../services/api';
import { showToast } from '../../store/toastStore';
import { findIndianState } from '../../utils/indianStates';

export function EditProfileScreen({
  navigation,
}: RootScreenProps<'EditProfile'>): ReactElement {
  const { t } = useTranslation();
  const {
    name,
    classLevel,
    dob,
    guardianName,
    state,
    school,
    city,
    classLocked,
  } = useActiveStudent();
  const { mutateAsync: updateStudent } = useUpdateStudent();
  const { requestConfirmation, dialogProps } = useConfirmation();
  const form = useForm<ProfileValues>({
    resolver: valibotResolver(profileFormSchema),
    defaultValues: {
      name,
      classLevel,
      dob,
      guardianName,
      state: findIndianState(state),
      school,
      city,
    },
  });
  const submission = useFormSubmission(form, saveProfile);

  async function saveProfile(
    profile: ProfileValues,
    withdrawEnrolments = false,
  ): Promise<void> {
    try {
      await updateStudent({ ...profile, withdrawEnrolments });
      showToast(t('profile.saved'));
      navigation.goBack();
    } catch (error) {
      if (!hasErrorCode(error, 'withdrawal_unconfirmed')) {
        throw error;
      }
      if (await requestConfirmation()) {
        await saveProfile(profile, true);
      }
    }
  }

  return (
    <Screen title={t('navigation.titles.EditProfile')}>
      <ProfileFields form={form} isClassLocked={classLocked} />
      <SubmitButton label={t('profile.save')} submission={submission} />
      <DiscardChangesGuard
        hasChanges={form.formState.isDirty && !submission.isSubmitting}
      />
      <ConfirmDialog
        {...dialogProps}
        icon={GraduationCap}
        title={t('profile.classChange.title')}
        message={t('profile.classChange.message', { classLevel })}
        confirmLabel={t('profile.classChange.confirm')}
      />
    </Screen>
  );
}
