import * as z from 'zod';

/** A user as a club's managers see them. A deleted account has an empty name. */
export const requesterSchema = z.object({
  id: z.uuid(),
  displayName: z.string(),
  photoUrl: z.string().nullable(),
});
export type Requester = z.infer<typeof requesterSchema>;
