import {requestRoutes, walletRoutes} from '@feltside/contract';
import {expect} from 'vitest';
import {joinClub, resolveJoinRequest} from '../../../test/support/inviteScenarios';
import {test} from '../../../test/support/serverTest';
import {MINUTE_MS} from '../clock';

async function fetchSections(user, club) {
  const inbox = await user.call(requestRoutes.getInbox, {params: {clubId: club.id}});
  return inbox.sections;
}

test('join requests are listed oldest first', async ({server}) => {
  const club = await server.createClub({isPrivate: true});
  const expectedNames = ['Noor', 'Ben', 'Sam', 'Ana'];
  for (const displayName of expectedNames) {
    await joinClub(await server.createUser({displayName}), club);
    server.clock.advance(MINUTE_MS);
  }

  const {joinRequests} = await fetchSections(club.manager, club);

  expect(joinRequests.map(request => request.user.displayName)).toEqual(expectedNames);
});

test('an answered request leaves the inbox', async ({server}) => {
  const club = await server.createClub({isPrivate: true});
  const guest = await server.createUser();
  await joinClub(guest, club);

  await resolveJoinRequest(club, guest, 'rejected');

  expect((await fetchSections(club.manager, club)).joinRequests).toEqual([]);
});

test("a chip request comes with the member's balance", async ({server}) => {
  const club = await server.createClub();
  const member = await server.createMember(club, {chips: 120});
  await member.call(walletRoutes.requestChips, {params: {clubId: club.id}, body: {amount: 2000}});

  const {chipRequests} = await fetchSections(club.manager, club);

  expect(chipRequests).toMatchObject([{user: {id: member.id}, amount: 2000, balance: 120}]);
});

test("another club's manager cannot read the inbox", async ({server}) => {
  const otherClub = await server.createClub();

  const request = fetchSections(otherClub.manager, await server.createClub());

  await expect(request).rejects.toMatchObject({code: 'manager_required'});
});
