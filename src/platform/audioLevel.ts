/** The floor of the scale: digital silence would otherwise be -Infinity, which JSON cannot carry. */
export const SILENCE_DBFS = -100;

/** The RMS level of PCM samples in -1..1, in decibels relative to full scale, to one decimal. */
export function calculateLevelDbfs(samples: Float32Array): number {
  const sumOfSquares = samples.reduce(
    (sum, sample) => sum + sample * sample,
    0,
  );
  if (sumOfSquares === 0) {
    return SILENCE_DBFS;
  }
  const levelDbfs = 10 * Math.log10(sumOfSquares / samples.length);
  return Math.round(Math.min(0, Math.max(SILENCE_DBFS, levelDbfs)) * 10) / 10;
}
