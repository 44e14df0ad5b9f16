import * as z from 'zod';

/** The fields that identify a user inside another resource. A deleted account has an empty name. */
export const userReferenceSchema = z.object({
  id: z.uuid(),
  displayName: z.string(),
  photoUrl: z.string().nullable(),
});
export type UserReference = z.infer<typeof userReferenceSchema>;
