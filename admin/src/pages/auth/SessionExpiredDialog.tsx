import { Anchor, getDefaultZIndex, Stack, Text } from '@mantine/core';
import type { ReactElement } from 'react';
import { Link } from 'react-router';
import { Dialog } from '../../components/dialogs/Dialog';
import { useCurrentStaff } from '../../hooks/useCurrentStaff';
import { SignInForm } from './SignInForm';

export function SessionExpiredDialog(): ReactElement {
  const { email } = useCurrentStaff();
  return (
    <Dialog
      title="Sign in again"
      size={420}
      zIndex={getDefaultZIndex('overlay')}
      overlayProps={{ blur: 12 }}
      withCloseButton={false}
      onClose={() => undefined}
    >
      <Stack>
        <Text c="dimmed">
          You have been signed out. Your page is still open behind this, with
          everything that you typed.
        </Text>
        <SignInForm fixedEmail={email} />
        <Anchor
          component={Link}
          to="/sign-in"
          reloadDocument
          fz="sm"
          ta="center"
        >
          Use another account
        </Anchor>
      </Stack>
    </Dialog>
  );
}
