/** Skips leading initials, as in "R. Praggnanandhaa". */
export function getFirstName(fullName: string): string {
  return (
    fullName.split(' ').find(word => word.length > 1 && !word.endsWith('.')) ??
    fullName
  );
}
