import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks/useRuntime';
import { CheckboxField } from '../form/CheckboxField';
import type { FieldProps } from '../form/Field';

/** Shown only in a browser: a phone always stays signed in. */
export function RememberMeField<Values extends FieldValues>(
  props: Omit<FieldProps<Values>, 'label'>,
): ReactElement | null {
  const { t } = useTranslation();
  const { tokenStorage } = useServices();
  return tokenStorage.usesCookie ? (
    <CheckboxField label={t('auth.rememberMe')} {...props} />
  ) : null;
}
