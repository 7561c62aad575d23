export const OPTION_LETTERS = ['A', 'B', 'C', 'D', 'E'] as const;

export function getOptionLetter(optionIndex: number): string {
  return OPTION_LETTERS[optionIndex] ?? '';
}
