import {expect} from 'vitest';
import {fetchNotificationPayloads} from '../../../test/support/fetchNotificationPayloads';
import {test} from '../../../test/support/serverTest';
import {
  advanceToNextHand,
  createTournament,
  fetchBalances,
  playAllIn,
  startTournament,
} from '../../../test/support/tournamentScenarios';
import {runTransaction} from '../context';
import {cancelTournament} from './cancelTournament';
import {sumUnpaidPrizePools} from './prizePool';

function cancelEvent(server, event) {
  return runTransaction(server.context, transaction =>
    cancelTournament(transaction, {eventId: event.id}),
  );
}

test('repeated cancellations refund every entry once', async ({server}) => {
  const {club, event, entrants} = await createTournament(server, 3);

  await Promise.all([cancelEvent(server, event), cancelEvent(server, event)]);

  expect(await fetchBalances(entrants)).toEqual([1000, 1000, 1000]);
  expect(await sumUnpaidPrizePools(server.context, club.id)).toBe(0);
});

test('entrants are notified of a cancellation', async ({server}) => {
  const {event, entrants} = await createTournament(server, 1);
  await cancelEvent(server, event);
  expect(await fetchNotificationPayloads(entrants[0])).toMatchObject([
    {type: 'tournament_cancelled'},
  ]);
});

test('cancelling during play also refunds those who are out', async ({server}) => {
  const {event, entrants, tables} = await startTournament(server, 3);
  await playAllIn(server, tables[0], entrants[0], [entrants[1]]);
  await advanceToNextHand(server, tables[0]);

  await cancelEvent(server, event);

  expect(await fetchBalances(entrants)).toEqual([1000, 1000, 1000]);
});

test('the hand in progress at a cancellation pays no prize', async ({server}) => {
  const {event, entrants, tables} = await startTournament(server, 2);
  await playAllIn(server, tables[0], entrants[0], [entrants[1]]);

  await cancelEvent(server, event);
  await server.advanceTableUntil(tables[0].id, table => table.status === 'closed');

  expect(await fetchBalances(entrants)).toEqual([1000, 1000]);
});

test('cancelling is refused once a prize is paid', async ({server}) => {
  const {event, entrants, tables} = await startTournament(server, 7);
  await playAllIn(server, tables[0], entrants[0], entrants.slice(2));
  await advanceToNextHand(server, tables[0]);

  await expect(cancelEvent(server, event)).rejects.toMatchObject({code: 'prize_already_paid'});
});
