const MINUS_SIGN = '−';
/** Matches before the last three digits, and before each pair above them. */
const INDIAN_GROUP_BOUNDARY = /\B(?=(?:\d{2})*\d{3}$)/g;

/** "1,23,456.5": Indian digit grouping, with no trailing zeros. */
export function formatNumber(value: number, maxFractionDigits = 2): string {
  const magnitude = Number(Math.abs(value).toFixed(maxFractionDigits));
  const digits = String(magnitude).replace(/^\d+/, integerPart =>
    integerPart.replace(INDIAN_GROUP_BOUNDARY, ','),
  );
  return value < 0 && magnitude > 0 ? MINUS_SIGN + digits : digits;
}

/** "+3", "−0.25" or "0" */
export function formatSignedNumber(value: number): string {
  return value > 0 ? `+${formatNumber(value)}` : formatNumber(value);
}

/** "85%", from a `percent` between 0 and 100. */
export function formatPercent(percent: number): string {
  return `${formatNumber(percent, 0)}%`;
}
