import { spawnSync } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect, it, onTestFinished } from 'vitest';

const SERVER_DIRECTORY = path.join(import.meta.dirname, '../..');

it("prints only a JSON report for a file in the caller's directory", async () => {
  const directory = await mkdtemp(path.join(tmpdir(), 'padak-check-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  await writeFile(
    path.join(directory, 'quiz.csv'),
    'Question,A,B,Answer\nWhich?,x,y,B\nNo key,x,y,\n',
  );

  const { stdout, status } = spawnSync(
    'npm',
    [
      'run',
      '-s',
      'questions:check',
      '--prefix',
      SERVER_DIRECTORY,
      '--',
      'quiz.csv',
    ],
    { cwd: directory, encoding: 'utf8' },
  );

  expect(JSON.parse(stdout)).toEqual({
    questions: [{ text: 'Which?', options: ['x', 'y'], correctIndex: 1 }],
    errors: [{ row: 3, message: 'The answer is missing.' }],
  });
  expect(status).toBe(1);
});
