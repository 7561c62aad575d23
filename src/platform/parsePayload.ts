import * as v from 'valibot';

/** Accepts a value or its JSON. Returns null for anything else, since a URL or another app's intent can supply it. */
export function parsePayload<Payload>(
  schema: v.GenericSchema<unknown, Payload>,
  input: unknown,
): Payload | null {
  const result = v.safeParse(
    v.union([schema, v.pipe(v.string(), v.parseJson(), schema)]),
    input,
  );
  return result.success ? result.output : null;
}
