import express from 'express';
import type { SmsMessage } from '../../src/gateways/smsGateway.ts';
import { startHttpServer } from '../../src/http/listen.ts';

export interface MockSmsServer {
  url: string;
  messages: (SmsMessage & { authorization: string | undefined })[];
  close(): Promise<void>;
}

/** An SMS gateway on a loopback port. With a null `responseStatus` it never answers. */
export async function startMockSmsServer(
  responseStatus: number | null = 202,
): Promise<MockSmsServer> {
  const messages: MockSmsServer['messages'] = [];
  const app = express().post(
    '/messages',
    express.json(),
    (request, response) => {
      messages.push({
        ...request.body,
        authorization: request.get('Authorization'),
      });
      if (responseStatus !== null) {
        response.sendStatus(responseStatus);
      }
    },
  );
  const httpServer = await startHttpServer(app, '127.0.0.1', 0);
  return {
    url: `http://127.0.0.1:${httpServer.port}/messages`,
    messages,
    close: () => httpServer.close(),
  };
}
