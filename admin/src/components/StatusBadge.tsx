import { Badge, type MantineColor } from '@mantine/core';
import type { ReactElement } from 'react';

export interface StatusAppearance {
  label: string;
  color: MantineColor;
}

export function StatusBadge({ label, color }: StatusAppearance): ReactElement {
  return <Badge color={color}>{label}</Badge>;
}
