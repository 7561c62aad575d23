import type { ReactElement } from 'react';
import { formatDate, formatTime } from '../utils/formatDate';
import { CellText } from './CellText';

export function DateTimeCell({
  instant,
  hasSeconds,
}: {
  instant: string;
  hasSeconds?: boolean;
}): ReactElement {
  return (
    <CellText
      primary={formatDate(instant)}
      secondary={`${formatTime(instant, { hasSeconds })} IST`}
    />
  );
}
