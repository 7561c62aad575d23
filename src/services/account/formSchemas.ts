// Valibot and not zod: Metro does no tree shaking, and would bundle all of zod's locales.
import * as v from 'valibot';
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
function defineError(key: TranslationKey): string {
  return key;
}

function createNameSchema(errorKey: TranslationKey): v.GenericSchema<string> {
  return v.pipe(
    v.string(),
    v.trim(),
    v.regex(/\p{Letter}/u, defineError(errorKey)),
  );
}

const identifier = v.pipe(
  v.string(),
  v.trim(),
  v.check(
    text => isMobileNumber(text) || v.RFC_EMAIL_REGEX.test(text),
    defineError('auth.invalid.identifier'),
  ),
);
const password = v.pipe(
  v.string(),
  v.nonEmpty(defineError('auth.invalid.password')),
);
const newPassword = v.pipe(
  v.string(),
  v.minLength(MIN_PASSWORD_LENGTH, defineError('auth.invalid.shortPassword')),
  v.maxLength(MAX_LENGTHS.password, defineError('auth.invalid.longPassword')),
);
const code = v.pipe(
  v.string(),
  v.length(CODE_LENGTH, defineError('auth.invalid.code')),
);
const rememberMe = v.boolean();

export const identifierFormSchema = v.object({ identifier });
export const credentialsFormSchema = v.object({ identifier, password });
export const signInFormSchema = v.object({ identifier, password, rememberMe });
export const signUpFormSchema = v.object({ identifier, password: newPassword });
export const codeFormSchema = v.object({ code });
export const signUpCodeFormSchema = v.object({ code, rememberMe });
export const resetPasswordFormSchema = v.object({
  code,
  password: newPassword,
  rememberMe,
});
export const changePasswordFormSchema = v.object({ password, newPassword });
export const deletionFormSchema = v.object({ target: v.string(), password });

export const receiptFormSchema = v.object({
  receiptCode: v.pipe(
    v.string(),
    v.check(
      text => text.replace(/[\s-]/g, '').length === RECEIPT_CODE_LENGTH,
      defineError('deletion.receipt.invalid'),
    ),
  ),
});

export const consentFormSchema = v.object({
  hasConsented: v.pipe(
    v.boolean(),
    v.value(true, defineError('profile.consent.required')),
  ),
});

export const profileFormSchema = v.object({
  name: createNameSchema('profile.invalid.name'),
  classLevel: v.number(defineError('profile.invalid.classLevel')),
  dob: v.pipe(v.string(), v.isoDate(defineError('profile.invalid.dob'))),
  guardianName: createNameSchema('profile.invalid.guardianName'),
  state: v.picklist(INDIAN_STATES, defineError('profile.invalid.state')),
  school: createNameSchema('profile.invalid.school'),
  city: createNameSchema('profile.invalid.city'),
});

export type ProfileValues = v.InferOutput<typeof profileFormSchema>;
