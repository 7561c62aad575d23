import { createAbsenceRules } from './absenceRules';

let timeMs;
let absenceCount;
let rules;

function createRules() {
  return createAbsenceRules({
    getTimeMs: () => timeMs,
    onAbsence: () => (absenceCount += 1),
  });
}

/** No timer runs while the app is away, as on a phone. */
function leaveApp(presence, durationMs) {
  rules.handlePresence(presence);
  timeMs += durationMs;
  rules.handlePresence('foreground');
}

function restartApp(downtimeMs) {
  const checkpoint = JSON.parse(JSON.stringify(rules.getCheckpoint()));
  timeMs += downtimeMs;
  rules = createRules();
  rules.restoreCheckpoint(checkpoint);
}

beforeEach(() => {
  timeMs = 1_000_000;
  absenceCount = 0;
  rules = createRules();
});

it('counts the background as soon as it starts', () => {
  rules.handlePresence('background');

  expect(absenceCount).toBe(1);
});

it('counts a background event that arrives only on return once', () => {
  timeMs += 30_000;

  ['background', 'background', 'foreground', 'foreground'].forEach(
    rules.handlePresence,
  );

  expect(absenceCount).toBe(1);
});

it.each([
  [2_999, 0],
  [3_000, 1],
])(
  'counts a window unfocused for %i ms %i times',
  (durationMs, expectedCount) => {
    leaveApp('unfocused', durationMs);

    expect(absenceCount).toBe(expectedCount);
  },
);

it('counts an unfocused window without waiting for its return', () => {
  rules.handlePresence('unfocused');
  timeMs += 3_000;

  rules.evaluateRules();

  expect(absenceCount).toBe(1);
});

it('counts an unfocused window that is then hidden once', () => {
  rules.handlePresence('unfocused');
  timeMs += 5_000;
  rules.evaluateRules();

  leaveApp('background', 5_000);

  expect(absenceCount).toBe(1);
});

describe("the app's own permission dialog", () => {
  it('does not count', async () => {
    await rules.excusePermissionDialog(async () =>
      leaveApp('background', 90_000),
    );

    expect(absenceCount).toBe(0);
  });

  it('does not count when its background event follows its result', async () => {
    await rules.excusePermissionDialog(async () => {});

    leaveApp('background', 0);

    expect(absenceCount).toBe(0);
  });

  it('excuses no departure after 60 seconds without an answer', () => {
    rules.excusePermissionDialog(() => new Promise(() => {}));
    timeMs += 60_000;

    leaveApp('background', 0);

    expect(absenceCount).toBe(1);
  });

  it('does not excuse a later departure', async () => {
    await rules.excusePermissionDialog(async () => {});
    timeMs += 2_000;

    leaveApp('background', 0);

    expect(absenceCount).toBe(1);
  });
});

describe('a visit to the settings that the app opened', () => {
  it.each([
    [59_999, 0],
    [60_000, 1],
  ])('of %i ms counts %i times', (durationMs, expectedCount) => {
    rules.excuseSettingsVisit();

    leaveApp('background', durationMs);

    expect(absenceCount).toBe(expectedCount);
  });

  it('excuses only one departure', () => {
    rules.excuseSettingsVisit();
    leaveApp('background', 5_000);

    leaveApp('background', 5_000);

    expect(absenceCount).toBe(1);
  });

  it('does not count when a changed permission kills the app', () => {
    rules.excuseSettingsVisit();
    rules.handlePresence('background');

    restartApp(40_000);

    expect(absenceCount).toBe(0);
  });
});

describe('a reload or restart', () => {
  it.each([
    [9_999, 0],
    [10_000, 1],
  ])('of %i ms counts %i times', (downtimeMs, expectedCount) => {
    restartApp(downtimeMs);

    expect(absenceCount).toBe(expectedCount);
  });

  it('from the background counts once', () => {
    rules.handlePresence('background');

    restartApp(120_000);

    expect(absenceCount).toBe(1);
  });
});
