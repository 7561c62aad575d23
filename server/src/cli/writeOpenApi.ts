import { writeFile } from 'node:fs/promises';
import { buildOpenApiDocument } from '../http/openApi.ts';
import { routes } from '../routes.ts';

await writeFile(
  new URL('../../openapi.json', import.meta.url),
  `${JSON.stringify(buildOpenApiDocument(routes), null, 2)}\n`,
);
