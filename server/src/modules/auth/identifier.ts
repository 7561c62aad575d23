import { parsePhoneNumberFromString } from 'libphonenumber-js';
import { z } from 'zod';

const MAX_IDENTIFIER_LENGTH = 254;
// The library's own list of mobile ranges would refuse numbers that were allocated after its release.
const INDIAN_MOBILE_NUMBER = /^\+91[6-9]\d{9}$/;

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(MAX_IDENTIFIER_LENGTH)
  .regex(z.regexes.email, 'expected an email address');

export function isEmailAddress(identifier: string): boolean {
  return identifier.includes('@');
}

/** Returns a lower-case email address or an E.164 Indian mobile number; undefined when `text` is neither. */
export function normalizeIdentifier(text: string): string | undefined {
  if (isEmailAddress(text)) {
    return emailSchema.safeParse(text).data;
  }
  const phoneNumber = parsePhoneNumberFromString(text.trim(), {
    defaultCountry: 'IN',
    extract: false,
  });
  return phoneNumber && INDIAN_MOBILE_NUMBER.test(phoneNumber.number)
    ? phoneNumber.number
    : undefined;
}

export const identifierSchema = z
  .string()
  .max(MAX_IDENTIFIER_LENGTH)
  .transform((text, context) => {
    const identifier = normalizeIdentifier(text);
    if (identifier === undefined) {
      context.addIssue('expected an Indian mobile number or an email address');
      return z.NEVER;
    }
    return identifier;
  });
