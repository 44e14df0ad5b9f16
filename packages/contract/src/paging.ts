import * as z from 'zod';

export const PAGE_SIZE = 30;

/** Fits a member's name as a sort key, which NFKD can make 18 times as long. */
const MAX_CURSOR_LENGTH = 2000;

/** `cursor` is the previous page's `nextCursor`. */
export const pageQuerySchema = z.object({cursor: z.string().max(MAX_CURSOR_LENGTH).optional()});

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createPageSchema<Item extends z.ZodType>(itemSchema: Item) {
  return z.object({items: z.array(itemSchema), nextCursor: z.string().nullable()});
}
