import { randomInt } from 'node:crypto';

// Crockford's base 32, which has no I, L, O or U. 16 characters hold 80 random bits.
const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const CHARACTER_COUNT = 16;

/** Converts a typed code to the stored form, `7K2M-9QXD-4TB8-H0RC`. */
export function normalizeReceiptCode(text: string): string {
  const characters = text
    .toUpperCase()
    .replace(/[\s-]/g, '')
    .replace(/[IL]/g, '1')
    .replace(/O/g, '0');
  return characters.replace(/(.{4})(?=.)/g, '$1-');
}

export function generateReceiptCode(): string {
  const characters = Array.from(
    { length: CHARACTER_COUNT },
    () => ALPHABET[randomInt(ALPHABET.length)],
  );
  return normalizeReceiptCode(characters.join(''));
}
