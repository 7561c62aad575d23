/** True while `text` could be a mobile number that is typed without its country code. */
export function isNationalNumber(text: string): boolean {
  return (
    /^\s*[1-9][\d\s-]*$/.test(text) && text.replace(/\D/g, '').length <= 10
  );
}

export function isMobileNumber(text: string): boolean {
  return /^(\+?91|0)?[6-9]\d{9}$/.test(text.replace(/[\s()-]/g, ''));
}

/** A longer email address can exceed one line of a small phone. */
const MAX_UNBROKEN_EMAIL_LENGTH = 24;

/** Inserts zero-width spaces, so that a long `email` wraps at its punctuation. */
function addBreakOpportunities(email: string): string {
  return email.length > MAX_UNBROKEN_EMAIL_LENGTH
    ? email.replace(/[._+@]/g, '\u200B$&')
    : email;
}

/** For display only. Writes a mobile number as `+91 98765 43210`, with non-breaking spaces. */
export function formatIdentifier(identifier: string): string {
  if (!isMobileNumber(identifier)) {
    return addBreakOpportunities(identifier);
  }
  const digits = identifier.replace(/\D/g, '');
  return ['+91', digits.slice(-10, -5), digits.slice(-5)].join('\u00A0');
}
