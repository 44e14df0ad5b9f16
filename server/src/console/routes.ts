import {
  clubLedgerRoutes,
  clubProfileRoutes,
  eventEditorRoutes,
  memberRoutes,
} from '@feltside/contract';
import {getDate} from '../clock';
import {runAsManager} from '../clubs/lockClub';
import {requireManager} from '../clubs/memberships';
import {listTimeZones} from '../clubs/timeZone';
import {runTransaction, type Context} from '../context';
import {lockClubEvent} from '../events/eventRows';
import type {Router} from '../http/router';
import {cancelEvent} from './cancelEvent';
import {closeClub} from './closeClub';
import {listClubEvents} from './clubEventList';
import {getChipTotals, listClubLedgerEntries} from './clubLedger';
import {getManagedClub, saveClubProfile} from './clubProfile';
import {getMember, listMembers} from './memberList';
import {adjustWallet, leaveClub, removeMember, setMemberRole} from './members';
import {saveEvent} from './saveEvent';

function registerProfileRoutes(router: Router, context: Context): void {
  router.add(clubProfileRoutes.get, async ({user, params: {clubId}}) => {
    await requireManager(context, clubId, user.id);
    return getManagedClub(context, clubId);
  });

  router.add(clubProfileRoutes.save, ({user, params: {clubId}, body}) =>
    runTransaction(context, transaction =>
      saveClubProfile(transaction, {clubId, userId: user.id}, body),
    ),
  );

  router.add(clubProfileRoutes.close, ({user, params: {clubId}}) =>
    runAsManager(context, {clubId, managerId: user.id}, (transaction, club) =>
      closeClub(transaction, club, user.id),
    ),
  );

  router.add(clubProfileRoutes.listTimeZones, async () => listTimeZones(getDate(context.clock)));
}

function registerMemberRoutes(router: Router, context: Context): void {
  router.add(memberRoutes.list, async ({user, params: {clubId}, query}) => {
    await requireManager(context, clubId, user.id);
    return listMembers(context, {...query, clubId});
  });

  router.add(memberRoutes.get, async ({user, params: {clubId, userId}}) => {
    await requireManager(context, clubId, user.id);
    return getMember(context, clubId, userId);
  });

  router.add(memberRoutes.setRole, ({user, params: {clubId, userId}, body: {role}}) =>
    runAsManager(context, {clubId, managerId: user.id}, (transaction, club) =>
      setMemberRole(transaction, club, {userId, role}),
    ),
  );

  router.add(memberRoutes.remove, ({user, params: {clubId, userId}}) =>
    runAsManager(context, {clubId, managerId: user.id}, (transaction, club) =>
      removeMember(transaction, club, userId),
    ),
  );

  router.add(memberRoutes.leave, ({user, params: {clubId}}) =>
    runTransaction(context, transaction => leaveClub(transaction, {clubId, userId: user.id})),
  );

  router.add(memberRoutes.adjustWallet, ({user, params: {clubId, userId}, body}) =>
    runAsManager(context, {clubId, managerId: user.id}, (transaction, club) =>
      adjustWallet(transaction, club, {...body, userId, actorId: user.id}),
    ),
  );
}

function registerLedgerRoutes(router: Router, context: Context): void {
  router.add(clubLedgerRoutes.getTotals, async ({user, params: {clubId}}) => {
    await requireManager(context, clubId, user.id);
    return getChipTotals(context, clubId);
  });

  router.add(clubLedgerRoutes.listEntries, async ({user, params: {clubId}, query}) => {
    await requireManager(context, clubId, user.id);
    return listClubLedgerEntries(context, {...query, clubId});
  });
}

function registerEventEditorRoutes(router: Router, context: Context): void {
  router.add(eventEditorRoutes.list, async ({user, params: {clubId}, query}) => {
    await requireManager(context, clubId, user.id);
    return listClubEvents(context, {...query, clubId});
  });

  router.add(eventEditorRoutes.save, ({user, params: {clubId, eventId}, body}) =>
    runAsManager(context, {clubId, managerId: user.id}, (transaction, club) =>
      saveEvent(transaction, club, {...body, eventId}),
    ),
  );

  router.add(eventEditorRoutes.cancel, ({user, params: {clubId, eventId}}) =>
    runAsManager(context, {clubId, managerId: user.id}, async (transaction, club) =>
      cancelEvent(transaction, await lockClubEvent(transaction, club.id, eventId), user.id),
    ),
  );
}

export function registerConsoleRoutes(router: Router, context: Context): void {
  registerProfileRoutes(router, context);
  registerMemberRoutes(router, context);
  registerLedgerRoutes(router, context);
  registerEventEditorRoutes(router, context);
}
