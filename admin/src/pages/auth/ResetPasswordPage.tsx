import { Anchor, Button, Stack } from '@mantine/core';
import { useForm } from '@mantine/form';
import type { ReactElement } from 'react';
import { Link, useNavigate } from 'react-router';
import { api } from '../../api/client';
import { ProblemAlert } from '../../components/Callout';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { notifySuccess } from '../../utils/notify';
import {
  EmailField,
  NewPasswordField,
  validateEmail,
  validateNewPassword,
} from './authFields';
import { AuthLayout } from './AuthLayout';
import { CodeForm } from './CodeForm';
import { useStartSession } from './useStartSession';

export function ResetPasswordPage(): ReactElement {
  const navigate = useNavigate();
  const startSession = useStartSession();
  const requestCode = api.useMutation('post', '/admin/auth/password/forgot');
  const resetPassword = api.useMutation('post', '/admin/auth/password/reset', {
    async onSuccess(staff) {
      startSession(staff);
      notifySuccess('Your password has been changed.');
      await navigate('/', { replace: true });
    },
  });
  const form = useForm({
    initialValues: { email: '', password: '' },
    validate: { email: validateEmail, password: validateNewPassword },
  });
  const { email, password } = form.values;
  const { handleSubmit, isSubmitting, error } = useFormSubmit(form, () =>
    requestCode.mutateAsync({ body: { email } }),
  );
  return (
    <AuthLayout
      title="Reset your password"
      subtitle="Choose a new one, then confirm it with a code that we email you."
      footer={
        <Anchor component={Link} to="/sign-in">
          Back to sign-in
        </Anchor>
      }
    >
      {requestCode.data ? (
        <CodeForm
          email={email}
          challenge={requestCode.data}
          submitLabel="Change password"
          onSubmit={verification =>
            resetPassword.mutateAsync({ body: { ...verification, password } })
          }
          onBack={requestCode.reset}
        />
      ) : (
        <form noValidate onSubmit={handleSubmit}>
          <Stack>
            <EmailField autoFocus {...form.getInputProps('email')} />
            <NewPasswordField {...form.getInputProps('password')} />
            <ProblemAlert error={error} />
            <Button type="submit" size="md" mt="xs" loading={isSubmitting}>
              Email me a code
            </Button>
          </Stack>
        </form>
      )}
    </AuthLayout>
  );
}
