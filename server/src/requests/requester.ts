import {getImageUrl, type Requester} from '@feltside/contract';
import {users} from '../accounts/schema';

/** The selection that `toRequester` takes. */
export const requesterColumns = {
  id: users.id,
  displayName: users.displayName,
  photoId: users.photoId,
};

export function toRequester(
  user: Pick<typeof users.$inferSelect, keyof typeof requesterColumns>,
): Requester {
  return {id: user.id, displayName: user.displayName ?? '', photoUrl: getImageUrl(user.photoId)};
}
