import type {ResourceName} from '@feltside/contract';
import type {Context} from '../context';
import {getUserRoom} from './rooms';

/** After the commit, tells the users' devices to fetch `resource` again. */
export function publishChange(context: Context, userIds: string[], resource: ResourceName): void {
  // Socket.IO treats an empty room list as a broadcast to every socket.
  if (userIds.length > 0) {
    context.afterCommit(() =>
      context.io.to(userIds.map(getUserRoom)).emit('resource:changed', resource),
    );
  }
}
