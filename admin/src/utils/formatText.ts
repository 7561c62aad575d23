export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Joins the parts that are present with middle dots, which never start a line. */
export function joinParts(
  ...parts: (string | false | null | undefined)[]
): string {
  return parts.filter(Boolean).join('\u00a0· ');
}

/** Keeps a short phrase, such as a date, on one line. */
export function preventWrapping(text: string): string {
  return text.replaceAll(' ', '\u00a0');
}
