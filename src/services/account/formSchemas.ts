import * as z from 'zod/mini';
import type { TranslationKey } from '../../i18n';
import { INDIAN_STATES } from '../../utils/indianStates';
import { isMobileNumber } from './identifier';

export const CODE_LENGTH = 6;
export const MAX_LENGTHS = {
  identifier: 254,
  password: 128,
  name: 80,
  school: 120,
  receiptCode: 40,
};
const MIN_PASSWORD_LENGTH = 8;
const RECEIPT_CODE_LENGTH = 16;

/** `Field` translates the key when it renders, so a shown error follows a language change. */
function defineError(key: TranslationKey): { error: string } {
  return { error: key };
}

function createNameSchema(errorKey: TranslationKey): z.ZodMiniString<string> {
  return z
    .string()
    .check(z.trim(), z.regex(/\p{Letter}/u, defineError(errorKey)));
}

const identifier = z.string().check(
  z.trim(),
  z.refine(
    text => isMobileNumber(text) || z.regexes.email.test(text),
    defineError('auth.invalid.identifier'),
  ),
);
const password = z
  .string()
  .check(z.minLength(1, defineError('auth.invalid.password')));
const newPassword = z
  .string()
  .check(
    z.minLength(MIN_PASSWORD_LENGTH, defineError('auth.invalid.shortPassword')),
    z.maxLength(MAX_LENGTHS.password, defineError('auth.invalid.longPassword')),
  );
const code = z
  .string()
  .check(z.length(CODE_LENGTH, defineError('auth.invalid.code')));
const rememberMe = z.boolean();

export const identifierFormSchema = z.object({ identifier });
export const credentialsFormSchema = z.object({ identifier, password });
export const signInFormSchema = z.object({ identifier, password, rememberMe });
export const signUpFormSchema = z.object({ identifier, password: newPassword });
export const codeFormSchema = z.object({ code });
export const signUpCodeFormSchema = z.object({ code, rememberMe });
export const resetPasswordFormSchema = z.object({
  code,
  password: newPassword,
  rememberMe,
});
export const changePasswordFormSchema = z.object({ password, newPassword });
export const deletionFormSchema = z.object({ target: z.string(), password });

export const receiptFormSchema = z.object({
  receiptCode: z
    .string()
    .check(
      z.refine(
        text => text.replace(/[\s-]/g, '').length === RECEIPT_CODE_LENGTH,
        defineError('deletion.receipt.invalid'),
      ),
    ),
});

export const consentFormSchema = z.object({
  hasConsented: z
    .boolean()
    .check(
      z.refine(isChecked => isChecked, defineError('profile.consent.required')),
    ),
});

export const profileFormSchema = z.object({
  name: createNameSchema('profile.invalid.name'),
  classLevel: z.number(defineError('profile.invalid.classLevel')),
  dob: z.iso.date(defineError('profile.invalid.dob')),
  guardianName: createNameSchema('profile.invalid.guardianName'),
  state: z.enum(INDIAN_STATES, defineError('profile.invalid.state')),
  school: createNameSchema('profile.invalid.school'),
  city: createNameSchema('profile.invalid.city'),
});

export type ProfileValues = z.infer<typeof profileFormSchema>;
