import {randomInt, randomUUID} from 'node:crypto';
import {
  accountRoutes,
  bookingRoutes,
  clubDirectoryRoutes,
  clubLedgerRoutes,
  clubProfileRoutes,
  handRoutes,
  inviteRoutes,
  joinRoutes,
  memberRoutes,
  requestRoutes,
  reviewRoutes,
  walletRoutes,
} from '@feltside/contract';
import {expect} from 'vitest';
import {seedClub} from '../../../dev/server/seed/factories';
import {connectSocket, waitForEvent} from '../../../test/support/connectSocket';
import {createPhonePhoto, uploadImage} from '../../../test/support/photos';
import {findColumnsContaining} from '../../../test/support/searchDatabase';
import {test} from '../../../test/support/serverTest';
import {startHeadsUpHand} from '../../../test/support/tableScenarios';
import {
  createTournament,
  playAllIn,
  startTournament,
} from '../../../test/support/tournamentScenarios';
import {createAuthSession} from './authSessions';
import {hashSecret} from './hashSecret';

const deleteAccount = user => user.call(accountRoutes.deleteUser);

const fetchChipTotals = club =>
  club.manager.call(clubLedgerRoutes.getTotals, {params: {clubId: club.id}});

/** Gives `user` a name, phone and photo that no other test shares. Returns their stored forms. */
async function savePersonalData(server, user) {
  const displayName = `Zoë ${randomUUID().slice(0, 8)}`;
  const nationalPhone = `6${randomInt(1e7, 1e8)}`;
  const photo = await uploadImage(server, user, await createPhonePhoto());
  const {profile} = await user.call(accountRoutes.saveProfile, {
    body: {
      ...user.profile,
      displayName,
      phone: `+34${nationalPhone}`,
      photoId: photo.id,
      isAdult: true,
    },
  });
  return {
    profile,
    texts: [user.email, hashSecret(user.email), displayName, nationalPhone, photo.id],
  };
}

async function useEveryFeature(server, club, user, displayName) {
  const params = {clubId: club.id};
  const event = await server.createEvent(club);
  const privateClub = await server.createClub({isPrivate: true});
  const booking = await user.call(bookingRoutes.reserve, {params: {eventId: event.id}});
  await user.call(bookingRoutes.startPayment, {params: {bookingId: booking.id}});
  await user.call(walletRoutes.requestChips, {params, body: {amount: 500}});
  await user.call(reviewRoutes.save, {params, body: {stars: 5, text: `Ask for ${displayName}`}});
  await user.call(inviteRoutes.create, {body: {type: 'club', id: club.id}});
  await user.call(joinRoutes.join, {params: {clubId: privateClub.id}, body: {}});
  await server.call(accountRoutes.sendCode, {body: {email: user.email}});
  await club.manager.call(memberRoutes.adjustWallet, {
    params: {...params, userId: user.id},
    body: {kind: 'credit', amount: 100, note: `For ${displayName}`, requestId: randomUUID()},
  });
}

test('no column keeps the e-mail, phone, name or photo', async ({server}) => {
  const club = await server.createClub();
  const user = await server.createMember(club);
  const {profile, texts} = await savePersonalData(server, user);
  await useEveryFeature(server, club, user, profile.displayName);
  expect(await findColumnsContaining(server, texts)).toEqual(
    expect.arrayContaining(['images.id', 'ledger_entries.note', 'reviews.text', 'users.phone']),
  );

  await deleteAccount(user);

  expect(await findColumnsContaining(server, texts)).toEqual([]);
});

test('no column keeps personal data during or after an all-in hand', async ({server}) => {
  const {tableId, ana, ben} = await startHeadsUpHand(server);
  const {texts} = await savePersonalData(server, ana);
  await ana.player.play(tableId, 400);
  expect(await findColumnsContaining(server, texts)).toContain('tables.state');

  await deleteAccount(ana);
  expect(await findColumnsContaining(server, texts)).toEqual([]);

  await ben.player.play(tableId, 'call');
  await server.advanceTableUntil(tableId, table => !table.hand);
  expect(await findColumnsContaining(server, texts)).toEqual([]);
});

test('no column keeps personal data during a tournament', async ({server}) => {
  const {entrants, tables} = await startTournament(server, 3);
  const {texts} = await savePersonalData(server, entrants[0]);
  await server.advanceTableUntil(tables[0].id, table => table.hand);
  expect(await findColumnsContaining(server, texts)).toContain('tables.state');

  await deleteAccount(entrants[0]);

  expect(await findColumnsContaining(server, texts)).toEqual([]);
});

test("no column keeps the phone and photo of a closed club's manager", async ({server}) => {
  const user = await server.createUser();
  const {profile, texts} = await savePersonalData(server, user);
  const logo = await uploadImage(server, user, await createPhonePhoto());
  const club = await seedClub(server.context, user.id, {phone: profile.phone, logoId: logo.id});
  await user.call(clubProfileRoutes.close, {params: {clubId: club.id}});

  await deleteAccount(user);

  expect(await findColumnsContaining(server, [...texts, logo.id])).toEqual([]);
});

test("a player who gives a club's phone as their own does not erase it", async ({server}) => {
  const club = await server.createClub();

  await deleteAccount(await server.createMember(club, {phone: club.phone}));

  const {profile} = await club.manager.call(clubProfileRoutes.get, {params: {clubId: club.id}});
  expect(profile.phone).toBe('+54 11 5555 0120');
});

test('an all-in hand is played out and cashed out', async ({server}) => {
  const {club, tableId, ana, ben} = await startHeadsUpHand(server);
  await ana.player.play(tableId, 400);

  await deleteAccount(ana);
  await ben.player.play(tableId, 'call');
  await server.advanceTableUntil(tableId, table => !table.hand);

  expect(await fetchChipTotals(club)).toMatchObject({issued: 2000, inWallets: 2000, onTables: 0});
});

test("another player's history opens, without the name", async ({server}) => {
  const {tableId, ana, ben} = await startHeadsUpHand(server);
  const {sessionId} = ben.player.views.get(tableId).me;

  await deleteAccount(ana);
  await server.advanceTableUntil(tableId, table => !table.hand);

  const {items} = await ben.call(handRoutes.listBySession, {params: {sessionId}, query: {}});
  expect(new Set(items[0].players.map(player => player.name))).toEqual(new Set([null, 'Ben']));
});

test('a tournament stack stays in play and pays the blinds', async ({server}) => {
  const {
    entrants,
    tables: [table],
  } = await startTournament(server, 2);
  const [leaver, opponent] = entrants;

  await deleteAccount(leaver);
  await playAllIn(server, table, opponent, []);

  const {seats} = opponent.player.views.get(table.id);
  expect(seats.find(seat => seat.userId === leaver.id).stack).toBeOneOf([990, 995]);
});

test('a registration is withdrawn', async ({server}) => {
  const {club, entrants} = await createTournament(server, 2);
  await deleteAccount(entrants[0]);
  expect(await fetchChipTotals(club)).toMatchObject({inPrizePools: 100});
});

test.for([
  {kind: 'pending', buyIn: 5000},
  {kind: 'free', buyIn: 0},
])("a guest's $kind booking releases its seat", async ({buyIn}, {server}) => {
  const event = await server.createEvent(await server.createClub(), {seatsTotal: 1, buyIn});
  const reserveSeat = user => user.call(bookingRoutes.reserve, {params: {eventId: event.id}});
  const guest = await server.createUser();
  await reserveSeat(guest);

  await deleteAccount(guest);

  expect(await reserveSeat(await server.createUser())).toMatchObject({event: {seatsTaken: 1}});
});

test("a join request leaves the manager's inbox", async ({server}) => {
  const club = await server.createClub({isPrivate: true});
  const params = {clubId: club.id};
  const user = await server.createUser();
  await user.call(joinRoutes.join, {params, body: {}});

  await deleteAccount(user);

  const {sections} = await club.manager.call(requestRoutes.getInbox, {params});
  expect(sections.joinRequests).toEqual([]);
});

test("a review leaves the club's rating", async ({server}) => {
  const club = await server.createClub();
  const params = {clubId: club.id};
  const user = await server.createMember(club);
  await user.call(reviewRoutes.save, {params, body: {stars: 1, text: ''}});

  await deleteAccount(user);

  expect(await club.manager.call(clubDirectoryRoutes.get, {params})).toMatchObject({
    ratingCount: 0,
  });
});

test('the token is refused', async ({server}) => {
  const user = await server.createUser();
  await deleteAccount(user);
  await expect(user.call(accountRoutes.getUser)).rejects.toMatchObject({status: 401});
});

test("another device's socket is closed and cannot reconnect", async ({server}) => {
  const user = await server.createUser();
  const {token} = await createAuthSession(server.context, user.email);
  const disconnection = waitForEvent(await connectSocket(server.url, token), 'disconnect');

  await deleteAccount(user);

  expect(await disconnection).toBe('io server disconnect');
  await expect(connectSocket(server.url, token)).rejects.toThrow('unauthenticated');
});

test('the same e-mail signs up as a new user', async ({server}) => {
  const user = await server.createUser();
  await deleteAccount(user);

  const session = await createAuthSession(server.context, user.email);

  expect(session.user.id).not.toBe(user.id);
});

test('the last manager of a club is refused', async ({server}) => {
  const {id, manager} = await server.createClub();

  await expect(deleteAccount(manager)).rejects.toMatchObject({code: 'last_manager'});

  expect(await manager.call(accountRoutes.listSoleManagedClubs)).toMatchObject([{id}]);
});

test('a club that was handed over keeps its logo', async ({server}) => {
  const user = await server.createUser();
  const logo = await uploadImage(server, user, await createPhonePhoto());
  const club = await seedClub(server.context, user.id, {logoId: logo.id});
  await server.createMember(club, {role: 'manager'});

  await deleteAccount(user);

  expect((await fetch(server.url + logo.url)).status).toBe(200);
});
