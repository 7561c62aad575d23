interface SustainedConditionOptions {
  /** How long the condition must hold before it is reported. */
  holdMs: number;
  /** How long it must be absent before it can be reported again. Absorbs detector flicker. */
  releaseMs: number;
  onSustained(): void;
}

export interface SustainedCondition {
  recordSample(isMet: boolean, nowMs: number): void;
  /** Discards the time elapsed so far. A reported condition stays reported. */
  restartTimer(nowMs: number): void;
}

/** Reports one continuous condition once, however many samples it spans. */
export function createSustainedCondition({
  holdMs,
  releaseMs,
  onSustained,
}: SustainedConditionOptions): SustainedCondition {
  let wasMet = false;
  let changedAtMs = 0;
  let isReported = false;

  function evaluateElapsedTime(nowMs: number): void {
    const elapsedMs = nowMs - changedAtMs;
    if (wasMet && !isReported && elapsedMs >= holdMs) {
      isReported = true;
      onSustained();
    } else if (!wasMet && elapsedMs >= releaseMs) {
      isReported = false;
    }
  }

  return {
    recordSample(isMet, nowMs) {
      if (isMet !== wasMet) {
        wasMet = isMet;
        changedAtMs = nowMs;
      }
      evaluateElapsedTime(nowMs);
    },
    restartTimer(nowMs) {
      changedAtMs = nowMs;
    },
  };
}
