import { expect, it } from 'vitest';
import { setUpServer } from '../support/setUpServer.ts';

const { anonymousClient, signInStaff } = await setUpServer();

it('answers malformed JSON with a 400 that names the body', async () => {
  const response = await anonymousClient
    .post('/auth/login')
    .type('json')
    .send('{"identifier":');

  expect(response).toMatchObject({
    status: 400,
    body: { errors: [{ field: 'body' }] },
  });
});

it('states the limit of an oversized body', async () => {
  const response = await anonymousClient.post('/auth/login', {
    identifier: 'a'.repeat(200_000),
  });

  expect(response).toMatchObject({
    status: 413,
    body: { detail: 'body: exceeds the limit of 102400 bytes' },
  });
});

it('names the field that holds a NUL character', async () => {
  const administrator = await signInStaff();

  const response = await administrator.post('/admin/exams', {
    code: 'ART',
    title: 'Art\0',
    subject: 'Art',
    minClass: 1,
    maxClass: 2,
    description: 'Art',
  });

  expect(response).toMatchObject({
    status: 400,
    body: { errors: [{ field: 'title' }] },
  });
});

it('answers a malformed percent-encoding in a path with a 400', async () => {
  expect((await anonymousClient.get('/attempts/%E0%A4%A')).status).toBe(400);
});
