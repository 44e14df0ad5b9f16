import {randomUUID} from 'node:crypto';
import {clubDirectoryRoutes, clubProfileRoutes, walletRoutes} from '@feltside/contract';
import {expect} from 'vitest';
import {seedClub} from '../../../dev/server/seed/factories';
import {joinClub} from '../../../test/support/inviteScenarios';
import {test} from '../../../test/support/serverTest';
import {MAX_CLUBS_PER_USER} from '../clubs/memberships';

const PROFILE = {
  name: 'Sala Norte',
  logoId: null,
  country: 'ES',
  address: 'Calle Mayor 1, Madrid',
  location: {latitude: 40.41, longitude: -3.7},
  phone: '+34 912 34 56 78',
  hours: {fri: {open: '20:00', close: '04:00'}},
  timeZone: 'Europe/Madrid',
  isPrivate: true,
  currency: 'EUR',
  paymentLink: 'https://pay.test/norte',
};

async function saveAndLoadProfile(server, changes) {
  const user = await server.createUser();
  const params = {clubId: randomUUID()};
  await user.call(clubProfileRoutes.save, {params, body: PROFILE});
  await user.call(clubProfileRoutes.save, {params, body: {...PROFILE, ...changes}});
  return (await user.call(clubProfileRoutes.get, {params})).profile;
}

test('a retried creation makes one club, managed by its creator', async ({server}) => {
  const user = await server.createUser();
  const request = {params: {clubId: randomUUID()}, body: PROFILE};
  const createClub = () => user.call(clubProfileRoutes.save, request);
  await Promise.all([createClub(), createClub()]);
  expect(await user.call(walletRoutes.list)).toMatchObject([
    {role: 'manager', club: {name: 'Sala Norte'}},
  ]);
});

test('input as people type it is stored like clean input', async ({server}) => {
  const typedFields = {
    name: ' Sala  Norte ',
    phone: '912 34 56 78',
    paymentLink: ' pay.test/norte',
  };
  expect(await saveAndLoadProfile(server, typedFields)).toEqual(PROFILE);
});

test('removing the address removes the pin', async ({server}) => {
  expect(await saveAndLoadProfile(server, {address: ' '})).toMatchObject({
    address: '',
    location: null,
  });
});

test.for([
  ['location', null, 'pin_required'],
  ['paymentLink', 'http://pay.test/norte', 'payment_link_invalid'],
  ['paymentLink', 'https://pay.test:99999', 'payment_link_invalid'],
  ['timeZone', 'Europe/Atlantis', 'time_zone_unknown'],
  ['phone', '1234', 'phone_invalid'],
])('%s %s is refused with %s', async ([path, value, message], {server}) => {
  await expect(saveAndLoadProfile(server, {[path]: value})).rejects.toMatchObject({
    issues: [{path, message}],
  });
});

test('a pin at 1e-200 degrees does not break the list of nearest clubs', async ({server}) => {
  await saveAndLoadProfile(server, {
    name: 'Origin',
    location: {latitude: 1e-200, longitude: 1e-200},
  });
  const user = await server.createUser();
  const query = {latitude: 0, longitude: 0};
  const {items} = await user.call(clubDirectoryRoutes.listNearest, {query});
  expect(items[0].name).toBe('Origin');
});

test('a user at the club limit can neither create nor join another', async ({server}) => {
  const user = await server.createUser();
  for (let index = 0; index < MAX_CLUBS_PER_USER; index += 1) {
    await seedClub(server.context, user.id);
  }
  const results = await Promise.allSettled([
    joinClub(user, await server.createClub()),
    user.call(clubProfileRoutes.save, {params: {clubId: randomUUID()}, body: PROFILE}),
  ]);
  expect(results.map(result => result.reason?.code)).toEqual(['club_limit', 'club_limit']);
});
