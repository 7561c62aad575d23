import { useState } from 'react';
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import { getErrorMessage } from '../i18n/errorMessage';
import { ApiError } from '../services/api';

export interface FormSubmission {
  submitForm: () => void;
  isSubmitting: boolean;
  /** The latest failure, unless it is shown under a field. */
  error: unknown;
}

function getRefusedFieldName(error: unknown): string | undefined {
  if (!(error instanceof ApiError)) {
    return undefined;
  }
  return error.code === 'wrong_password'
    ? 'password'
    : error.problem?.errors?.[0]?.field;
}

/** Validates `form` and sends its values. A refusal that names one of its fields is shown under that field. */
export function useFormSubmission<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  sendValues: (values: Values) => unknown,
): FormSubmission {
  const [error, setError] = useState<unknown>();
  const { isSubmitting } = form.formState;

  async function sendValidValues(values: Values): Promise<void> {
    setError(undefined);
    try {
      await sendValues(values);
    } catch (failure) {
      const fieldName = getRefusedFieldName(failure);
      if (fieldName && fieldName in values) {
        form.setError(
          fieldName as FieldPath<Values>,
          { message: getErrorMessage(failure) },
          { shouldFocus: true },
        );
      } else {
        setError(failure);
      }
    }
  }

  function submitForm(): void {
    if (!isSubmitting) {
      form.handleSubmit(sendValidValues)();
    }
  }

  return { submitForm, isSubmitting, error };
}
