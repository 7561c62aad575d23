import { expect, it } from 'vitest';
import { setUpServer } from '../support/setUpServer.ts';

const { anonymousClient } = await setUpServer();

it('returns the time of the server clock', async () => {
  const response = await anonymousClient.get('/time');

  expect(response.body).toEqual({ serverTime: '2027-01-17T04:30:00.000Z' });
});

it('answers an unknown API path with problem details', async () => {
  const response = await anonymousClient.get('/unknown');

  expect(response).toMatchObject({
    status: 404,
    type: 'application/problem+json',
    body: { code: 'not_found' },
  });
});
