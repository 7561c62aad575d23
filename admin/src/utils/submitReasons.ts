import type { Schemas } from '../api/types';

export const SUBMIT_REASON_LABELS: Record<
  NonNullable<Schemas['Candidate']['submitReason']>,
  string
> = {
  manual: 'Handed in',
  deadline: 'Time ran out',
  backgroundLimit: 'Left app 5 times',
};
