import type { ReactElement } from 'react';
import type { Schemas } from '../api/types';
import { useServerTime } from '../hooks/useServerTime';
import { formatRelativeTime } from '../utils/formatDate';
import { StatusBadge } from './StatusBadge';

interface PublicationBadgeProps {
  session: Pick<
    Schemas['StaffExamSession'],
    'resultsAt' | 'resultsHeld' | 'resultsPublishedAt'
  >;
}

export function PublicationBadge({
  session,
}: PublicationBadgeProps): ReactElement {
  const now = useServerTime();
  if (session.resultsPublishedAt) {
    return <StatusBadge color="green" label="Results published" />;
  }
  if (session.resultsHeld) {
    return <StatusBadge color="red" label="Results on hold" />;
  }
  const isDue = Date.parse(session.resultsAt) <= now;
  return (
    <StatusBadge
      color="yellow"
      label={`Results publish ${isDue ? 'shortly' : formatRelativeTime(session.resultsAt, now)}`}
    />
  );
}
