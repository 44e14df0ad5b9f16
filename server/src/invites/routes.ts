import {inviteRoutes} from '@feltside/contract';
import type {Context} from '../context';
import {RATE_LIMITS} from '../http/limits';
import type {Router} from '../http/router';
import {getInvitation} from './invitations';
import {findOrCreateInviteLink, listClubInviteLinks, revokeInviteLink} from './inviteLinks';

export function registerInviteRoutes(router: Router, context: Context): void {
  router.add(inviteRoutes.create, ({user, body}) => findOrCreateInviteLink(context, user.id, body));

  router.add(
    inviteRoutes.get,
    ({user, params}) => getInvitation(context, params.code, user?.id ?? null),
    {rateLimit: RATE_LIMITS.inviteLookup},
  );

  router.add(
    inviteRoutes.revoke,
    ({user, params}) => revokeInviteLink(context, params.code, user.id),
    {rateLimit: RATE_LIMITS.inviteLookup},
  );

  router.add(inviteRoutes.listByClub, ({user, params, query}) =>
    listClubInviteLinks(context, {...params, ...query, managerId: user.id}),
  );
}
