import {inviteRoutes, walletRoutes} from '@feltside/contract';
import {expect, onTestFinished} from 'vitest';
import {seedLogo} from '../../../dev/server/seed/sampleLogos';
import {createInvite, createTableInvite} from '../../../test/support/inviteScenarios';
import {test} from '../../../test/support/serverTest';
import {startTestServer} from '../../../test/support/testServer';
import {RATE_LIMITS} from '../http/limits';

async function fetchPreviewTags(url) {
  const html = await (await fetch(url)).text();
  const matches = html.matchAll(/<meta property="og:(\w+)" content="([^"]*)">/g);
  return Object.fromEntries([...matches].map(([, name, content]) => [name, content]));
}

test("a public club's preview names the target and the inviter", async ({server}) => {
  const {invite} = await createTableInvite(server);

  expect(await fetchPreviewTags(invite.url)).toMatchObject({
    title: 'Main Game · River Room',
    description: 'Marta invited you to play on Feltside.',
  });
});

test("a private club's preview has only its name and logo", async ({server}) => {
  const logoId = await seedLogo(server.context, (await server.createUser()).id, 0);
  const {invite} = await createTableInvite(server, {isPrivate: true, logoId});

  expect(await fetchPreviewTags(invite.url)).toEqual({
    site_name: 'Feltside',
    type: 'website',
    title: 'River Room',
    description: 'You&#39;re invited to play on Feltside.',
    image: `${server.url}/api/images/${logoId}`,
  });
});

test("the preview is in the inviter's language", async ({server}) => {
  const club = await server.createClub();
  const inviter = await server.createMember(club, {displayName: 'Ana', language: 'es'});
  const invite = await createInvite(inviter, 'club', club);

  const {description} = await fetchPreviewTags(invite.url);

  expect(description).toBe('Ana te invitó a jugar en Feltside.');
});

test("a club's name stays text in the preview", async ({server}) => {
  const {invite} = await createTableInvite(server, {name: '"><b>A&B $& $`', isPrivate: true});

  const {title} = await fetchPreviewTags(invite.url);

  expect(title).toBe('&quot;&gt;&lt;b&gt;A&amp;B $&amp; $`');
});

test('a revoked link has the same preview as an unknown one', async ({server}) => {
  const {club, invite} = await createTableInvite(server);
  await club.manager.call(inviteRoutes.revoke, {params: {code: invite.code}});

  const tags = await fetchPreviewTags(invite.url);

  expect(tags.title).toBe('Feltside');
  expect(tags).toEqual(await fetchPreviewTags(`${server.url}/i/unknown`));
});

test('fetching a link joins no club', async ({server}) => {
  const {invite} = await createTableInvite(server);
  const guest = await server.createUser();

  await fetch(invite.url, {headers: {authorization: `Bearer ${guest.token}`}});
  await guest.call(inviteRoutes.get, {params: {code: invite.code}});

  expect(await guest.call(walletRoutes.list)).toEqual([]);
});

test('the page counts towards a rate limit', async ({server}) => {
  const {headers} = await fetch(`${server.url}/i/unknown`);

  expect(headers.get('x-ratelimit-limit')).toBe(String(RATE_LIMITS.inviteLookup.max));
});

test('look-ups past the rate limit are refused', async () => {
  // A server of its own, because the limit would refuse the other tests' requests.
  const {url, stop} = await startTestServer();
  onTestFinished(stop);
  const statuses = [];

  for (let index = 0; index <= RATE_LIMITS.inviteLookup.max; index += 1) {
    const response = await fetch(`${url}/api/invites/${index}`);
    await response.arrayBuffer();
    statuses.push(response.status);
  }

  expect(statuses.indexOf(429)).toBe(RATE_LIMITS.inviteLookup.max);
});
