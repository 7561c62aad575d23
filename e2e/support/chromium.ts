import { existsSync } from 'node:fs';
import path from 'node:path';
import type { LaunchOptions } from '@playwright/test';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const CHROMIUM_ARGUMENTS = [
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-gpu',
  '--disable-quic',
  '--disable-sync',
  '--no-first-run',
  // Tests reach loopback addresses only.
  '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
];

function findChromium(executableNames: string[]): string {
  const { CHROMIUM_PATH, PATH = '' } = process.env;
  const executablePath =
    CHROMIUM_PATH ||
    PATH.split(path.delimiter)
      .flatMap(directory =>
        executableNames.map(name => path.join(directory, name)),
      )
      .find(candidate => existsSync(candidate));
  if (!executablePath) {
    throw new Error(
      `PATH has none of ${executableNames.join(', ')}. Install Chromium, or set CHROMIUM_PATH to its executable.`,
    );
  }
  return executablePath;
}

export function createLaunchOptions(
  extraArguments: string[] = [],
): LaunchOptions {
  return {
    executablePath: findChromium(EXECUTABLE_NAMES),
    args: [
      ...CHROMIUM_ARGUMENTS,
      // Each window would load the address bar's two popups. This list replaces Playwright's own.
      '--disable-features=WebUIOmniboxPopup,WebUIOmniboxAimPopup,LensOverlay,MediaRouter,OptimizationHints,PaintHolding,AvoidUnnecessaryBeforeUnloadCheckSync,DestroyProfileOnBrowserClose',
      ...extraArguments,
    ],
  };
}

/** Prefers the headless shell, which spends no CPU time on a browser window. */
export function createHeadlessShellOptions(
  extraArguments: string[] = [],
): LaunchOptions {
  return {
    executablePath: findChromium([
      'chromium-headless-shell',
      ...EXECUTABLE_NAMES,
    ]),
    args: [...CHROMIUM_ARGUMENTS, ...extraArguments],
  };
}
