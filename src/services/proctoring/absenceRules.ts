import type { AppPresence } from '../../platform/Proctor';

export const BACKGROUND_WARNING_COUNT = 3;
export const BACKGROUND_LIMIT = 5;
const UNFOCUSED_GRACE_MS = 3_000;
const RESTART_GRACE_MS = 10_000;
const SETTINGS_GRACE_MS = 60_000;
/** A browser's permission prompt is not modal, and can stay unanswered for the whole exam. */
const DIALOG_GRACE_MS = 60_000;
/** Android can deliver a dialog's `background` event after the dialog's result. */
const LATE_DIALOG_EVENT_MS = 1_000;

/** What the rules need to judge the time between a kill or reload and the next launch. */
export interface AbsenceCheckpoint {
  lastSeenAtMs: number;
  /** The absence in progress has already been counted or excused. */
  isAbsenceSettled: boolean;
  excusedUntilMs: number;
}

interface Absence {
  countsAtMs: number;
  isSettled: boolean;
}

interface AbsenceRulesOptions {
  getTimeMs(): number;
  onAbsence(): void;
}

export interface AbsenceRules {
  handlePresence(presence: AppPresence): void;
  /** Counts an absence whose grace has passed. Call it about once a second. */
  evaluateRules(): void;
  excuseSettingsVisit(): void;
  excusePermissionDialog<Result>(
    showDialog: () => Promise<Result>,
  ): Promise<Result>;
  getCheckpoint(): AbsenceCheckpoint;
  /** Treats the time since `checkpoint` as one absence that has just ended. */
  restoreCheckpoint(checkpoint: AbsenceCheckpoint): void;
}

/** Decides which departures from the app count as `appBackgrounded`: each at most once. */
export function createAbsenceRules({
  getTimeMs,
  onAbsence,
}: AbsenceRulesOptions): AbsenceRules {
  let absence: Absence | null = null;
  let excusedUntilMs = 0;
  let dialogOpenUntilMs = 0;

  function evaluateRules(): void {
    if (
      absence &&
      !absence.isSettled &&
      getTimeMs() >= Math.max(absence.countsAtMs, excusedUntilMs)
    ) {
      absence.isSettled = true;
      onAbsence();
    }
  }

  function endAbsence(): void {
    if (absence) {
      // Timers don't run in the background, so the grace may have passed unobserved.
      evaluateRules();
      absence = null;
      excusedUntilMs = 0;
    }
  }

  function handlePresence(presence: AppPresence): void {
    if (presence === 'foreground') {
      endAbsence();
      return;
    }
    const nowMs = getTimeMs();
    const countsAtMs =
      presence === 'unfocused' ? nowMs + UNFOCUSED_GRACE_MS : nowMs;
    absence ??= { countsAtMs, isSettled: nowMs < dialogOpenUntilMs };
    absence.countsAtMs = Math.min(absence.countsAtMs, countsAtMs);
    evaluateRules();
  }

  return {
    handlePresence,
    evaluateRules,
    excuseSettingsVisit() {
      excusedUntilMs = getTimeMs() + SETTINGS_GRACE_MS;
      dialogOpenUntilMs = 0;
    },
    async excusePermissionDialog(showDialog) {
      dialogOpenUntilMs = getTimeMs() + DIALOG_GRACE_MS;
      try {
        return await showDialog();
      } finally {
        dialogOpenUntilMs = getTimeMs() + LATE_DIALOG_EVENT_MS;
      }
    },
    getCheckpoint: () => ({
      lastSeenAtMs: getTimeMs(),
      isAbsenceSettled: absence?.isSettled ?? false,
      excusedUntilMs,
    }),
    restoreCheckpoint(checkpoint) {
      absence = {
        countsAtMs: checkpoint.lastSeenAtMs + RESTART_GRACE_MS,
        isSettled: checkpoint.isAbsenceSettled,
      };
      excusedUntilMs = checkpoint.excusedUntilMs;
      endAbsence();
    },
  };
}
