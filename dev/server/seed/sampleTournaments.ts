import {findOrCreateUser} from '../../../server/src/accounts/users';
import {DAY_MS, getDate, MINUTE_MS} from '../../../server/src/clock';
import type {TransactionContext} from '../../../server/src/context';
import {registerEntrant} from '../../../server/src/tournaments/registration';
import {seedEvent} from './factories';
import type {HomeClubs} from './homeClubs';
import {getPracticeEmail, PRACTICE_PLAYER_NAMES} from './sampleTables';

/** Each sit & go has one seat left, so the next registration starts it. */
const SAMPLE_TOURNAMENTS = [
  {
    event: {name: 'Turbo Sit & Go', type: 'sitgo', game: 'holdem', buyIn: 500, seatsTotal: 6},
    entrantCount: 5,
    startDelayMs: 0,
  },
  {
    event: {name: 'Omaha Heads-Up', type: 'sitgo', game: 'omaha4', buyIn: 250, seatsTotal: 2},
    entrantCount: 1,
    startDelayMs: 0,
  },
  {
    event: {name: 'Daily Dash', type: 'tournament', game: 'holdem', buyIn: 1000, seatsTotal: 90},
    entrantCount: PRACTICE_PLAYER_NAMES.length,
    startDelayMs: 20 * MINUTE_MS,
  },
  {
    event: {
      name: 'Omaha Masters',
      type: 'tournament',
      game: 'omaha5',
      buyIn: 2500,
      seatsTotal: 180,
    },
    entrantCount: 10,
    startDelayMs: 3 * DAY_MS,
  },
] as const;

export async function seedSampleTournaments(
  transaction: TransactionContext,
  {publicClub}: HomeClubs,
): Promise<void> {
  for (const {event, entrantCount, startDelayMs} of SAMPLE_TOURNAMENTS) {
    const {id: eventId, buyIn} = await seedEvent(transaction, publicClub, {
      ...event,
      mode: 'online',
      startAt: getDate(transaction.clock, startDelayMs),
      startingStack: 2000,
      blindMinutes: 3,
    });
    for (const name of PRACTICE_PLAYER_NAMES.slice(0, entrantCount)) {
      const {id: userId} = await findOrCreateUser(transaction, getPracticeEmail(name));
      await registerEntrant(transaction, {eventId, userId, buyIn});
    }
  }
}
