import { randomUUID } from 'node:crypto';
import type { Test } from 'supertest';
import type { PushSubscription } from 'web-push';
import type { ApiClient } from '../support/apiClient.ts';
import { createAuthHelpers } from '../support/authHelpers.ts';
import type { TestServer } from '../support/testServer.ts';

export interface PushDevice {
  client: ApiClient;
  refreshToken: string;
  registerToken(subscription: PushSubscription, overrides?: object): Test;
}

/** Signs the student's account in with its password, on a new device. */
export async function signInDevice(
  server: TestServer,
  student: { id: string; accountId: string; identifier: string },
): Promise<PushDevice> {
  const deviceId = randomUUID();
  const { body } = await createAuthHelpers(server).signIn(student.identifier, {
    deviceId,
  });
  const client = await server.signInStudent(student);
  return {
    client,
    refreshToken: body.refreshToken,
    registerToken: ({ endpoint, keys }, overrides) =>
      client.post('/devices/push-token', {
        deviceId,
        subscription: { channel: 'webPush', token: endpoint, keys },
        ...overrides,
      }),
  };
}
