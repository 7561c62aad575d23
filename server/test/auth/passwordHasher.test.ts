import { readdirSync } from 'node:fs';
import { getPriority } from 'node:os';
import { expect, it } from 'vitest';
import { createPasswordHasher } from '../../src/modules/auth/passwordHasher.ts';

const LOWEST_PRIORITY = 19;
const passwordHasher = createPasswordHasher();

it('hashes with argon2id, 19 MiB and two passes', async () => {
  expect(await passwordHasher.hashPassword('mango-season')).toContain(
    '$argon2id$v=19$m=19456,t=2,p=1$',
  );
});

it("verifies a stored hash from argon2's reference implementation", async () => {
  const storedHash =
    '$argon2id$v=19$m=19456,t=2,p=1$yqoqpOyqfyQ3ODB2NpMYAA$yJ5W/Rh+p6ktGrkX78f1jJLIiB1D0TbWlDY8ojL3wz0';

  expect(await passwordHasher.verifyPassword(storedHash, 'पासवर्ड-2027')).toBe(
    true,
  );
});

it.runIf(process.platform === 'linux')(
  'lowers the priority of its own thread only',
  async () => {
    const mainPriority = getPriority();

    await createPasswordHasher().hashPassword('mango-season');

    const threadPriorities = readdirSync('/proc/self/task').map(threadId =>
      getPriority(Number(threadId)),
    );
    expect(threadPriorities).toContain(
      Math.min(mainPriority + 10, LOWEST_PRIORITY),
    );
    expect(getPriority()).toBe(mainPriority);
  },
);
