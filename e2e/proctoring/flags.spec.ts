import { attempts } from '../../server/src/db/schema/index.ts';
import {
  endTrack,
  listLiveTrackKinds,
  recordOpenedTracks,
} from '../support/mediaTracks.ts';
import { clickButton } from '../support/pageSteps.ts';
import { expect, leaveTab, test } from './proctoredTest.ts';

/** Covers loading the detector, the rule's own duration and the upload. */
const FLAG_POLL_OPTIONS = { timeout: 60_000 };
const WITH_PHOTO = { fileKey: expect.stringMatching(/\.jpg$/) };

test('acceptance 9: warns at the third departure and submits at the fifth', async ({
  page,
  server,
  startExam,
  listEvents,
}) => {
  await startExam();

  await leaveTab(page, 2);
  await expect.poll(() => listEvents('appBackgrounded')).toHaveLength(2);
  await expect(page.getByRole('dialog')).toBeHidden();

  await leaveTab(page, 1);
  await expect(page.getByText('You have left the exam 3 times')).toBeVisible();
  await page.getByRole('button', { name: 'Back to my exam' }).click();

  await leaveTab(page, 2);
  await expect(page.getByText('Your exam has ended')).toBeVisible();
  await expect.poll(() => listEvents('appBackgrounded')).toHaveLength(5);
  expect(
    await server.dependencies.database.select().from(attempts),
  ).toMatchObject([
    { status: 'autoSubmitted', submitReason: 'backgroundLimit' },
  ]);
});

test('logs a window that stays unfocused', async ({
  page,
  startExam,
  listEvents,
}) => {
  await startExam();

  await page.evaluate(() => window.dispatchEvent(new Event('blur')));

  await expect.poll(() => listEvents('appBackgrounded')).toHaveLength(1);
});

test('uploads photos and raises no flag for one quiet student', async ({
  server,
  startExam,
  listEvents,
}) => {
  await startExam();

  await expect
    .poll(() => listEvents('snapshot'), FLAG_POLL_OPTIONS)
    .toMatchObject([WITH_PHOTO]);

  const [{ attemptId }] = await listEvents('snapshot');
  const reviewer = await server.signInStaff('reviewer');
  expect(
    (await reviewer.get(`/admin/proctoring/attempts/${attemptId}`)).body.events,
  ).toMatchObject([
    { type: 'referencePhoto', hasSnapshot: true },
    { type: 'snapshot', hasSnapshot: true },
  ]);
});

test.describe('with no face', () => {
  test.use({ faceCount: 0 });

  test('starts the exam and logs noFace', async ({ startExam, listEvents }) => {
    await startExam();

    await expect
      .poll(() => listEvents('noFace'), FLAG_POLL_OPTIONS)
      .toMatchObject([WITH_PHOTO]);
  });
});

test.describe('with two faces', () => {
  test.use({ faceCount: 2 });

  test('logs multipleFaces', async ({ startExam, listEvents }) => {
    await startExam();

    await expect
      .poll(() => listEvents('multipleFaces'), FLAG_POLL_OPTIONS)
      .toMatchObject([WITH_PHOTO]);
  });
});

test.describe('with a loud tone', () => {
  test.use({ toneDbfs: -12 });

  test("logs loudAudio at the tone's level", async ({
    startExam,
    listEvents,
  }) => {
    await startExam();

    await expect
      .poll(() => listEvents('loudAudio'), FLAG_POLL_OPTIONS)
      .toMatchObject([{ level: expect.closeTo(-12, -1), fileKey: null }]);
  });
});

for (const [device, trackKind] of [
  ['camera', 'video'],
  ['microphone', 'audio'],
] as const) {
  test(`restores a lost ${device} from the prompt`, async ({
    page,
    startExam,
    listEvents,
  }) => {
    await recordOpenedTracks(page);
    await startExam();
    await expect
      .poll(() => listEvents('snapshot'), FLAG_POLL_OPTIONS)
      .toHaveLength(1);
    // With a granted permission, the automatic retry could close the prompt before the click.
    await page.evaluate(() => {
      navigator.permissions.query = async () =>
        ({ state: 'prompt' }) as PermissionStatus;
    });

    await endTrack(page, trackKind);
    await clickButton(page, `Turn ${device} on`);

    await expect(page.getByRole('dialog')).toBeHidden();
    await expect
      .poll(() => listLiveTrackKinds(page))
      .toEqual(['audio', 'video']);
  });
}

test('releases the camera and the microphone at submit', async ({
  page,
  startExam,
}) => {
  await recordOpenedTracks(page);
  await startExam();
  await expect.poll(() => listLiveTrackKinds(page)).toEqual(['audio', 'video']);

  await clickButton(page, 'Submit');
  await page.getByRole('button', { name: 'Submit exam' }).click();

  await expect.poll(() => listLiveTrackKinds(page)).toEqual([]);
});
