import { useSearchParams } from 'react-router';
import { z } from 'zod';
import { CURSOR_PARAM } from './usePaging';

type FilterSchemas = Record<string, z.ZodType<string | number>>;

export type Filters<Shape extends FilterSchemas> = {
  [Name in keyof Shape]?: z.output<Shape[Name]>;
};

export const classLevelFilterSchema = z.coerce.number().int().min(1).max(10);

export function hasActiveFilter(filters: object): boolean {
  return Object.values(filters).some(value => value !== undefined);
}

/** Keeps filters in the URL. An absent or invalid value is undefined, and a change returns to the first page. */
export function useUrlFilters<Shape extends FilterSchemas>(
  schemas: Shape,
): [Filters<Shape>, (changes: Filters<Shape>) => void] {
  const [searchParams, setSearchParams] = useSearchParams();
  const entries = Object.entries(schemas).map(([name, schema]) => [
    name,
    schema.safeParse(searchParams.get(name) ?? undefined).data,
  ]);

  function setFilters(changes: Filters<Shape>): void {
    const nextParams = new URLSearchParams(searchParams);
    nextParams.delete(CURSOR_PARAM);
    for (const [name, value] of Object.entries(changes)) {
      if (value === undefined || value === '') {
        nextParams.delete(name);
      } else {
        nextParams.set(name, String(value));
      }
    }
    // Without flushSync the update is a transition, and a second change could start from the previous parameters.
    setSearchParams(nextParams, {
      replace: true,
      preventScrollReset: true,
      flushSync: true,
    });
  }

  return [Object.fromEntries(entries), setFilters];
}
