import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import openApi from '../../openapi.json' with { type: 'json' };
import { setUpServer } from '../support/setUpServer.ts';

const { anonymousClient, signInStaff, signInNewStudent } = await setUpServer();

const operations = Object.entries(openApi.paths).flatMap(([path, methods]) =>
  Object.entries(methods).map(([method, { security }]) => ({
    method,
    path,
    name: `${method} ${path}`,
    security: security[0],
  })),
);

function isAllowed({ security }, caller) {
  if (!security) {
    return true;
  }
  return security.accessToken
    ? caller === 'student'
    : security.staffSession.includes(caller);
}

async function createClient(caller) {
  if (caller === 'anonymous') {
    return anonymousClient;
  }
  return caller === 'student' ? signInNewStudent() : signInStaff(caller);
}

function listOperationNames(isIncluded) {
  return operations.filter(isIncluded).map(({ name }) => name);
}

it.each(['anonymous', 'student', 'author', 'reviewer', 'administrator'])(
  'admits the caller "%s" to exactly the routes that the OpenAPI file allows',
  async caller => {
    const admittedNames = [];
    for (const { method, path, name } of operations) {
      // A new client each time, because some routes end the session.
      const client = await createClient(caller);
      const { body } = await client[method](
        path.replace(/\{\w+\}/g, () => randomUUID()),
      );
      if (!['unauthenticated', 'role_not_allowed'].includes(body.code)) {
        admittedNames.push(name);
      }
    }

    expect(admittedNames).toEqual(
      listOperationNames(operation => isAllowed(operation, caller)),
    );
  },
);

it('requires a staff session for every /admin route except sign-in', () => {
  const openNames = listOperationNames(
    ({ path, security }) =>
      path.startsWith('/admin/') && !security?.staffSession,
  );

  expect(openNames.filter(name => !name.includes('/admin/auth/'))).toEqual([]);
});

it.each([
  [
    'author',
    /\/admin\/(auth|papers|question|formulas|images|imports)|^get \/admin\/exams/,
  ],
  [
    'reviewer',
    /\/admin\/(auth|proctoring)|^get \/admin\/(exams|sessions|sessions\/\{id\})$/,
  ],
])('limits the %s to its own routes', (role, ownRoutePattern) => {
  const allowedNames = listOperationNames(({ security }) =>
    security?.staffSession?.includes(role),
  );

  expect(allowedNames.filter(name => !ownRoutePattern.test(name))).toEqual([]);
});
