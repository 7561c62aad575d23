import { Avatar, Group } from '@mantine/core';
import type { ReactElement } from 'react';
import { CellText } from './CellText';

const AVATAR_COLORS = ['yellow', 'green', 'blue'];

/** The first cell of a row about a student or a staff member. */
export function PersonLabel({
  name,
  subtitle,
}: {
  name: string;
  subtitle: string;
}): ReactElement {
  return (
    <Group gap="sm" wrap="nowrap">
      <Avatar
        name={name}
        color="initials"
        allowedInitialsColors={AVATAR_COLORS}
        size={36}
        aria-hidden
      />
      <CellText primary={name} secondary={subtitle} isBold />
    </Group>
  );
}
