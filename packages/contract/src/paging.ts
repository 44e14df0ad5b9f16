import * as z from 'zod';

export const PAGE_SIZE = 30;

/** `cursor` is the previous page's `nextCursor`. */
export const pageQuerySchema = z.object({cursor: z.string().max(400).optional()});

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createPageSchema<Item extends z.ZodType>(itemSchema: Item) {
  return z.object({items: z.array(itemSchema), nextCursor: z.string().nullable()});
}
