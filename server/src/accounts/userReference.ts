import {getImageUrl, type UserReference} from '@feltside/contract';
import {users} from '../accounts/schema';

/** The selection that `toUserReference` takes. */
export const userReferenceColumns = {
  id: users.id,
  displayName: users.displayName,
  photoId: users.photoId,
};

export function toUserReference(
  user: Pick<typeof users.$inferSelect, keyof typeof userReferenceColumns>,
): UserReference {
  return {id: user.id, displayName: user.displayName ?? '', photoUrl: getImageUrl(user.photoId)};
}
