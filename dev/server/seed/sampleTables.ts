import type {OpenTableInput} from '@feltside/contract';
import type {Context} from '../../../server/src/context';
import {seedMember, seedTable, seedUser} from './factories';
import type {HomeClubs} from './homeClubs';
import {seedPortrait} from './samplePortraits';

interface SampleTable {
  club: 'publicClub' | 'privateClub';
  settings: OpenTableInput;
  playerNames: string[];
}

const PRACTICE_PLAYER_CHIPS = 250_000;

export const SAMPLE_TABLES: SampleTable[] = [
  {
    club: 'publicClub',
    settings: {name: 'Main Game', game: 'holdem', smallBlind: 5, bigBlind: 10, maxSeats: 6},
    playerNames: ['Diego', 'Ana', 'Kenji', 'Lucía'],
  },
  {
    club: 'publicClub',
    settings: {name: 'Omaha Classic', game: 'omaha4', smallBlind: 5, bigBlind: 10, maxSeats: 6},
    playerNames: ['Tomás', 'Sofía', 'Bruno'],
  },
  {
    club: 'publicClub',
    settings: {name: 'Six Card Special', game: 'omaha6', smallBlind: 5, bigBlind: 10, maxSeats: 6},
    playerNames: ['Noor', 'Iván', 'Elena', 'Mateo'],
  },
  {
    club: 'publicClub',
    settings: {name: 'Full Ring', game: 'holdem', smallBlind: 10, bigBlind: 20, maxSeats: 9},
    playerNames: ['Diego', 'Ana', 'Kenji', 'Tomás', 'Noor', 'Iván', 'Mateo'],
  },
  {
    club: 'publicClub',
    settings: {name: 'Heads-Up', game: 'holdem', smallBlind: 10, bigBlind: 20, maxSeats: 2},
    playerNames: ['Bruno'],
  },
  {
    club: 'publicClub',
    settings: {name: 'Omaha Night', game: 'omaha5', smallBlind: 10, bigBlind: 20, maxSeats: 6},
    playerNames: ['Sofía', 'Tomás', 'Noor', 'Iván'],
  },
  {
    club: 'privateClub',
    settings: {name: 'Omaha Duel', game: 'omaha4', smallBlind: 5, bigBlind: 10, maxSeats: 2},
    playerNames: ['Priya'],
  },
  {
    club: 'privateClub',
    settings: {name: 'Omaha Ring', game: 'omaha4', smallBlind: 10, bigBlind: 20, maxSeats: 9},
    playerNames: ['Ana', 'Lucía', 'Sofía', 'Bruno', 'Elena', 'Mateo'],
  },
  {
    club: 'privateClub',
    settings: {
      name: 'Big Game',
      game: 'holdem',
      smallBlind: 25,
      bigBlind: 50,
      ante: 5,
      maxSeats: 6,
    },
    playerNames: ['Kenji', 'Elena', 'Priya'],
  },
];

export const PRACTICE_PLAYER_NAMES = [
  ...new Set(SAMPLE_TABLES.flatMap(table => table.playerNames)),
];

export function getPracticeEmail(name: string): string {
  return `practice-${PRACTICE_PLAYER_NAMES.indexOf(name) + 1}@feltside.test`;
}

export async function seedSampleTables(context: Context, homeClubs: HomeClubs): Promise<void> {
  for (const {club, settings} of SAMPLE_TABLES) {
    await seedTable(context, homeClubs[club].id, settings);
  }
  for (const [index, displayName] of PRACTICE_PLAYER_NAMES.entries()) {
    const account = {email: getPracticeEmail(displayName), displayName};
    const user = await seedUser(context, account);
    await seedUser(context, {...account, photoId: await seedPortrait(context, user.id, index)});
    for (const club of [homeClubs.publicClub, homeClubs.privateClub]) {
      await seedMember(context, club.id, user.id, {chips: PRACTICE_PLAYER_CHIPS});
    }
  }
}
