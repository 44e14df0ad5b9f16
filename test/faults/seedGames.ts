import {POKER_GAMES} from '@feltside/poker';
import type {TestServer} from '../support/testServer';
import {registerUser} from '../support/tournamentScenarios';
import type {Cluster} from './cluster';
import {FaultPlayer} from './FaultPlayer';

const CLUB_COUNT = 5;
const TABLES_PER_CLUB = 20;
const PLAYERS_PER_CLUB = 20;
const PLAYERS_PER_TABLE = 4;
const CHIPS_PER_PLAYER = 100_000;
export const CHIPS_PER_CLUB = PLAYERS_PER_CLUB * CHIPS_PER_PLAYER;

/** Late enough for the nodes to start the tournament while they are being killed. */
const TOURNAMENT_DELAY_MS = 4000;

async function seedClubGames(server: TestServer, {nodes}: Cluster, seed: number) {
  const club = await server.createClub();
  const players: FaultPlayer[] = [];
  for (let index = 0; index < PLAYERS_PER_CLUB; index += 1) {
    const user = await server.createMember(club, {chips: CHIPS_PER_PLAYER});
    players.push(new FaultPlayer(user, nodes[index % nodes.length].clientUrl, seed + index));
  }
  await Promise.all(players.map(player => player.connect()));

  for (let index = 0; index < TABLES_PER_CLUB; index += 1) {
    const stakes = {smallBlind: 5, bigBlind: 10};
    const game = POKER_GAMES[index % POKER_GAMES.length];
    const table = await server.createTable(club, {...stakes, game});
    // Consecutive players use different nodes, so each table is split between the two.
    const tablePlayers = [...players, ...players].slice(index, index + PLAYERS_PER_TABLE);
    await Promise.all(tablePlayers.map(player => player.buyIn(table.id, stakes)));
  }
  return {club, players};
}

async function seedTournament(server: TestServer, {club, players}) {
  const event = await server.createEvent(club, {mode: 'online', buyIn: 1000, startingStack: 1000});
  for (const {user} of players) {
    await registerUser(user, event);
  }
  await server.context.driver.query('UPDATE events SET start_at = $1 WHERE id = $2', [
    new Date(Date.now() + TOURNAMENT_DELAY_MS),
    event.id,
  ]);
}

/** Starts play at 100 cash tables, and schedules a tournament for the first club's players. */
export async function seedGames(server: TestServer, cluster: Cluster, seed: number) {
  const clubGames = await Promise.all(
    Array.from({length: CLUB_COUNT}, (_value, index) =>
      seedClubGames(server, cluster, seed * 1000 + index * PLAYERS_PER_CLUB),
    ),
  );
  await seedTournament(server, clubGames[0]);
  return clubGames.flatMap(({players}) => players);
}
