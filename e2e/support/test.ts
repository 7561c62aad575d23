import {
  test as baseTest,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import { FIXTURE_PASSWORD } from '../../server/dev/fixtures.ts';
import type { StaffRole } from '../../server/src/db/schema/index.ts';
import type { TestServer } from '../../server/test/support/testServer.ts';
import { recordConsoleProblems } from './consoleProblems.ts';
import { startServer, type WorkerServer } from './server.ts';
import { signInAccount, signInStaffMember } from './signIn.ts';

export { expect, FIXTURE_PASSWORD };

interface TestFixtures {
  /** The worker's server, with empty tables and a clock that ticks from the real time. */
  server: TestServer;
  /** Signs `page` in as the student without the form. Navigate afterwards. */
  signInStudent(
    student: { id: string; identifier: string },
    page?: Page,
  ): Promise<void>;
  /** Signs `page` in to the console as a new staff member, by default an administrator. */
  signInStaff(role?: StaffRole, page?: Page): Promise<void>;
  /** A page with its own cookies and storage, as on another device. */
  openDevice(options?: BrowserContextOptions): Promise<Page>;
  /** Advances the server's clock and the clock of `page` together, firing each due timer once. */
  advanceSeconds(seconds: number): Promise<void>;
  /** The newest one-time code sent to `recipient` that this test has not read yet. */
  waitForCode(recipient: string): Promise<string>;
  /** Set with `test.use` where a test provokes a console error, such as a 500 response. */
  expectedConsoleProblem: RegExp | null;
  consoleProblems: string[];
}

export const test = baseTest.extend<
  TestFixtures,
  { workerServer: WorkerServer }
>({
  workerServer: [
    async ({}, provide) => {
      const server = await startServer();
      await provide(server);
      await server.close();
    },
    { scope: 'worker' },
  ],

  server: async ({ workerServer }, provide) => {
    await workerServer.resetState();
    await provide(workerServer);
  },

  baseURL: ({ server }, provide) => provide(server.origin),

  expectedConsoleProblem: [null, { option: true }],

  consoleProblems: async ({ expectedConsoleProblem }, provide) => {
    const problems: string[] = [];
    await provide(problems);
    expect(
      problems.filter(problem => !expectedConsoleProblem?.test(problem)),
      'console errors and warnings',
    ).toEqual([]);
  },

  context: ({ context, consoleProblems }, provide) => {
    recordConsoleProblems(context, consoleProblems);
    return provide(context);
  },

  openDevice: async ({ browser, consoleProblems }, provide) => {
    const contexts: BrowserContext[] = [];
    await provide(async options => {
      const context = await browser.newContext(options);
      contexts.push(context);
      recordConsoleProblems(context, consoleProblems);
      return context.newPage();
    });
    await Promise.all(contexts.map(context => context.close()));
  },

  signInStudent: ({ page }, provide) =>
    provide(({ id, identifier }, targetPage = page) =>
      signInAccount(targetPage, { identifier, password: FIXTURE_PASSWORD }, id),
    ),

  signInStaff: ({ page, server }, provide) =>
    provide((role, targetPage = page) =>
      signInStaffMember(targetPage, server, role),
    ),

  advanceSeconds: async ({ page, server }, provide) => {
    await page.clock.install();
    await provide(seconds => {
      server.clock.advanceSeconds(seconds);
      return page.clock.fastForward(seconds * 1000);
    });
  },

  waitForCode: ({ server }, provide) => {
    const readCodes = new Set<string>();
    return provide(async recipient => {
      function findCode(): string {
        const message = server.sentMessages.findLast(
          ({ to, code }) => to === recipient && code && !readCodes.has(code),
        );
        return message?.code ?? '';
      }

      await expect.poll(findCode, `a new code for ${recipient}`).not.toBe('');
      const code = findCode();
      readCodes.add(code);
      return code;
    });
  },
});
