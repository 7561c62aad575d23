import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { Page } from '@playwright/test';
import {
  proctorEvents,
  type ExamSessionRow,
} from '../../server/src/db/schema/index.ts';
import { createLaunchOptions } from '../support/chromium.ts';
import {
  listFakeMediaArguments,
  QUIET_ROOM_DBFS,
  writeFakeMedia,
} from '../support/fakeMedia.ts';
import { clickButton } from '../support/pageSteps.ts';
import { expect, test as baseTest } from '../support/test.ts';

export { expect };

type ProctorEventRow = typeof proctorEvents.$inferSelect;

interface ProctoringFixtures {
  /** How many faces the fake camera shows. */
  faceCount: number;
  /** The level of the fake microphone's tone. */
  toneDbfs: number;
  /** Signs a new student in and opens the pre-exam screen of a session that starts now by default. */
  openPreExam(
    session?: Partial<ExamSessionRow>,
  ): Promise<{ id: string; identifier: string }>;
  startExam(): Promise<{ id: string; identifier: string }>;
  listEvents(type: ProctorEventRow['type']): Promise<ProctorEventRow[]>;
}

/** Runs the real browser Proctor on Chromium's fake devices. */
export const test = baseTest.extend<
  ProctoringFixtures,
  { mediaDirectory: string }
>({
  faceCount: [1, { option: true }],
  toneDbfs: [QUIET_ROOM_DBFS, { option: true }],
  permissions: ['camera', 'microphone'],

  mediaDirectory: [
    async ({}, provide) => {
      const directory = await mkdtemp(path.join(tmpdir(), 'padak-media-'));
      await provide(directory);
      await rm(directory, { recursive: true });
    },
    { scope: 'worker' },
  ],

  launchOptions: ({ mediaDirectory }, provide) =>
    provide(createLaunchOptions(listFakeMediaArguments(mediaDirectory))),

  openPreExam: async (
    { page, server, signInStudent, mediaDirectory, faceCount, toneDbfs },
    provide,
  ) => {
    await writeFakeMedia(mediaDirectory, faceCount, toneDbfs);
    await provide(async sessionValues => {
      const student = await server.fixtures.createStudent();
      const { session } = await server.fixtures.createScheduledExam({
        proctored: true,
        ...sessionValues,
      });
      const enrolment = await server.fixtures.createEnrolment({
        studentId: student.id,
        sessionId: session.id,
      });
      await signInStudent(student);
      await page.goto(`/get-ready/${enrolment.id}`);
      return student;
    });
  },

  startExam: ({ page, openPreExam }, provide) =>
    provide(async () => {
      const student = await openPreExam();
      await page.getByRole('button', { name: 'Take photo' }).click();
      await clickButton(page, 'Start');
      await expect(page.getByText('Question 1 of 10')).toBeVisible();
      return student;
    }),

  listEvents: ({ server }, provide) =>
    provide(async type => {
      const events = await server.dependencies.database
        .select()
        .from(proctorEvents);
      return events.filter(event => event.type === type);
    }),
});

/** Headless Chromium never hides a tab, so this overrides the page's visibility. */
export async function leaveTab(
  page: Page,
  departureCount: number,
): Promise<void> {
  for (let index = 0; index < departureCount; index += 1) {
    await page.evaluate(() => {
      for (const value of ['hidden', 'visible']) {
        Object.defineProperty(document, 'visibilityState', {
          value,
          configurable: true,
        });
        document.dispatchEvent(new Event('visibilitychange'));
      }
    });
  }
}
