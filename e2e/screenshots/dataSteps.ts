import { randomUUID } from 'node:crypto';
import { FIXTURE_PASSWORD, type Fixtures } from '../../server/dev/fixtures.ts';
import logins from '../../server/dev/logins.json' with { type: 'json' };
import type { StaffRole } from '../../server/src/db/schema/index.ts';
import type { ApiClient } from '../../server/test/support/apiClient.ts';
import { signInAccount, signInStaffMember } from '../support/signIn.ts';
import { getPathParam, type SceneContext, type Step } from './scene.ts';
import { LONG_NAME_IDENTIFIER } from './sceneData.ts';

/** Scenes run concurrently, so those of the two shared students change no data. */
export const signInDemoStudent: Step = ({ page }) =>
  signInAccount(page, logins.student);

export const signInLongNameStudent: Step = context =>
  signInAccount(
    context.page,
    { identifier: LONG_NAME_IDENTIFIER, password: FIXTURE_PASSWORD },
    getPathParam(context, 'longNameStudentId'),
  );

/** Sets `:identifier` to an address that no account uses. */
export const createIdentifier: Step = async ({ pathParams }) => {
  pathParams.identifier = `parent.${randomUUID().slice(0, 6)}@padak.test`;
};

/** Sets `:identifier`, `:accountId` and `:studentId`. */
export function createStudent(
  values?: Parameters<Fixtures['createStudent']>[0],
): Step {
  return async context => {
    await createIdentifier(context);
    const { id, accountId } = await context.server.fixtures.createStudent({
      ...values,
      identifier: getPathParam(context, 'identifier'),
    });
    Object.assign(context.pathParams, { studentId: id, accountId });
  };
}

export function signInNewStudent(
  values?: Parameters<Fixtures['createStudent']>[0],
): Step {
  return async context => {
    await createStudent(values)(context);
    await signInAccount(context.page, {
      identifier: getPathParam(context, 'identifier'),
      password: FIXTURE_PASSWORD,
    });
  };
}

export function signInStaff(role?: StaffRole): Step {
  return ({ page, server }) => signInStaffMember(page, server, role);
}

function createStudentClient(context: SceneContext): Promise<ApiClient> {
  return context.server.signInStudent({
    id: getPathParam(context, 'studentId'),
    accountId: getPathParam(context, 'accountId'),
  });
}

/** Enrols the new student in the session of `:<sessionParamName>`, and sets `:enrolmentId`. */
export function enrolStudent(sessionParamName: string): Step {
  return async context => {
    const { id } = await context.server.fixtures.createEnrolment({
      studentId: getPathParam(context, 'studentId'),
      sessionId: getPathParam(context, sessionParamName),
    });
    context.pathParams.enrolmentId = id;
  };
}

export const startOnOtherDevice: Step = async context => {
  const client = await createStudentClient(context);
  await client
    .post('/attempts', {
      id: randomUUID(),
      deviceId: 'other-phone',
      enrolmentId: getPathParam(context, 'enrolmentId'),
      takeOver: true,
    })
    .expect(200);
};

export const requestDeletion: Step = async context => {
  const client = await createStudentClient(context);
  await client.post('/deletion-requests', { password: FIXTURE_PASSWORD });
};
