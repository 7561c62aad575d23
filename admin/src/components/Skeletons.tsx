import { Card, Group, Skeleton, Stack, VisuallyHidden } from '@mantine/core';
import type { ReactElement } from 'react';

export function RowsSkeleton({
  rowCount = 6,
}: {
  rowCount?: number;
}): ReactElement {
  return (
    <Stack role="progressbar" aria-label="Loading" gap="lg" p="md">
      {Array.from({ length: rowCount }, (_, index) => (
        <Group key={index} wrap="nowrap" gap="lg">
          <Skeleton height={20} width="40%" />
          <Skeleton height={20} width="25%" />
          <Skeleton height={20} width="20%" />
          <Skeleton height={20} width="15%" />
        </Group>
      ))}
    </Stack>
  );
}

export function CardSkeleton(): ReactElement {
  return (
    <Card padding={0}>
      <RowsSkeleton />
    </Card>
  );
}

export function PageSkeleton(): ReactElement {
  return (
    <Stack>
      <VisuallyHidden component="h1">Loading</VisuallyHidden>
      <Stack gap="xs">
        <Skeleton height={28} width={260} />
        <Skeleton height={14} width={180} />
      </Stack>
      <CardSkeleton />
    </Stack>
  );
}
