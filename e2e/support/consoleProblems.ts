import type { BrowserContext, ConsoleMessage } from '@playwright/test';

/** Chromium itself logs each refused or unreachable API request, even when the app handles it. */
function isApiFailureLog(message: ConsoleMessage): boolean {
  return (
    message.location().url.includes('/api/v1/') &&
    /^Failed to load resource: (net::ERR_|the server responded with a status of 4)/.test(
      message.text(),
    )
  );
}

/** Appends the context's console errors, console warnings and uncaught exceptions to `problems`. */
export function recordConsoleProblems(
  context: BrowserContext,
  problems: string[],
): void {
  context.on('console', message => {
    if (
      ['error', 'warning'].includes(message.type()) &&
      !isApiFailureLog(message)
    ) {
      problems.push(`${message.text()} (${message.location().url})`);
    }
  });
  context.on('weberror', webError => {
    const error = webError.error();
    problems.push(error.stack || error.message);
  });
}
