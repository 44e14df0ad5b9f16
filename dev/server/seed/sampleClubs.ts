import {WEEKDAYS, type OpeningHours, type Weekday} from '@feltside/contract';
import type {Context} from '../../../server/src/context';
import {seedClub, seedUser} from './factories';
import type {HomeClubs} from './homeClubs';
import {pickCyclically} from './pickCyclically';
import {SAMPLE_CITIES, SAMPLE_PRICES} from './sampleCities';
import {seedLogo} from './sampleLogos';
import {seedSampleReviews} from './sampleReviews';
import {seedSampleSchedule} from './sampleSchedules';

/** The home clubs use the variants below this. */
const FIRST_LOGO_VARIANT = 2;
/** Clubs share logos, as encoding one takes longer than seeding a club. */
const LOGO_COUNT = 17;
const PRIVATE_CLUB_INTERVAL = 9;

function createHours(weekdays: readonly Weekday[], open: string, close: string): OpeningHours {
  return Object.fromEntries(weekdays.map(weekday => [weekday, {open, close}]));
}

const SAMPLE_HOURS = [
  createHours(WEEKDAYS, '00:00', '00:00'),
  createHours(WEEKDAYS, '14:00', '04:00'),
  createHours(WEEKDAYS.slice(1), '18:00', '03:00'),
  {...createHours(WEEKDAYS, '11:00', '00:00'), ...createHours(['fri', 'sat'], '11:00', '05:00')},
  createHours(WEEKDAYS.slice(2), '17:00', '02:30'),
];

/** The clubs on the map, with their events and reviews. */
export async function seedSampleClubs(context: Context, homeClubs: HomeClubs): Promise<void> {
  const manager = await seedUser(context, {email: 'host@feltside.test', displayName: 'Hugo'});
  const logoIds = [];
  for (let index = 0; index < LOGO_COUNT; index++) {
    logoIds.push(await seedLogo(context, manager.id, FIRST_LOGO_VARIANT + index));
  }

  const clubIds = [homeClubs.publicClub.id, homeClubs.privateClub.id];
  const samples = SAMPLE_CITIES.flatMap(city => city.clubs.map(sample => ({city, sample})));
  for (const [index, {city, sample}] of samples.entries()) {
    const [name, street, latitude, longitude] = sample;
    const {currency, buyInUnit} = SAMPLE_PRICES[city.country];
    const club = await seedClub(context, manager.id, {
      name,
      logoId: pickCyclically(logoIds, index),
      address: `${street}, ${city.name}`,
      latitude,
      longitude,
      phone: city.phonePrefix + String(index).padStart(2, '0'),
      hours: pickCyclically(SAMPLE_HOURS, index),
      timeZone: city.timeZone,
      country: city.country,
      currency,
      isPrivate: (index + 1) % PRIVATE_CLUB_INTERVAL === 0,
    });
    await seedSampleSchedule(context, club, {variantIndex: index, buyInUnit});
    clubIds.push(club.id);
  }
  await seedSampleReviews(context, clubIds);
}
