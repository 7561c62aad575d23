import { Card, Stack, Text, Title } from '@mantine/core';
import { useDocumentTitle } from '@mantine/hooks';
import type { ReactElement, ReactNode } from 'react';
import { Logo } from '../../components/Logo';

interface AuthLayoutProps {
  title: string;
  subtitle: string;
  footer: ReactNode;
  children: ReactNode;
}

export function AuthLayout({
  title,
  subtitle,
  footer,
  children,
}: AuthLayoutProps): ReactElement {
  useDocumentTitle(`${title} · Padak console`);
  return (
    <Stack
      component="main"
      align="center"
      justify="center"
      gap="lg"
      mih="100dvh"
      p="md"
      bg="var(--padak-page-gradient)"
    >
      <Logo size={60} />
      <Card w="100%" maw={420} p={{ base: 'md', xs: 'xl' }} shadow="md">
        <Title>{title}</Title>
        <Text c="dimmed" mt={4} mb="lg">
          {subtitle}
        </Text>
        {children}
      </Card>
      <Text fw={700}>{footer}</Text>
    </Stack>
  );
}
