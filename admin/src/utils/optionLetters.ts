export function getOptionLetter(optionIndex: number): string {
  return 'ABCDE'.charAt(optionIndex);
}
