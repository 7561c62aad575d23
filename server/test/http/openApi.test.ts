import { expect, it } from 'vitest';
import openApi from '../../openapi.json' with { type: 'json' };

// On a named schema, `.nullable()` makes the component itself nullable for every use; `z.union([schema, z.null()])` does not.
it('declares no nullable component', () => {
  const nullableComponents = Object.entries(openApi.components.schemas).filter(
    ([, schema]) => Array.isArray(schema.type),
  );

  expect(nullableComponents.map(([name]) => name)).toEqual([]);
});
