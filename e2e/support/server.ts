import path from 'node:path';
import type { SentMessage } from '../../server/dev/fakeGateways.ts';
import { createSmtpGateway } from '../../server/src/gateways/mailGateway.ts';
import { createHttpsSmsGateway } from '../../server/src/gateways/smsGateway.ts';
import {
  startMockPushService,
  type MockPushService,
} from '../../server/test/support/mockPushService.ts';
import { startMockSmsServer } from '../../server/test/support/mockSmsServer.ts';
import { startMockSmtpServer } from '../../server/test/support/mockSmtpServer.ts';
import {
  startTestServer,
  type TestServer,
} from '../../server/test/support/testServer.ts';
import { OUTPUT_DIRECTORY } from './buildApps.ts';

export interface WorkerServer extends TestServer {
  pushService: MockPushService;
  resetState(): Promise<void>;
}

function createSentMessage(
  channel: SentMessage['channel'],
  to: string,
  text: string,
): SentMessage {
  return { channel, to, text, code: text.match(/\b\d{6}\b/)?.[0] };
}

/** The real app with both production builds on one origin, and its real gateways aimed at loopback mocks. */
export async function startServer(): Promise<WorkerServer> {
  const smtpServer = await startMockSmtpServer();
  const smsServer = await startMockSmsServer();
  const pushService = await startMockPushService();
  const server = await startTestServer({
    environment: {
      WEB_DIRECTORY: path.join(OUTPUT_DIRECTORY, 'web'),
      ADMIN_DIRECTORY: path.join(OUTPUT_DIRECTORY, 'admin'),
    },
    dependencies: {
      mailGateway: createSmtpGateway(smtpServer.url, 'padak@example.com'),
      smsGateway: createHttpsSmsGateway(smsServer.url, undefined),
      webPushGateway: pushService.gateway,
      apnsGateway: null,
    },
  });

  return {
    ...server,
    pushService,
    get sentMessages() {
      return [
        ...smtpServer.messages.map(({ to, text }) =>
          createSentMessage('mail', to, text),
        ),
        ...smsServer.messages.map(({ to, variables }) =>
          createSentMessage('sms', to, JSON.stringify(variables)),
        ),
      ];
    },
    async resetState() {
      smtpServer.messages.length = 0;
      smsServer.messages.length = 0;
      pushService.resetState();
      server.clock.setTime(new Date());
      await server.deleteAllRows();
    },
    async close() {
      await server.close();
      await smtpServer.close();
      await smsServer.close();
      await pushService.close();
    },
  };
}
