import { z } from 'zod';

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** The cursor is the offset of the page's first row. Clients treat it as opaque. */
export const pageQuerySchema = z.object({
  cursor: z
    .string()
    .regex(/^\d{1,9}$/, 'expected the nextCursor of the previous page')
    .default('0')
    .transform(Number),
  limit: z.coerce.number().int().min(1).max(200).default(50),
});

export type PageQuery = z.output<typeof pageQuerySchema>;

export function createListSchema<Item extends z.ZodType>(
  itemSchema: Item,
): z.ZodObject<{
  items: z.ZodArray<Item>;
  nextCursor: z.ZodNullable<z.ZodString>;
}> {
  return z.object({
    items: z.array(itemSchema),
    nextCursor: z.string().nullable(),
  });
}

/** A list that is always short enough for one page. */
export function createSinglePage<Item>(items: Item[]): Page<Item> {
  return { items, nextCursor: null };
}

/** Selects one row more than the page holds, to learn whether another page follows. */
export async function loadPage<Item>(
  { cursor, limit }: PageQuery,
  selectRows: (limit: number, offset: number) => Promise<Item[]>,
): Promise<Page<Item>> {
  const rows = await selectRows(limit + 1, cursor);
  return {
    items: rows.slice(0, limit),
    nextCursor: rows.length > limit ? String(cursor + limit) : null,
  };
}
