import type { Schemas } from '../../api/types';
import { getOptionLetter } from '../../utils/optionLetters';

export function formatCoefficient(coefficient: number | null): string {
  return (
    coefficient?.toLocaleString('en-IN', {
      minimumFractionDigits: 2,
      maximumFractionDigits: 2,
      signDisplay: 'negative',
    }) ?? '–'
  );
}

/** Null when the version applied the author's key. */
export function describeCorrection({
  rule,
  acceptedIndexes,
  originalIndex,
}: Schemas['ItemStatistics']): string | null {
  if (rule !== 'acceptOptions') {
    return rule === 'dropped' ? 'Dropped' : 'Marks to all';
  }
  const acceptedLetters = acceptedIndexes.map(getOptionLetter).join(' or ');
  const originalLetter = getOptionLetter(originalIndex);
  return acceptedLetters === originalLetter
    ? null
    : `Key changed from ${originalLetter} to ${acceptedLetters}`;
}
