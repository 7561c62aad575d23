import {
  OpenApiGeneratorV31,
  OpenAPIRegistry,
  type RouteConfig,
  type ZodRequestBody,
} from '@asteasolutions/zod-to-openapi';
import { z } from 'zod';
import { STAFF_SESSION_COOKIE } from '../modules/staff/staffSession.ts';
import { problemSchema } from './problem.ts';
import type { Route } from './route.ts';

export const API_PREFIX = '/api/v1';

const binarySchema = z.string().meta({ format: 'binary' });

const studentHeadersSchema = z.object({
  'X-Student-Id': z.uuid().optional().meta({
    description: "One of the account's students. Default: its first.",
  }),
});

function describeSecurity({ access }: Route): RouteConfig['security'] {
  if (access === 'public') {
    return [];
  }
  return typeof access === 'string'
    ? [{ accessToken: [] }]
    : [{ staffSession: [...access] }];
}

function describeHeaders({ access }: Route): z.ZodObject | undefined {
  return access === 'student' || access === 'requestedStudent'
    ? studentHeadersSchema
    : undefined;
}

function describeBody({ body, upload }: Route): ZodRequestBody | undefined {
  if (upload) {
    const fileSchema = z.object({
      [upload.field]: binarySchema.meta({
        format: 'binary',
        description: `At most ${upload.maxBytes} bytes.`,
      }),
    });
    return {
      required: true,
      content: {
        'multipart/form-data': {
          schema: body ? fileSchema.and(body) : fileSchema,
        },
      },
    };
  }
  return (
    body && {
      required: true,
      content: { 'application/json': { schema: body } },
    }
  );
}

function describeSuccess({
  response,
  produces,
  status = 200,
}: Route): RouteConfig['responses'] {
  if (!response && !produces) {
    return { 204: { description: 'Success' } };
  }
  return {
    [status]: {
      description: 'Success',
      content: {
        [produces ?? 'application/json']: { schema: response ?? binarySchema },
      },
    },
  };
}

export function buildOpenApiDocument(routes: Route[]): object {
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', 'accessToken', {
    type: 'http',
    scheme: 'bearer',
  });
  registry.registerComponent('securitySchemes', 'staffSession', {
    type: 'apiKey',
    in: 'cookie',
    name: STAFF_SESSION_COOKIE,
  });
  for (const route of routes) {
    registry.registerPath({
      operationId: route.operationId,
      method: route.method,
      path: route.path.replace(/:(\w+)/g, '{$1}'),
      summary: route.summary,
      security: describeSecurity(route),
      request: {
        params: route.params,
        query: route.query,
        headers: describeHeaders(route),
        body: describeBody(route),
      },
      responses: {
        ...describeSuccess(route),
        default: {
          description: 'Problem details',
          content: { 'application/problem+json': { schema: problemSchema } },
        },
      },
    });
  }
  return new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: '3.1.0',
    info: { title: 'Padak API', version: '1' },
    servers: [{ url: API_PREFIX }],
  });
}
