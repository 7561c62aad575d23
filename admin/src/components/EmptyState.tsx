import {
  EmptyState as MantineEmptyState,
  Group,
  type MantineColor,
} from '@mantine/core';
import type { LucideIcon } from 'lucide-react';
import type { ReactElement, ReactNode } from 'react';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message: string;
  color?: MantineColor;
  action?: ReactNode;
}

export function EmptyState({
  icon: Icon,
  title,
  message,
  color = 'yellow',
  action,
}: EmptyStateProps): ReactElement {
  return (
    <MantineEmptyState
      variant="light"
      color={color}
      icon={<Icon strokeWidth={1.5} />}
      title={title}
      description={message}
      maw={440}
      mx="auto"
      px="md"
      py={{ base: 'lg', xs: 48 }}
      styles={{ description: { textWrap: 'balance' } }}
    >
      {action && (
        <Group justify="center" gap="xs" mt="xs">
          {action}
        </Group>
      )}
    </MantineEmptyState>
  );
}
