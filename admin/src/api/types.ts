import type { components } from '../../../src/services/api/schema';

export type Schemas = components['schemas'];

export interface ListPage<Item> {
  items: Item[];
  nextCursor: string | null;
}
