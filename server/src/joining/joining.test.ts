import {inviteRoutes, requestRoutes, walletRoutes} from '@feltside/contract';
import {describe, expect, vi} from 'vitest';
import {fetchNotificationPayloads} from '../../../test/support/fetchNotificationPayloads';
import {
  createTableInvite,
  joinClub,
  resolveJoinRequest,
} from '../../../test/support/inviteScenarios';
import {test} from '../../../test/support/serverTest';
import {fetchBalance} from '../../../test/support/tableScenarios';
import {DAY_MS} from '../clock';

/** A guest who has followed an invite and asked to join a private club. */
async function createJoinRequest(server, profile = {}) {
  const {club, invite} = await createTableInvite(server, {isPrivate: true});
  const guest = await server.createUser({displayName: 'Sam', ...profile});
  await joinClub(guest, club, invite.code);
  return {club, invite, guest};
}

describe('joining', () => {
  test.for([
    {isPrivate: false, expectedStatus: 'active'},
    {isPrivate: true, expectedStatus: 'requested'},
  ])('isPrivate $isPrivate gives $expectedStatus', async (row, {server}) => {
    const club = await server.createClub({isPrivate: row.isPrivate});

    const membership = await joinClub(await server.createUser(), club);

    expect(membership).toEqual({role: 'player', status: row.expectedStatus});
  });

  test('a manager who joins again stays a manager', async ({server}) => {
    const club = await server.createClub();

    expect(await joinClub(club.manager, club)).toEqual({role: 'manager', status: 'active'});
  });

  test.for(['removed', 'rejected'])(
    'a %s user needs approval at a public club, and returns as a player',
    async (status, {server}) => {
      const club = await server.createClub();
      const user = await server.createMember(club, {status, role: 'manager'});

      expect(await joinClub(user, club)).toEqual({role: 'player', status: 'requested'});
    },
  );

  test('parallel requests notify the manager once', async ({server}) => {
    const club = await server.createClub({isPrivate: true});
    const guest = await server.createUser();

    await Promise.all([1, 2, 3, 4].map(() => joinClub(guest, club)));

    expect(await fetchNotificationPayloads(club.manager)).toEqual([
      {
        type: 'join_requested',
        link: `/clubs/${club.id}/requests`,
        values: {clubName: 'River Room'},
      },
    ]);
  });

  test("another club's invite is refused", async ({server}) => {
    const {invite} = await createTableInvite(server);

    const request = joinClub(await server.createUser(), await server.createClub(), invite.code);

    await expect(request).rejects.toMatchObject({code: 'invite_unknown'});
  });

  test('a rejected user can ask again only after a day', async ({server}) => {
    const {club, guest} = await createJoinRequest(server);
    await resolveJoinRequest(club, guest, 'rejected');

    await expect(joinClub(guest, club)).rejects.toMatchObject({code: 'join_request_too_soon'});
    await server.advanceClock(DAY_MS);
    await expect(joinClub(guest, club)).resolves.toMatchObject({status: 'requested'});
  });
});

describe('answering a request', () => {
  test('the manager sees who invited', async ({server}) => {
    const {club} = await createJoinRequest(server);

    const inbox = await club.manager.call(requestRoutes.getInbox, {params: {clubId: club.id}});

    expect(inbox.sections.joinRequests).toMatchObject([
      {user: {displayName: 'Sam'}, inviterName: 'Marta'},
    ]);
  });

  test('parallel approvals credit the opening chips once', async ({server}) => {
    const {club, guest} = await createJoinRequest(server);

    await Promise.allSettled([1, 2, 3].map(() => resolveJoinRequest(club, guest, 'approved', 500)));

    expect(await fetchBalance(guest)).toBe(500);
  });

  test('a rejection admits nobody', async ({server}) => {
    const {club, guest} = await createJoinRequest(server);

    await resolveJoinRequest(club, guest, 'rejected', 500);

    expect(await guest.call(walletRoutes.list)).toEqual([]);
  });

  test('a decision cannot change an active membership', async ({server}) => {
    const club = await server.createClub();

    const request = resolveJoinRequest(club, club.manager, 'rejected');

    await expect(request).rejects.toMatchObject({code: 'request_already_resolved'});
  });

  test('a guest cannot approve their own request', async ({server}) => {
    const {club, guest} = await createJoinRequest(server);

    const request = resolveJoinRequest({...club, manager: guest}, guest, 'approved');

    await expect(request).rejects.toMatchObject({code: 'manager_required'});
  });

  test.for(['approved', 'rejected'])(
    'the notification of a request that is %s leads to the invite',
    async (decision, {server}) => {
      const {club, invite, guest} = await createJoinRequest(server);

      await resolveJoinRequest(club, guest, decision);

      expect(await fetchNotificationPayloads(guest)).toMatchObject([
        {type: `join_${decision}`, link: invite.path},
      ]);
    },
  );

  test('the notification leads to the club once the invite is revoked', async ({server}) => {
    const {club, invite, guest} = await createJoinRequest(server);
    await club.manager.call(inviteRoutes.revoke, {params: {code: invite.code}});

    await resolveJoinRequest(club, guest, 'approved');

    expect(await fetchNotificationPayloads(guest)).toMatchObject([{link: `/clubs/${club.id}`}]);
  });

  test("an approval is e-mailed in the guest's language, with the link", async ({server}) => {
    const {club, invite, guest} = await createJoinRequest(server, {language: 'es'});

    await resolveJoinRequest(club, guest, 'approved');

    expect(server.outbox.mails[0]).toEqual({
      to: guest.email,
      subject: 'Ya eres miembro de River Room',
      text: expect.stringContaining(invite.url),
    });
  });

  test('a mail failure is logged and does not undo the approval', async ({server}) => {
    const {club, guest} = await createJoinRequest(server);
    vi.spyOn(server.outbox, 'sendMail').mockRejectedValueOnce(new Error('Connection refused'));
    const logError = vi.spyOn(server.context.logger, 'error').mockReturnValueOnce();

    await resolveJoinRequest(club, guest, 'approved', 500);

    expect(await fetchBalance(guest)).toBe(500);
    expect(logError).toHaveBeenCalledOnce();
  });
});
