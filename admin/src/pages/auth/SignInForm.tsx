import { Button, Stack } from '@mantine/core';
import { isNotEmpty, useForm } from '@mantine/form';
import type { ReactElement } from 'react';
import { api } from '../../api/client';
import { ProblemAlert } from '../../components/Callout';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { EmailField, PasswordField, validateEmail } from './authFields';
import { CodeForm } from './CodeForm';
import { useStartSession } from './useStartSession';

interface SignInFormProps {
  /** Restricts the form to one staff member. */
  fixedEmail?: string;
  onSignedIn?(): void;
}

export function SignInForm({
  fixedEmail,
  onSignedIn,
}: SignInFormProps): ReactElement {
  const startSession = useStartSession();
  const checkPassword = api.useMutation('post', '/admin/auth/login', {
    meta: { skipsInvalidation: true },
  });
  const verifyCode = api.useMutation('post', '/admin/auth/verify', {
    onSuccess(staff) {
      startSession(staff);
      onSignedIn?.();
    },
  });
  const form = useForm({
    name: 'sign-in',
    initialValues: { email: fixedEmail ?? '', password: '' },
    validate: {
      email: validateEmail,
      password: isNotEmpty('Enter your password.'),
    },
  });
  const { handleSubmit, isSubmitting, error } = useFormSubmit(form, body =>
    checkPassword.mutateAsync({ body }),
  );
  const isEmailFixed = fixedEmail !== undefined;

  if (checkPassword.data) {
    return (
      <CodeForm
        email={form.values.email}
        challenge={checkPassword.data}
        submitLabel="Sign in"
        onSubmit={body => verifyCode.mutateAsync({ body })}
        onBack={checkPassword.reset}
      />
    );
  }
  return (
    <form noValidate onSubmit={handleSubmit}>
      <Stack>
        <EmailField
          autoFocus={!isEmailFixed}
          readOnly={isEmailFixed}
          {...form.getInputProps('email')}
        />
        <PasswordField data-autofocus {...form.getInputProps('password')} />
        <ProblemAlert error={error} />
        <Button type="submit" size="md" mt="xs" loading={isSubmitting}>
          Continue
        </Button>
      </Stack>
    </form>
  );
}
