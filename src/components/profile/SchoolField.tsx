import School from 'lucide-react-native/icons/school';
import { useState, type ReactElement } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSchoolSuggestions } from '../../hooks/queries/useSchoolSuggestions';
import {
  MAX_LENGTHS,
  type ProfileValues,
} from '../../services/account/formSchemas';
import type { Schemas } from '../../services/api';
import { TextField } from '../form/TextField';
import { ListCard } from '../ListCard';
import { ListRow } from '../ListRow';

/** Suggests known schools, because the class rank groups students by the school and city that they typed. */
export function SchoolField({
  form,
}: {
  form: UseFormReturn<ProfileValues>;
}): ReactElement {
  const { t } = useTranslation();
  const [state, text] = useWatch({
    control: form.control,
    name: ['state', 'school'],
  });
  const [acceptedText, setAcceptedText] = useState(text);
  const isSuggesting = text !== acceptedText;
  const suggestions = useSchoolSuggestions(state, isSuggesting ? text : '');
  const hasSuggestions = isSuggesting && suggestions.length > 0;

  function acceptSuggestion({ school, city }: Schemas['School']): void {
    setAcceptedText(school);
    form.setValue('school', school, {
      shouldDirty: true,
      shouldValidate: true,
    });
    form.setValue('city', city, { shouldDirty: true, shouldValidate: true });
  }

  return (
    <>
      <TextField
        control={form.control}
        name="school"
        label={t('profile.school')}
        hint={hasSuggestions ? undefined : t('profile.schoolHint')}
        autoCapitalize="words"
        autoComplete="off"
        maxLength={MAX_LENGTHS.school}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('city')}
      />
      {hasSuggestions && (
        <ListCard>
          {suggestions.map(suggestion => (
            <ListRow
              key={`${suggestion.school}/${suggestion.city}`}
              icon={School}
              title={suggestion.school}
              subtitle={suggestion.city}
              onPress={() => acceptSuggestion(suggestion)}
            />
          ))}
        </ListCard>
      )}
    </>
  );
}
