import { once } from 'node:events';
import {
  createServer,
  type RequestListener,
  type Server,
  type ServerOptions,
} from 'node:http';
import type { AddressInfo } from 'node:net';
import { StartupError } from '../config.ts';

/** Longer than a load balancer's usual 60 s, so that it never reuses a connection that this side is closing. */
const KEEP_ALIVE_TIMEOUT_MS = 75_000;
/** A burst of connections overflows Node's default of 511, and a dropped SYN is retransmitted only after a second. */
const LISTEN_BACKLOG = 4096;
const SHUTDOWN_TIMEOUT_MS = 20_000;
const IDLE_CHECK_INTERVAL_MS = 100;

export interface ListeningServer {
  port: number;
  /** Stops accepting connections and waits up to 20 s for the requests in progress. */
  close(): Promise<void>;
}

async function closeServer(server: Server): Promise<void> {
  // `close` alone leaves a busy keep-alive connection open to further requests.
  server.prependListener('request', (_request, response) =>
    response.setHeader('Connection', 'close'),
  );
  const idleCheck = setInterval(
    () => server.closeIdleConnections(),
    IDLE_CHECK_INTERVAL_MS,
  );
  const timeout = setTimeout(
    () => server.closeAllConnections(),
    SHUTDOWN_TIMEOUT_MS,
  );
  await once(server.close(), 'close');
  clearInterval(idleCheck);
  clearTimeout(timeout);
}

export async function startHttpServer(
  app: RequestListener,
  host: string,
  port: number,
  options: ServerOptions = {},
): Promise<ListeningServer> {
  const server = createServer(
    { keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS, ...options },
    app,
  );
  await once(server.listen(port, host, LISTEN_BACKLOG), 'listening').catch(
    (error: NodeJS.ErrnoException) => {
      throw new StartupError(
        `Cannot listen on ${host}:${port} (${error.code}). Stop the process that uses this address, or configure another.`,
      );
    },
  );
  return {
    port: (server.address() as AddressInfo).port,
    close: () => closeServer(server),
  };
}
