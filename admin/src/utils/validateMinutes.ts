export function validateMinutes(
  minutes: number | string,
  maxMinutes: number,
): string | null {
  return Number(minutes) >= 1 && Number(minutes) <= maxMinutes
    ? null
    : `Enter 1 to ${maxMinutes} minutes.`;
}
