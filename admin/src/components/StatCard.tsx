import { Card, Skeleton, Text, type MantineColor } from '@mantine/core';
import type { ReactElement, ReactNode } from 'react';
import { formatNumber } from '../utils/formatNumber';
import classes from './StatCard.module.css';

interface StatCardProps {
  label: string;
  /** Undefined while it loads. */
  value: number | string | undefined;
  hint?: string;
  color?: MantineColor;
}

export function StatCard({
  label,
  value,
  hint,
  color,
}: StatCardProps): ReactElement {
  return (
    <Card role="group" aria-label={label} padding={14} className={classes.card}>
      <Text size="xs" c="dimmed">
        {label}
      </Text>
      {value === undefined ? (
        <Skeleton height={24} width={72} my={4} />
      ) : (
        <Text fz={{ base: 'xl', xs: 'h1' }} fw={800} lh={1.25} c={color}>
          {typeof value === 'number' ? formatNumber(value) : value}
        </Text>
      )}
      {hint && (
        <Text size="xs" c="dimmed">
          {hint}
        </Text>
      )}
    </Card>
  );
}

export function StatGrid({ children }: { children: ReactNode }): ReactElement {
  return <div className={classes.grid}>{children}</div>;
}
