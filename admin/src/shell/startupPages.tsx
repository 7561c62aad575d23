import { Center, Container, Loader, Stack } from '@mantine/core';
import type { ReactElement, ReactNode } from 'react';
import { Logo } from '../components/Logo';
import { RouteErrorPage } from '../components/MessagePages';

export function StartupLoader(): ReactElement {
  return (
    <Center h="100dvh">
      <Loader role="progressbar" aria-label="Loading" />
    </Center>
  );
}

/** Holds a page that is shown before the staff member, and so the side bar, is known. */
export function StartupLayout({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  return (
    <Container component="main" size="sm" py="xl">
      <Stack gap="lg">
        <Logo size={48} />
        {children}
      </Stack>
    </Container>
  );
}

export function StartupErrorPage(): ReactElement {
  return (
    <StartupLayout>
      <RouteErrorPage />
    </StartupLayout>
  );
}
