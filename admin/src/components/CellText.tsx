import { Text } from '@mantine/core';
import type { ReactElement, ReactNode } from 'react';

interface CellTextProps {
  primary: ReactNode;
  secondary?: ReactNode;
  isBold?: boolean;
}

/** A cell's value, with `secondary` dimmed under it. */
export function CellText({
  primary,
  secondary,
  isBold,
}: CellTextProps): ReactElement {
  return (
    <div>
      <Text component="div" fw={isBold ? 700 : undefined}>
        {primary}
      </Text>
      {secondary && (
        <Text component="div" size="xs" c="dimmed">
          {secondary}
        </Text>
      )}
    </div>
  );
}
