import {bookingRoutes} from '@feltside/contract';
import {escapeLiteral} from 'pg';
import {expect, onTestFinished, test} from 'vitest';
import {startTestServer} from '../../test/support/testServer';
import {getDate, HOUR_MS} from './clock';

/** Two booked events, of which the first in every sweep fails. Returns the second one's booking. */
async function sweepPastFailingEvent(eventValues) {
  const server = await startTestServer({environment: {LOG_LEVEL: 'silent'}});
  onTestFinished(() => server.stop());
  const club = await server.createClub();

  async function bookEvent(number) {
    const event = await server.createEvent(club, {
      id: `00000000-0000-4000-8000-00000000000${number}`,
      startAt: getDate(server.clock, number * HOUR_MS),
      ...eventValues,
    });
    const player = await server.createUser();
    const booking = await player.call(bookingRoutes.reserve, {params: {eventId: event.id}});
    return {player, params: {bookingId: booking.id}};
  }

  const failing = await bookEvent(1);
  const {player, params} = await bookEvent(2);
  await server.context.database.execute(
    `ALTER TABLE notifications ADD CHECK (user_id <> ${escapeLiteral(failing.player.id)})`,
  );
  await server.advanceClock(2 * HOUR_MS);
  return player.call(bookingRoutes.get, {params});
}

test("a booking expires although another event's expiry fails", async () => {
  expect(await sweepPastFailingEvent({buyIn: 5000})).toMatchObject({status: 'expired'});
});

test("a live event starts although another event's start fails", async () => {
  expect(await sweepPastFailingEvent({buyIn: 0})).toMatchObject({event: {status: 'running'}});
});
