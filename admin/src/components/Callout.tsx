import { Alert, Box, Group } from '@mantine/core';
import { CircleAlert, CircleCheck, Info, TriangleAlert } from 'lucide-react';
import type { ReactElement, ReactNode } from 'react';
import { getProblemMessage } from '../api/problemMessages';

const TONES = {
  info: { color: 'blue', Icon: Info },
  success: { color: 'green', Icon: CircleCheck },
  warning: { color: 'yellow', Icon: TriangleAlert },
  error: { color: 'red', Icon: CircleAlert },
};

interface CalloutProps {
  tone: keyof typeof TONES;
  title?: string;
  action?: ReactNode;
  className?: string;
  children: ReactNode;
}

export function Callout({
  tone,
  title,
  action,
  className,
  children,
}: CalloutProps): ReactElement {
  const { color, Icon } = TONES[tone];
  return (
    <Alert
      role={tone === 'error' ? 'alert' : 'status'}
      color={color}
      icon={<Icon size={20} />}
      title={title}
      p="sm"
      className={className}
    >
      <Group justify="space-between" align="flex-start" gap="sm">
        <Box flex="1 1 12rem" miw={0}>
          {children}
        </Box>
        {action && <Box my={-4}>{action}</Box>}
      </Group>
    </Alert>
  );
}

/** Renders nothing without an error. */
export function ProblemAlert({ error }: { error: unknown }): ReactNode {
  return error ? (
    <Callout tone="error">{getProblemMessage(error)}</Callout>
  ) : null;
}
