import { Checkbox, Group } from '@mantine/core';
import type { ReactElement, ReactNode } from 'react';
import { formatCount } from '../../../utils/formatNumber';
import classes from '../SaveBar.module.css';

interface SkipRowsBarProps {
  skippableCount: number;
  isSkipping: boolean;
  onChange(isSkipping: boolean): void;
  /** The button that continues. */
  children: ReactNode;
}

export function SkipRowsBar({
  skippableCount,
  isSkipping,
  onChange,
  children,
}: SkipRowsBarProps): ReactElement {
  return (
    <Group justify="flex-end" className={classes.bar}>
      {skippableCount > 0 && (
        <Checkbox
          label={`Leave out ${formatCount(skippableCount, 'row')} with a problem`}
          mr={{ base: 'auto', xs: 0 }}
          checked={isSkipping}
          onChange={event => onChange(event.currentTarget.checked)}
        />
      )}
      {children}
    </Group>
  );
}
