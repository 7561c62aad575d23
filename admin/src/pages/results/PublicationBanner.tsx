import { Box, Group, Loader, Stack, Text, Title } from '@mantine/core';
import type { LucideIcon } from 'lucide-react';
import type { ReactElement, ReactNode } from 'react';
import classes from './Results.module.css';

interface PublicationBannerProps {
  /** Without an icon, a spinner is shown. */
  icon?: LucideIcon;
  title: string;
  message: ReactNode;
  actions?: ReactNode;
  children?: ReactNode;
}

export function PublicationBanner({
  icon: Icon,
  title,
  message,
  actions,
  children,
}: PublicationBannerProps): ReactElement {
  return (
    <Stack
      component="section"
      aria-label="Publication"
      className={classes.banner}
    >
      <Group>
        {Icon ? (
          <Icon size={28} color="var(--padak-hero-figure)" />
        ) : (
          <Loader size={28} />
        )}
        <Box flex="1 1 12rem" aria-live="polite">
          <Title order={2} c="white">
            {title}
          </Title>
          <Text size="xs">{message}</Text>
        </Box>
        {actions && (
          <Group gap="xs" w={{ base: '100%', xs: 'auto' }}>
            {actions}
          </Group>
        )}
      </Group>
      {children}
    </Stack>
  );
}
