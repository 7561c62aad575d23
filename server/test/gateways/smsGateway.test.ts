import { expect, it, onTestFinished } from 'vitest';
import { createHttpsSmsGateway } from '../../src/gateways/smsGateway.ts';
import { startMockSmsServer } from '../support/mockSmsServer.ts';

const message = {
  to: '+919876543210',
  templateId: '1107160000000012345',
  variables: { code: '123456' },
};

async function startSmsServer(responseStatus) {
  const smsServer = await startMockSmsServer(responseStatus);
  onTestFinished(() => smsServer.close());
  return smsServer;
}

it('posts the template id and variables with the bearer token', async () => {
  const smsServer = await startSmsServer();

  await createHttpsSmsGateway(smsServer.url, 'gateway-token').sendSms(message);

  expect(smsServer.messages).toEqual([
    { ...message, authorization: 'Bearer gateway-token' },
  ]);
});

it.each([401, 429, 500])(
  'rejects when the gateway answers %i',
  async status => {
    const smsServer = await startSmsServer(status);

    await expect(
      createHttpsSmsGateway(smsServer.url, undefined).sendSms(message),
    ).rejects.toThrow(`status ${status}`);
  },
);

it('rejects when the gateway does not answer within the timeout', async () => {
  const smsServer = await startSmsServer(null);

  await expect(
    createHttpsSmsGateway(smsServer.url, undefined, 50).sendSms(message),
  ).rejects.toMatchObject({ name: 'TimeoutError' });
});
