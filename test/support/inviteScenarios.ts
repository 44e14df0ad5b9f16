import {inviteRoutes, joinRoutes} from '@feltside/contract';
import {connectMember} from './tableScenarios';
import type {TestServer} from './testServer';

/** The link of `user` to a table, an event or a club, with its app `path`. */
export async function createInvite(user, type, target) {
  const link = await user.call(inviteRoutes.create, {body: {type, id: target.id}});
  return {...link, path: new URL(link.url).pathname};
}

/** River Room, its two-seat Main Game, and the link to that table that the manager Marta made. */
export async function createTableInvite(server: TestServer, clubValues = {}) {
  const club = await server.createClub(clubValues);
  const table = await server.createTable(club, {maxSeats: 2});
  return {club, table, invite: await createInvite(club.manager, 'table', table)};
}

/** Seats a new member in every seat, and returns them. */
export function fillTable(server: TestServer, club, table) {
  return Promise.all(
    Array.from({length: table.maxSeats}, async () => {
      const member = await connectMember(server, club);
      await member.player.sit(table.id, 400);
      return member;
    }),
  );
}

export function joinClub(user, club, inviteCode?: string) {
  return user.call(joinRoutes.join, {params: {clubId: club.id}, body: {inviteCode}});
}

export function resolveJoinRequest(club, user, decision, openingChips?: number) {
  return club.manager.call(joinRoutes.resolveRequest, {
    params: {clubId: club.id, userId: user.id},
    body: {decision, openingChips},
  });
}
