import type { ReactElement } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useServerClock } from '../../hooks/useRuntime';
import {
  MAX_LENGTHS,
  type ProfileValues,
} from '../../services/account/formSchemas';
import {
  CLASS_LEVELS,
  getBirthDateRange,
} from '../../services/account/studentLimits';
import { formatState, INDIAN_STATES } from '../../utils/indianStates';
import { Card } from '../Card';
import { DateField } from '../form/DateField';
import { SelectField } from '../form/SelectField';
import { TextField } from '../form/TextField';
import { SectionColumns } from '../SectionColumns';
import { SectionHeader } from '../SectionHeader';
import { SchoolField } from './SchoolField';

interface ProfileFieldsProps {
  form: UseFormReturn<ProfileValues>;
  isClassLocked?: boolean;
}

export function ProfileFields({
  form,
  isClassLocked = false,
}: ProfileFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { control } = form;
  const birthDateRange = getBirthDateRange(
    useServerClock().getTime(),
    useWatch({ control, name: 'classLevel' }),
  );
  const classOptions = CLASS_LEVELS.map(classLevel => ({
    value: classLevel,
    label: t('common.classLevel', { classLevel }),
  }));
  // Code point order is alphabetical in both scripts, and `localeCompare` is slow on Hermes.
  const stateOptions = INDIAN_STATES.map(state => ({
    value: state,
    label: formatState(state),
  })).sort((first, second) => (first.label < second.label ? -1 : 1));
  const nameProps = {
    control,
    autoCapitalize: 'words',
    autoCorrect: false,
    maxLength: MAX_LENGTHS.name,
  } as const;
  return (
    <SectionColumns>
      <>
        <SectionHeader title={t('profile.studentSection')} />
        <Card>
          <TextField
            {...nameProps}
            name="name"
            label={t('profile.name')}
            hint={t('profile.nameHint')}
            autoComplete="off"
          />
          <SelectField
            control={control}
            name="classLevel"
            label={t('profile.classLevel')}
            hint={isClassLocked ? t('errors.codes.class_locked') : undefined}
            options={classOptions}
            isDisabled={isClassLocked}
          />
          <DateField
            control={control}
            name="dob"
            label={t('profile.dob')}
            {...birthDateRange}
          />
          <TextField
            {...nameProps}
            name="guardianName"
            label={t('profile.guardianName')}
            autoComplete="name"
          />
        </Card>
      </>
      <>
        <SectionHeader title={t('profile.schoolSection')} />
        <Card>
          <SelectField
            control={control}
            name="state"
            label={t('profile.state')}
            options={stateOptions}
            isSearchable
          />
          <SchoolField form={form} />
          <TextField {...nameProps} name="city" label={t('profile.city')} />
        </Card>
      </>
    </SectionColumns>
  );
}
