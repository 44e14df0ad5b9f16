import {extractInviteCode, inviteRoutes, PAGE_SIZE, tableRoutes} from '@feltside/contract';
import {eq} from 'drizzle-orm';
import {describe, expect} from 'vitest';
import {createInvite, createTableInvite, fillTable} from '../../../test/support/inviteScenarios';
import {test} from '../../../test/support/serverTest';
import {getDate} from '../clock';
import {clubs} from '../clubs/schema';
import {generateInviteCode} from './generateInviteCode';

const fetchInvitation = (client, {code}) => client.call(inviteRoutes.get, {params: {code}});
const revokeInvite = (user, {code}) => user.call(inviteRoutes.revoke, {params: {code}});
const listInvites = (user, club, cursor) =>
  user.call(inviteRoutes.listByClub, {params: {clubId: club.id}, query: {cursor}});

describe('creating a link', () => {
  test('the link is the public URL with the code', async ({server}) => {
    const {invite} = await createTableInvite(server);

    expect(invite.url).toBe(`${server.url}/i/${invite.code}`);
  });

  test('every generated code is found again inside a sentence', () => {
    const codes = Array.from({length: 2000}, generateInviteCode);

    expect(codes.map(code => extractInviteCode(`Use ${code} tonight`))).toEqual(codes);
  });

  test("a club created with a private event's id does not reveal its name", async ({server}) => {
    const event = await server.createEvent(await server.createClub({isPrivate: true}));
    const club = await server.createClub({id: event.id, name: 'Other Club'});

    expect((await createInvite(club.manager, 'club', club)).targetName).toBe('Other Club');
  });

  test('a user gets the same link to a target each time', async ({server}) => {
    const club = await server.createClub();

    const links = await Promise.all([1, 2, 3].map(() => createInvite(club.manager, 'club', club)));

    expect(new Set(links.map(link => link.code)).size).toBe(1);
  });

  test("a non-member can share a public club's event", async ({server}) => {
    const event = await server.createEvent(await server.createClub());

    const invite = await createInvite(await server.createUser(), 'event', event);

    expect(invite.targetName).toBe('Friday Deepstack');
  });

  test.for(['table', 'event', 'club'])(
    'a non-member cannot link to a private %s',
    async (type, {server}) => {
      const {club, table} = await createTableInvite(server, {isPrivate: true});
      const targets = {club, table, event: await server.createEvent(club)};

      const request = createInvite(await server.createUser(), type, targets[type]);

      await expect(request).rejects.toMatchObject({code: 'membership_required'});
    },
  );
});

describe('looking up a link', () => {
  test('a member of a private club gets the table', async ({server}) => {
    const {club, table, invite} = await createTableInvite(server, {isPrivate: true});

    const {destination} = await fetchInvitation(await server.createMember(club), invite);

    expect(destination).toMatchObject({availability: 'open', table: {id: table.id}});
  });

  test.for(['requested', 'rejected', 'removed'])(
    "a %s user gets nothing of a private club's table",
    async (status, {server}) => {
      const {club, invite} = await createTableInvite(server, {isPrivate: true});

      const invitation = await fetchInvitation(await server.createMember(club, {status}), invite);

      expect(invitation).toMatchObject({membershipStatus: status, destination: null});
    },
  );

  test('a visitor gets only the inviter and the private club', async ({server}) => {
    const {invite} = await createTableInvite(server, {isPrivate: true});

    expect(await fetchInvitation(server, invite)).toEqual({
      targetType: 'table',
      inviterName: 'Marta',
      club: expect.objectContaining({name: 'River Room'}),
      membershipStatus: null,
      destination: null,
    });
  });

  test('the code may have any case and trailing punctuation', async ({server}) => {
    const {invite} = await createTableInvite(server);

    const invitation = await fetchInvitation(server, {code: `${invite.code.toLowerCase()}).`});

    expect(invitation.inviterName).toBe('Marta');
  });

  test.for(['000000000000', 'short', '\0', "'; --"])('%j is unknown', async (code, {server}) => {
    await expect(fetchInvitation(server, {code})).rejects.toMatchObject({code: 'invite_unknown'});
  });

  test('a full table is full only to those without a seat at it', async ({server}) => {
    const {club, table, invite} = await createTableInvite(server);
    const [seatedMember] = await fillTable(server, club, table);

    const unseated = await fetchInvitation(club.manager, invite);
    const seated = await fetchInvitation(seatedMember, invite);

    expect(unseated.destination.availability).toBe('table_full');
    expect(seated.destination.availability).toBe('open');
  });

  test('a closed table is reported', async ({server}) => {
    const {club, table, invite} = await createTableInvite(server);
    await club.manager.call(tableRoutes.close, {params: {tableId: table.id}});

    const {destination} = await fetchInvitation(server, invite);

    expect(destination.availability).toBe('table_closed');
  });

  test.for([
    ['running', 'open'],
    ['finished', 'event_finished'],
    ['cancelled', 'event_cancelled'],
  ])('a %s event is reported as %s', async ([status, expectedAvailability], {server}) => {
    const club = await server.createClub();
    const event = await server.createEvent(club, {status});
    const invite = await createInvite(club.manager, 'event', event);

    const {destination} = await fetchInvitation(server, invite);

    expect(destination.availability).toBe(expectedAvailability);
  });

  test('a closed club is reported', async ({server}) => {
    const {club, invite} = await createTableInvite(server);
    await server.context.database
      .update(clubs)
      .set({closedAt: getDate(server.clock)})
      .where(eq(clubs.id, club.id));

    const lookup = fetchInvitation(server, invite);

    await expect(lookup).rejects.toMatchObject({code: 'invite_club_closed'});
  });
});

describe('revoking a link', () => {
  test.for(['creator', 'manager'])('its %s can revoke it', async (role, {server}) => {
    const club = await server.createClub();
    const users = {creator: await server.createMember(club), manager: club.manager};
    const invite = await createInvite(users.creator, 'club', club);

    await revokeInvite(users[role], invite);

    await expect(fetchInvitation(server, invite)).rejects.toMatchObject({code: 'invite_revoked'});
  });

  test('another member cannot revoke it', async ({server}) => {
    const {club, invite} = await createTableInvite(server);

    const request = revokeInvite(await server.createMember(club), invite);

    await expect(request).rejects.toMatchObject({code: 'manager_required'});
  });

  test('the next link to the target has a new code', async ({server}) => {
    const {club, table, invite} = await createTableInvite(server);
    await revokeInvite(club.manager, invite);

    const nextInvite = await createInvite(club.manager, 'table', table);

    expect(nextInvite.code).not.toBe(invite.code);
  });
});

describe("listing a club's links", () => {
  test('a manager pages through the active links, newest first', async ({server}) => {
    const {club, invite: revokedInvite} = await createTableInvite(server);
    await revokeInvite(club.manager, revokedInvite);
    const expectedCodes = [];
    for (let index = 0; index <= PAGE_SIZE; index += 1) {
      const invite = await createInvite(club.manager, 'event', await server.createEvent(club));
      expectedCodes.unshift(invite.code);
    }

    const firstPage = await listInvites(club.manager, club);
    const secondPage = await listInvites(club.manager, club, firstPage.nextCursor);

    expect([...firstPage.items, ...secondPage.items].map(link => link.code)).toEqual(expectedCodes);
  });

  test('a member cannot list them', async ({server}) => {
    const club = await server.createClub();

    const request = listInvites(await server.createMember(club), club);

    await expect(request).rejects.toMatchObject({code: 'manager_required'});
  });
});
