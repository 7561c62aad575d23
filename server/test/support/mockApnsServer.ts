import { once } from 'node:events';
import { createSecureServer, type IncomingHttpHeaders } from 'node:http2';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import type { ProviderOptions } from '@parse/node-apn';
import { createLoopbackCertificate } from './loopbackCertificate.ts';

export interface MockApnsServer {
  /** Connects a gateway to this server, and trusts its certificate. */
  connectionOptions: ProviderOptions;
  requests: { headers: IncomingHttpHeaders; body: unknown }[];
  /** With null, the server never answers. */
  response: { status: number; reason?: string } | null;
  close(): Promise<void>;
}

/** The APNs provider API on a loopback port. */
export async function startMockApnsServer(): Promise<MockApnsServer> {
  const { cert, key } = await createLoopbackCertificate();
  const server = createSecureServer(
    { cert, key },
    async (request, response) => {
      mock.requests.push({
        headers: request.headers,
        body: await json(request),
      });
      if (mock.response) {
        const { status, reason } = mock.response;
        response
          .writeHead(status)
          .end(reason ? JSON.stringify({ reason }) : '');
      }
    },
  ).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  const mock: MockApnsServer = {
    connectionOptions: { address: `127.0.0.1:${port}`, port, ca: [cert] },
    requests: [],
    response: { status: 200 },
    async close() {
      server.close();
      await once(server, 'close');
    },
  };
  return mock;
}
