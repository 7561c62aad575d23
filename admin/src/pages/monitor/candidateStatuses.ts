import type { Schemas } from '../../api/types';
import type { StatusAppearance } from '../../components/StatusBadge';

export const CANDIDATE_STATUSES: Record<
  Schemas['CandidateStatus'],
  StatusAppearance
> = {
  submitted: { label: 'Submitted', color: 'green' },
  inProgress: { label: 'In progress', color: 'blue' },
  disconnected: { label: 'Disconnected', color: 'red' },
  notStarted: { label: 'Not started', color: 'gray' },
  absent: { label: 'Absent', color: 'gray' },
};
