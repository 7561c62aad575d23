import type { UseFormReturnType } from '@mantine/form';
import { useState } from 'react';
import { ApiError } from '../api/ApiError';
import { getFieldMessages } from '../api/problemMessages';

interface FormSubmit<Values> {
  handleSubmit: ReturnType<UseFormReturnType<Values>['onSubmit']>;
  isSubmitting: boolean;
  /** The last failure, unless it is shown beside the fields that it names. */
  error: unknown;
}

/** Validates and submits `form`. A refused field gets its message, and the first one gets the focus. */
export function useFormSubmit<Values>(
  form: UseFormReturnType<Values>,
  submitValues: (values: Values) => Promise<unknown>,
): FormSubmit<Values> {
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [error, setError] = useState<unknown>(null);

  function focusFirstField([field]: string[]): void {
    if (field) {
      form.getInputNode(field)?.focus();
    }
  }

  function showFailure(failure: unknown): void {
    const messages = getFieldMessages(failure);
    form.setErrors(
      Object.fromEntries(
        messages.map(({ field, message }) => [field, message]),
      ),
    );
    focusFirstField(messages.map(({ field }) => field));
    const isShownBesideFields =
      messages.length > 0 &&
      messages.every(({ field }) => form.getInputNode(field));
    setError(isShownBesideFields ? null : failure);
    if (!(failure instanceof ApiError)) {
      reportError(failure);
    }
  }

  async function submitOnce(values: Values): Promise<void> {
    if (isSubmitting) {
      return;
    }
    setIsSubmitting(true);
    setError(null);
    await submitValues(values).catch(showFailure);
    setIsSubmitting(false);
  }

  return {
    handleSubmit: form.onSubmit(submitOnce, errors =>
      focusFirstField(Object.keys(errors)),
    ),
    isSubmitting,
    error,
  };
}
