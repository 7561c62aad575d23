import { createHash } from 'node:crypto';
import type { StudentRow } from '../../db/schema/index.ts';

const UUID_HEX_LENGTH = 32;

/** Keeps letters, digits and combining marks, which are the vowel signs of Indian scripts. */
export function normalizeName(name: string): string {
  return name
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^\p{L}\p{M}\p{N}]/gu, '');
}

/** Equal for the same school, city and state, ignoring case, spacing and punctuation. */
export function calculateSchoolKey({
  school,
  city,
  state,
}: Pick<StudentRow, 'school' | 'city' | 'state'>): string {
  return createHash('sha256')
    .update([school, city, state].map(normalizeName).join('|'))
    .digest('hex')
    .slice(0, UUID_HEX_LENGTH);
}
