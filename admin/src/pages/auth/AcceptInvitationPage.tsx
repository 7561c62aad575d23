import { Anchor, Button, Stack } from '@mantine/core';
import { useForm } from '@mantine/form';
import type { ReactElement } from 'react';
import { Link, useLocation, useNavigate } from 'react-router';
import { api } from '../../api/client';
import { Callout, ProblemAlert } from '../../components/Callout';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { NewPasswordField, validateNewPassword } from './authFields';
import { AuthLayout } from './AuthLayout';
import { useStartSession } from './useStartSession';

export function AcceptInvitationPage(): ReactElement {
  const navigate = useNavigate();
  const startSession = useStartSession();
  const token = useLocation().hash.slice(1);
  const acceptInvitation = api.useMutation(
    'post',
    '/admin/auth/accept-invitation',
  );
  const form = useForm({
    initialValues: { password: '' },
    validate: { password: validateNewPassword },
  });
  const { handleSubmit, isSubmitting, error } = useFormSubmit(
    form,
    async ({ password }) => {
      startSession(
        await acceptInvitation.mutateAsync({ body: { token, password } }),
      );
      await navigate('/', { replace: true });
    },
  );
  return (
    <AuthLayout
      title="Welcome to Padak"
      subtitle={
        token
          ? 'Choose a password to accept your invitation.'
          : 'The console for Padak’s exam staff.'
      }
      footer={
        <Anchor component={Link} to="/sign-in">
          Already accepted? Sign in
        </Anchor>
      }
    >
      {token ? (
        <form noValidate onSubmit={handleSubmit}>
          <Stack>
            <NewPasswordField autoFocus {...form.getInputProps('password')} />
            <ProblemAlert error={error} />
            <Button type="submit" size="md" mt="xs" loading={isSubmitting}>
              Accept invitation
            </Button>
          </Stack>
        </form>
      ) : (
        <Callout tone="error">
          This link is incomplete. Open the whole link from your invitation.
        </Callout>
      )}
    </AuthLayout>
  );
}
