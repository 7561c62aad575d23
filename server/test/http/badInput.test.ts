import fc from 'fast-check';
import { afterAll, expect, it } from 'vitest';
import { createSettableClock } from '../../dev/settableClock.ts';
import openApi from '../../openapi.json' with { type: 'json' };
import { createSvg } from '../papers/paperHelpers.ts';
import { createJpeg } from '../proctoring/proctoringHelpers.ts';
import { startTestServer } from '../support/testServer.ts';
import { populateDatabase } from './populatedDatabase.ts';
import { createValidValue, listMutations } from './schemaValues.ts';

const SEED = 20_270_117;
// BAD_INPUT_COUNT=10000 sends every mutation.
const REQUESTS_PER_ROUTE = Number(process.env.BAD_INPUT_COUNT ?? 12);
const REFUSALS_BEFORE_HANDLER = [
  'invalid_request',
  'not_found',
  'unauthenticated',
  'role_not_allowed',
];

const QUESTION_FILE = Buffer.from(
  'Question,Option A,Option B,Answer\nWhat is 1 + 1?,2,3,A\n',
);
const FILES = [
  { name: 'photo.jpg', bytes: createJpeg() },
  { name: 'figure.svg', bytes: createSvg() },
  { name: 'questions.csv', bytes: QUESTION_FILE },
  { name: 'questions.csv', bytes: Buffer.from('"\0\xff', 'latin1') },
  { name: 'questions.xlsx', bytes: Buffer.from('PK\x03\x04') },
  { name: 'empty', bytes: Buffer.alloc(0) },
];

// The tests share one set of rows, which is restored after each request that can change it.
const server = await startTestServer({ clock: createSettableClock(() => 0) });
afterAll(() => server.close());
server.clock.setTime('2027-01-17T04:30:00Z');
const { getScenario, restoreRows } = await populateDatabase(server);

const routes = Object.entries(openApi.paths).flatMap(([path, methods]) =>
  Object.entries(methods).map(([method, operation]) => ({
    ...operation,
    method,
    path,
    name: `${method} ${path}`,
  })),
);

function describeParameters({ parameters = [] }, location) {
  const located = parameters.filter(parameter => parameter.in === location);
  return {
    type: 'object',
    properties: Object.fromEntries(
      located.map(({ name, schema }) => [name, schema]),
    ),
    required: located
      .filter(({ required }) => required)
      .map(({ name }) => name),
  };
}

/** The valid requests come first: one for each file, if the route takes an upload. */
function listRequests(route, values) {
  const content = route.requestBody?.content ?? {};
  const schemas = Object.entries({
    params: describeParameters(route, 'path'),
    query: describeParameters(route, 'query'),
    body: Object.values(content)[0]?.schema,
  }).filter(([, schema]) => schema);
  const input = Object.fromEntries(
    schemas.map(([part, schema]) => [
      part,
      createValidValue(schema, values, part),
    ]),
  );
  const validRequests = content['multipart/form-data']
    ? FILES.map(file => ({ ...input, file }))
    : [input];
  const mutations = schemas.flatMap(([part, schema]) =>
    listMutations(schema, values, part)
      .filter(
        value =>
          part === 'body' ||
          Object.keys(value ?? {}).some(key => key in schema.properties),
      )
      .flatMap(value =>
        validRequests.map(request => ({ ...request, [part]: value })),
      ),
  );
  const length = Math.min(REQUESTS_PER_ROUTE, mutations.length);
  const [sample] = fc.sample(
    fc.subarray(mutations, { minLength: length, maxLength: length }),
    { seed: SEED, numRuns: 1 },
  );
  return [...validRequests, ...sample];
}

function encodeUrlValue(value) {
  return encodeURIComponent(String(value).toWellFormed());
}

function sendRequest(client, { method, path }, { params, query, body, file }) {
  const pathname = path.replace(/\{(\w+)\}/g, (_, name) =>
    encodeUrlValue(params[name]),
  );
  const search = Object.entries(query).map(
    ([name, value]) => `${name}=${encodeUrlValue(value)}`,
  );
  const request = client[method](`${pathname}?${search.join('&')}`);
  if (!file) {
    return request.type('json').send(JSON.stringify(body));
  }
  for (const [name, value] of Object.entries(body ?? {})) {
    request.field(name, JSON.stringify(value) ?? '');
  }
  return request.attach('file', file.bytes, file.name);
}

it.each(routes.map(route => [route.name, route]))(
  'answers bad input to %s without a server error',
  async (routeName, route) => {
    const { client, values } = getScenario(routeName);
    const failedRequests = [];
    let isHandlerReached = false;

    for (const request of listRequests(route, values)) {
      const { status, body } = await sendRequest(client, route, request);
      if (status >= 500) {
        failedRequests.push(JSON.stringify(request).slice(0, 500));
      }
      isHandlerReached ||= !REFUSALS_BEFORE_HANDLER.includes(body?.code);
      if (route.method !== 'get' && status !== 400) {
        await restoreRows();
      }
    }

    expect({ failedRequests, isHandlerReached }).toEqual({
      failedRequests: [],
      isHandlerReached: true,
    });
  },
);
