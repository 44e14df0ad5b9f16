import {WEEKDAYS, type User} from '@feltside/contract';
import type {ClubRow} from '../../../server/src/clubs/clubs';
import type {Context} from '../../../server/src/context';
import {seedClub, seedMember, seedUser} from './factories';
import {SAMPLE_ACCOUNTS} from './sampleAccounts';
import {seedLogo} from './sampleLogos';

/** The sample accounts, and the two clubs that they play at. */
export interface HomeClubs {
  player: User;
  manager: User;
  publicClub: ClubRow;
  privateClub: ClubRow;
}

export async function seedHomeClubs(context: Context): Promise<HomeClubs> {
  const player = await seedUser(context, SAMPLE_ACCOUNTS.player);
  const manager = await seedUser(context, SAMPLE_ACCOUNTS.manager);
  await seedUser(context, SAMPLE_ACCOUNTS.guest);

  const publicClub = await seedClub(context, manager.id, {
    name: 'River Room',
    logoId: await seedLogo(context, manager.id, 0),
    hours: Object.fromEntries(WEEKDAYS.map(day => [day, {open: '16:00', close: '04:00'}])),
  });
  const privateClub = await seedClub(context, manager.id, {
    name: 'The Back Room',
    logoId: await seedLogo(context, manager.id, 1),
    address: 'Gorriti 4870, Palermo, Buenos Aires',
    latitude: -34.5905,
    longitude: -58.4301,
    phone: '+541155550170',
    hours: {fri: {open: '20:00', close: '05:00'}, sat: {open: '20:00', close: '05:00'}},
    isPrivate: true,
  });

  for (const club of [publicClub, privateClub]) {
    await seedMember(context, club.id, player.id, {chips: 50_000});
    await seedMember(context, club.id, manager.id, {role: 'manager', chips: 50_000});
  }
  return {player, manager, publicClub, privateClub};
}
