import { errors } from '../locales/en/errors';
import { ApiError } from '../services/api';
import { i18n } from './index';

function isKnownCode(code: string): code is keyof typeof errors.codes {
  return Object.keys(errors.codes).includes(code);
}

/** Returns the localized message for `error`. The server's own `detail` is never shown. */
export function getErrorMessage(error: unknown): string {
  return error instanceof ApiError && isKnownCode(error.code)
    ? i18n.t(`errors.codes.${error.code}`)
    : i18n.t('errors.unknown');
}
