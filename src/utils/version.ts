/** Compares dotted numeric versions. A missing part counts as 0. */
export function isOlderVersion(
  version: string,
  minimumVersion: string,
): boolean {
  const parts = version.split('.').map(part => parseInt(part, 10));
  const differences = minimumVersion
    .split('.')
    .map((minimumPart, index) => (parts[index] ?? 0) - Number(minimumPart));
  return (differences.find(difference => difference !== 0) ?? 0) < 0;
}
