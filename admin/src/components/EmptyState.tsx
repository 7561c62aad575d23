import {
  EmptyState as MantineEmptyState,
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
      py={48}
    >
      {action && (
        <MantineEmptyState.Actions style={{ justifyContent: 'center' }}>
          {action}
        </MantineEmptyState.Actions>
      )}
    </MantineEmptyState>
  );
}
