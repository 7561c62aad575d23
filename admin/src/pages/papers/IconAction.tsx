import { ActionIcon, Tooltip } from '@mantine/core';
import type { LucideIcon } from 'lucide-react';
import type { ReactElement } from 'react';

interface IconActionProps {
  icon: LucideIcon;
  label: string;
  disabled?: boolean;
  loading?: boolean;
  onClick(): void;
}

export function IconAction({
  icon: Icon,
  label,
  ...buttonProps
}: IconActionProps): ReactElement {
  return (
    <Tooltip label={label}>
      <ActionIcon
        variant="subtle"
        color="gray"
        size={32}
        aria-label={label}
        bg={buttonProps.disabled ? 'transparent' : undefined}
        {...buttonProps}
      >
        <Icon size={17} />
      </ActionIcon>
    </Tooltip>
  );
}
