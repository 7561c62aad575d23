const BASELINE = '0123456789+-−=()nx ';
const SCRIPTS = {
  superscript: '⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻⁻⁼⁽⁾ⁿˣ ',
  subscript: '₀₁₂₃₄₅₆₇₈₉₊₋₋₌₍₎ₙₓ ',
};

/**
 * Converts raised or lowered text to Unicode, so that 10³ is not read as 103.
 * Returns null when a character has no such form.
 */
export function convertToScript(
  text: string,
  script: keyof typeof SCRIPTS,
): string | null {
  if (/^(st|nd|rd|th)\s*$/.test(text)) {
    return text;
  }
  const characters = [...text].map(
    character => SCRIPTS[script][BASELINE.indexOf(character)],
  );
  return characters.includes(undefined) ? null : characters.join('');
}
