import { EventEmitter, once } from 'node:events';
import { expect, it } from 'vitest';
import { startHttpServer } from '../../src/http/listen.ts';

async function closeDuringRequest() {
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
  return { url, reply: await pendingReply };
}

it('finishes a request in progress', async () => {
  const { reply } = await closeDuringRequest();

  expect(await reply.text()).toBe('saved');
});

it('refuses the next request of a keep-alive client', async () => {
  const { url, reply } = await closeDuringRequest();
  await reply.text();

  await expect(fetch(url)).rejects.toThrow('fetch failed');
});
