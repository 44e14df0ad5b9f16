import {memberRoutes, PAGE_SIZE, tournamentRoutes} from '@feltside/contract';
import {eq} from 'drizzle-orm';
import {expect} from 'vitest';
import {joinClub} from '../../../test/support/inviteScenarios';
import {test} from '../../../test/support/serverTest';
import {fetchBalance} from '../../../test/support/tableScenarios';
import {
  createTournament,
  fetchBalances,
  fetchTournament,
  registerUser,
  startTournament,
} from '../../../test/support/tournamentScenarios';
import {events} from '../events/schema';

function unregisterUser(user, event) {
  return user.call(tournamentRoutes.unregister, {params: {eventId: event.id}});
}

function leaveClub(user, club) {
  return user.call(memberRoutes.leave, {params: {clubId: club.id}});
}

test('repeated registrations debit the buy-in once', async ({server}) => {
  const {club, event} = await createTournament(server, 0);
  const ana = await server.createMember(club, {chips: 1000});

  await Promise.all([registerUser(ana, event), registerUser(ana, event)]);

  expect(await fetchBalance(ana)).toBe(900);
  expect((await fetchTournament(ana, event)).event.seatsTaken).toBe(1);
});

test('repeated unregistrations refund the buy-in once', async ({server}) => {
  const {event, entrants} = await createTournament(server, 1);
  const [ana] = entrants;

  await Promise.all([unregisterUser(ana, event), unregisterUser(ana, event)]);

  expect(await fetchBalance(ana)).toBe(1000);
  expect(await fetchTournament(ana, event)).toMatchObject({myEntry: null, event: {seatsTaken: 0}});
});

test('a refund is the amount paid, also after the buy-in was edited', async ({server}) => {
  const {event, entrants} = await createTournament(server, 1);
  await server.context.database.update(events).set({buyIn: 500}).where(eq(events.id, event.id));

  await unregisterUser(entrants[0], event);

  expect(await fetchBalance(entrants[0])).toBe(1000);
});

test.for([
  {code: 'insufficient_chips', member: {chips: 99}},
  {code: 'membership_required', member: {chips: 1000, status: 'requested'}},
  {code: 'tournament_full', values: {seatsTotal: 2}},
  {code: 'registration_closed', values: {type: 'sitgo', seatsTotal: 2}},
  {code: 'buy_in_changed', shownBuyIn: 50},
])('a registration is refused with $code', async (refusal, {server}) => {
  const {code, member = {chips: 1000}, values, shownBuyIn = 100} = refusal;
  const {club, event} = await createTournament(server, 2, values);
  const ana = await server.createMember(club, member);

  await expect(registerUser(ana, {...event, buyIn: shownBuyIn})).rejects.toMatchObject({code});

  expect(await fetchTournament(ana, event)).toMatchObject({myEntry: null, event: {seatsTaken: 2}});
});

test('a live event takes no registration', async ({server}) => {
  const club = await server.createClub();
  const event = await server.createEvent(club, {mode: 'live'});
  await expect(registerUser(club.manager, event)).rejects.toMatchObject({code: 'not_found'});
});

test('a free tournament needs no chips', async ({server}) => {
  const {club, event} = await createTournament(server, 0, {buyIn: 0});
  const tournament = await registerUser(await server.createMember(club), event);
  expect(tournament).toMatchObject({prizePool: 0, prizes: [], myEntry: {place: null}});
});

test('of ten players racing for the last seat, one pays and gets it', async ({server}) => {
  const {club, event} = await createTournament(server, 1, {type: 'sitgo', seatsTotal: 2});
  const rivals = await Promise.all(
    Array.from({length: 10}, () => server.createMember(club, {chips: 1000})),
  );

  await Promise.allSettled(rivals.map(rival => registerUser(rival, event)));

  expect((await fetchBalances(rivals)).filter(balance => balance !== 1000)).toEqual([900]);
});

test('unregistering is refused after the start', async ({server}) => {
  const {event, entrants} = await startTournament(server, 2);
  await expect(unregisterUser(entrants[0], event)).rejects.toMatchObject({
    code: 'registration_closed',
  });
});

test('a sit & go shows the prizes of its full field before anyone registers', async ({server}) => {
  const {club, event} = await createTournament(server, 0, {type: 'sitgo', seatsTotal: 6});
  const {prizes} = await fetchTournament(club.manager, event);
  expect(prizes.map(band => band.amount)).toEqual([390, 210]);
});

test("a private club's entrants are hidden from non-members", async ({server}) => {
  const event = await server.createEvent(await server.createClub({isPrivate: true}), {
    mode: 'online',
  });
  const stranger = await server.createUser();
  await expect(
    stranger.call(tournamentRoutes.listEntrants, {params: {eventId: event.id}}),
  ).rejects.toMatchObject({code: 'membership_required'});
});

test('leaving the club refunds an unstarted registration', async ({server}) => {
  const {club, entrants} = await createTournament(server, 2);
  await leaveClub(entrants[0], club);
  await joinClub(entrants[0], club);
  expect(await fetchBalances(entrants)).toEqual([1000, 900]);
});

test("leaving one club keeps another club's registration", async ({server}) => {
  const {entrants} = await createTournament(server, 1);
  const otherClub = await server.createClub();
  await joinClub(entrants[0], otherClub);
  await leaveClub(entrants[0], otherClub);
  expect(await fetchBalances(entrants)).toEqual([900]);
});

test('leaving the club keeps the entry of a running tournament', async ({server}) => {
  const {club, entrants} = await startTournament(server, 2);
  await leaveClub(entrants[0], club);
  await joinClub(entrants[0], club);
  expect(await fetchBalances(entrants)).toEqual([900, 900]);
});

test('registrations with the same start are paged without gaps or repeats', async ({server}) => {
  const club = await server.createClub();
  const eventIds = [];
  while (eventIds.length <= PAGE_SIZE) {
    const event = await server.createEvent(club, {mode: 'online', buyIn: 0});
    await registerUser(club.manager, event);
    eventIds.push(event.id);
  }
  const fetchPage = cursor =>
    club.manager.call(tournamentRoutes.listRegistrations, {query: {period: 'upcoming', cursor}});

  const firstPage = await fetchPage(undefined);
  const secondPage = await fetchPage(firstPage.nextCursor);

  expect([...firstPage.items, ...secondPage.items].map(({event}) => event.id)).toEqual(
    eventIds.sort(),
  );
});
