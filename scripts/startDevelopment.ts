// Runs the server, Metro, the web version and the admin console until Ctrl-C or until one of them exits.
import { existsSync, readFileSync } from 'node:fs';
import { setTimeout } from 'node:timers/promises';
import concurrently from 'concurrently';

const POLL_INTERVAL_MS = 500;
const LABEL_WIDTH = 16;

// Both Vite servers proxy to PORT, which server/.env may set.
if (existsSync('server/.env')) {
  process.loadEnvFile('server/.env');
}
const {
  PORT = 4000,
  RCT_METRO_PORT = 8081,
  WEB_PORT = 5173,
  ADMIN_PORT = 5174,
} = process.env;

async function waitUntilServerResponds(): Promise<void> {
  const url = `http://127.0.0.1:${PORT}/api/v1/time`;
  while (!(await fetch(url).catch(() => null))?.ok) {
    await setTimeout(POLL_INTERVAL_MS, undefined, { ref: false });
  }
}

function printSection(
  title: string,
  rows: [label: string, value: string][],
): void {
  const lines = rows.map(
    ([label, value]) => `  ${label.padEnd(LABEL_WIDTH)}${value}`,
  );
  console.log(['', title, ...lines].join('\n'));
}

function printSummary(): void {
  const logins: Record<string, { identifier: string; password: string }> =
    JSON.parse(readFileSync('server/dev/logins.json', 'utf8'));
  printSection('Padak is running. Ctrl-C stops it.', [
    ['Web version', `http://localhost:${WEB_PORT}`],
    ['Admin console', `http://localhost:${ADMIN_PORT}/admin/`],
    ['API', `http://localhost:${PORT}/api/v1`],
    ['Metro', `http://localhost:${RCT_METRO_PORT}`],
  ]);
  printSection(
    'Test logins. One-time codes are printed in this terminal.',
    Object.entries(logins).map(([role, { identifier, password }]) => [
      role,
      `${identifier}  ${password}`,
    ]),
  );
}

const { result } = concurrently(
  [
    { name: 'server', command: 'npm run --silent dev:server' },
    {
      name: 'metro',
      command: `react-native start --no-interactive --port ${RCT_METRO_PORT}`,
    },
    { name: 'web', command: 'npm run --silent dev:web' },
    { name: 'admin', command: 'npm run --silent dev:admin' },
  ],
  { killOthersOn: ['failure'], padPrefix: true, prefixColors: ['auto'] },
);
result.catch(() => {
  // concurrently has already printed the failed command and its exit code.
  process.exitCode = 1;
});
waitUntilServerResponds().then(printSummary);
