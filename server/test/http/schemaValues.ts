import openApi from '../../openapi.json' with { type: 'json' };

export interface JsonSchema {
  $ref?: string;
  type?: string | string[];
  format?: string;
  enum?: unknown[];
  default?: unknown;
  anyOf?: JsonSchema[];
  oneOf?: JsonSchema[];
  allOf?: JsonSchema[];
  properties?: Record<string, JsonSchema>;
  required?: string[];
  items?: JsonSchema;
  minimum?: number;
  maximum?: number;
  maxLength?: number;
  minItems?: number;
  maxItems?: number;
}

/** Valid values by property name, for what a schema cannot express, such as the id of an existing row. */
export type KnownValues = Record<string, unknown>;

const WRONG_TYPE_VALUES = [undefined, null, true, 1.5, 'text', [], {}];
const EDGE_CASE_NUMBERS = [0, -1, 0.001, 2 ** 15, 2 ** 31, 2 ** 53 - 1, -1e308];
const EDGE_CASE_STRINGS = [
  '',
  ' ',
  '\0',
  '\ud800',
  '%_\\\'"',
  'a\r\nb',
  '$\\frac{$',
  '__proto__',
  'अ😀',
];
const EDGE_CASE_DATES = [
  '0000-01-01',
  '1970-01-01',
  '2027-02-30',
  '2999-12-31',
  '9999-12-31',
];
const EDGE_CASE_STRINGS_BY_FORMAT: Record<string, string[]> = {
  uuid: ['11111111-1111-4111-8111-111111111111'],
  date: EDGE_CASE_DATES,
  'date-time': EDGE_CASE_DATES.map(date => `${date}T23:59:59+23:59`),
};

/** Follows a reference, merges an intersection, and takes the first member of a union. */
function resolveSchema(schema: JsonSchema): JsonSchema {
  if (schema.$ref) {
    const components: Record<string, object> = openApi.components.schemas;
    return resolveSchema({ ...components[schema.$ref.replace(/.*\//, '')] });
  }
  if (schema.allOf) {
    return schema.allOf.map(resolveSchema).reduce((merged, part) => ({
      ...part,
      ...merged,
      properties: { ...merged.properties, ...part.properties },
      required: [...(merged.required ?? []), ...(part.required ?? [])],
    }));
  }
  const [firstMember] = schema.anyOf ?? schema.oneOf ?? [];
  return firstMember
    ? resolveSchema(firstMember)
    : { ...schema, type: [schema.type].flat()[0] };
}

/** An object gets only its required properties. */
export function createValidValue(
  unresolvedSchema: JsonSchema,
  knownValues: KnownValues,
  name = '',
): unknown {
  const schema = resolveSchema(unresolvedSchema);
  if (name in knownValues) {
    return knownValues[name];
  }
  switch (schema.type) {
    case 'object':
      return Object.fromEntries(
        (schema.required ?? []).map(key => [
          key,
          createValidValue(schema.properties?.[key] ?? {}, knownValues, key),
        ]),
      );
    case 'array':
      return Array(schema.minItems ?? 1).fill(
        createValidValue(schema.items ?? {}, knownValues),
      );
    case 'integer':
    case 'number':
      return Math.min(
        Math.max(1, schema.minimum ?? 1),
        schema.maximum ?? Infinity,
      );
    case 'boolean':
      return true;
    default:
      return schema.enum?.[0] ?? 'Valid text';
  }
}

function listBoundaryValues({
  minimum,
  maximum,
  maxLength,
}: JsonSchema): unknown[] {
  return [
    minimum === undefined ? [] : [minimum - 1, minimum],
    maximum === undefined ? [] : [maximum, maximum + 1],
    maxLength === undefined
      ? []
      : ['अ'.repeat(maxLength), 'x'.repeat(maxLength + 1)],
  ].flat();
}

/** Copies of the valid value in which one part, at any depth, is replaced by an invalid or extreme one. */
export function listMutations(
  unresolvedSchema: JsonSchema,
  knownValues: KnownValues,
  name = '',
): unknown[] {
  const schema = resolveSchema(unresolvedSchema);
  const validValue = createValidValue(schema, knownValues, name);
  const commonValues = [
    validValue,
    ...WRONG_TYPE_VALUES,
    ...listBoundaryValues(schema),
  ];
  switch (schema.type) {
    case 'object':
      return commonValues.concat(
        Object.entries(schema.properties ?? {}).flatMap(([key, property]) =>
          listMutations(property, knownValues, key).map(value => ({
            ...Object(validValue),
            [key]: value,
          })),
        ),
      );
    case 'array': {
      const item = createValidValue(schema.items ?? {}, knownValues);
      const maxItems = schema.maxItems ?? 1000;
      return commonValues.concat(
        [2, maxItems, maxItems + 1].map(length => Array(length).fill(item)),
        listMutations(schema.items ?? {}, knownValues).map(value => [value]),
      );
    }
    case 'integer':
    case 'number':
      return commonValues.concat(EDGE_CASE_NUMBERS);
    case 'boolean':
      return commonValues.concat(false);
    default:
      return commonValues.concat(
        schema.enum ??
          EDGE_CASE_STRINGS_BY_FORMAT[schema.format ?? ''] ??
          EDGE_CASE_STRINGS,
      );
  }
}
