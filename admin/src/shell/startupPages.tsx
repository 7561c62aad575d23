import { Container, Loader, Stack, VisuallyHidden } from '@mantine/core';
import type { ReactElement, ReactNode } from 'react';
import { Logo } from '../components/Logo';
import { RouteErrorPage } from '../components/MessagePages';

export function StartupLoader(): ReactElement {
  return (
    <Stack
      component="main"
      h="100dvh"
      align="center"
      justify="center"
      gap="lg"
      bg="var(--padak-page-gradient)"
    >
      <VisuallyHidden component="h1">Loading</VisuallyHidden>
      <Logo size={56} />
      <Loader role="progressbar" aria-label="Loading" size={28} />
    </Stack>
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
