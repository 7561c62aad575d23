/** Indian digit grouping: "2,00,000". */
export function formatNumber(value: number, maximumFractionDigits = 2): string {
  return value.toLocaleString('en-IN', {
    maximumFractionDigits,
    signDisplay: 'negative',
  });
}

/** "1 student", "18,300 students" */
export function formatCount(
  count: number,
  singular: string,
  plural = `${singular}s`,
): string {
  return `${formatNumber(count)}\u00a0${count === 1 ? singular : plural}`;
}

/** `fraction` is in 0..1. */
export function formatPercent(fraction: number): string {
  return `${formatNumber(fraction * 100, 0)}%`;
}

/** Truncated, so that only the top score shows 100. */
export function formatPercentile(percentile: number): string {
  return percentile.toLocaleString('en-IN', {
    maximumFractionDigits: 1,
    roundingMode: 'trunc',
  });
}
