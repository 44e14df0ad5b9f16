import {requestRoutes} from '@feltside/contract';
import type {Context} from '../context';
import type {Router} from '../http/router';
import {getInbox} from './inbox';

export function registerRequestRoutes(router: Router, context: Context): void {
  router.add(requestRoutes.getInbox, ({user, params}) => getInbox(context, params.clubId, user.id));
}
