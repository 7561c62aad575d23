import { Anchor } from '@mantine/core';
import type { ReactElement } from 'react';
import { Link, useLocation, useNavigate, type Location } from 'react-router';
import { AuthLayout } from './AuthLayout';
import { SignInForm } from './SignInForm';

export function SignInPage(): ReactElement {
  const navigate = useNavigate();
  const { state }: Location<{ returnPath: string } | null> = useLocation();
  return (
    <AuthLayout
      title="Sign in"
      subtitle="The console for Padak’s exam staff."
      footer={
        <Anchor component={Link} to="/reset-password">
          Forgot your password?
        </Anchor>
      }
    >
      <SignInForm
        onSignedIn={() => navigate(state?.returnPath ?? '/', { replace: true })}
      />
    </AuthLayout>
  );
}
