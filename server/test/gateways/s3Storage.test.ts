import { randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import { afterAll, expect, it } from 'vitest';
import { createS3Storage } from '../../src/gateways/s3Storage.ts';
import { startHttpServer } from '../../src/http/listen.ts';
import {
  createJpeg,
  startProctoredCandidate,
} from '../proctoring/proctoringHelpers.ts';
import { setUpServer } from '../support/setUpServer.ts';

const arrivals = new EventEmitter();
const store = await startHttpServer(
  (request, response) => arrivals.emit('request', request, response),
  '127.0.0.1',
  0,
);
afterAll(() => store.close());

const fileStorage = createS3Storage({
  S3_ENDPOINT: `http://127.0.0.1:${store.port}`,
  S3_BUCKET: 'padak',
  S3_REGION: 'us-east-1',
  S3_ACCESS_KEY_ID: 'test-key',
  S3_SECRET_ACCESS_KEY: 'test-secret',
});
const server = await setUpServer({ dependencies: { fileStorage } });

/** Returns once the store has received the upload, which it has not answered yet. */
async function startUpload() {
  const candidate = await startProctoredCandidate(server);
  const eventId = randomUUID();
  await candidate.sendEvents([{ id: eventId, type: 'snapshot' }]).expect(200);
  const upload = Promise.resolve(candidate.uploadFile(eventId));
  const [storeRequest, storeResponse] = await once(arrivals, 'request');
  return { candidate, eventId, upload, storeRequest, storeResponse };
}

it('puts a snapshot in the bucket with a signed request', async () => {
  const { candidate, eventId, upload, storeRequest, storeResponse } =
    await startUpload();

  const bytes = await buffer(storeRequest);
  storeResponse.end();

  expect((await upload).status).toBe(204);
  expect(bytes.equals(createJpeg())).toBe(true);
  expect(storeRequest.url).toContain(
    `/padak/snapshots/${candidate.attemptId}/${eventId}.jpg`,
  );
  expect(storeRequest.headers.authorization).toContain('Credential=test-key/');
});

it('accepts a submit while the store hangs', async () => {
  const { candidate, upload, storeResponse } = await startUpload();

  const { body } = await candidate.submitAttempt(3);
  storeResponse.end();
  await upload;

  expect(body.status).toBe('submitted');
});

it('asks for the snapshot again when the store refuses it', async () => {
  const { upload, storeResponse } = await startUpload();

  storeResponse.writeHead(403).end();

  expect(await upload).toMatchObject({
    status: 503,
    headers: { 'retry-after': '30' },
  });
});
