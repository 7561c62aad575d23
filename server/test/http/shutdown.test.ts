import { EventEmitter, once } from 'node:events';
import { expect, it } from 'vitest';
import { startHttpServer } from '../../src/http/listen.ts';

it('finishes a request in progress on a keep-alive connection, and then refuses the next', async () => {
  const arrivals = new EventEmitter();
  const server = await startHttpServer(
    (_request, response) => arrivals.emit('request', response),
    '127.0.0.1',
    0,
  );
  const url = `http://127.0.0.1:${server.port}`;
  const pendingReply = fetch(url);
  const [response] = await once(arrivals, 'request');

  const closing = server.close();
  response.end('saved');
  await closing;

  expect(await (await pendingReply).text()).toBe('saved');
  await expect(fetch(url)).rejects.toThrow('fetch failed');
});
