import { formatNumber } from './formatNumber';

/** Absorbs the floating-point error of multiplying by 10. */
const EPSILON = 1e-9;

/** "94.2": truncated rather than rounded, so that only the top score reads 100. */
export function formatPercentile(percentile: number): string {
  return formatNumber(Math.floor(percentile * 10 + EPSILON) / 10);
}

/** "28/35" */
export function formatScore(score: number, maxScore: number): string {
  return `${formatNumber(score)}/${formatNumber(maxScore)}`;
}

/** The part of a bar or a ring that `value` fills, from 0 to 1. A negative score fills none. */
export function calculateFillRatio(value: number, maximum: number): number {
  return maximum > 0 ? Math.min(1, Math.max(0, value / maximum)) : 0;
}
