// Run with `npm run test:faults -- [SEED]`. It needs PostgreSQL and a redis-server on PATH.
// The seed fixes the faults and their order. The release build's shuffle cannot be seeded.
import assert from 'node:assert/strict';
import {setTimeout as delay} from 'node:timers/promises';
import {startTestServer, type TestServer} from '../support/testServer';
import {
  listChipDiscrepancies,
  listCrashes,
  listLoggedSecrets,
  listLostIntents,
  listTimeouts,
  listVoidedHands,
} from './checks';
import {startCluster} from './cluster';
import {injectFaults, waitForPlay} from './injectFaults';
import {listStaleViews, listStuckGames, loadOutcome} from './outcome';
import {seedGames} from './seedGames';
import {waitUntil} from './waitUntil';

const RUN_TIMEOUT_MS = 600_000;
const FINISH_TIMEOUT_MS = 180_000;
/** Shorter than a turn, whose timeout would bring a stale client up to date. */
const CONVERGENCE_TIMEOUT_MS = 15_000;
const MAX_PRINTED_VIOLATIONS = 5;

/** Returns the violations that remain after `timeoutMs`. */
async function pollViolations(listViolations: () => Promise<string[]>, timeoutMs: number) {
  let violations: string[] = [];
  await waitUntil(async () => {
    violations = await listViolations();
    return violations.length === 0;
  }, timeoutMs);
  return violations;
}

/** Returns the violations of each guarantee. */
async function runScenario(server: TestServer, seed: number): Promise<Record<string, string[]>> {
  const {context} = server;
  const cluster = await startCluster(context.settings.DATABASE_URL);
  const players = await seedGames(server, cluster, seed);
  await injectFaults(cluster, players, seed);

  const recoveredAt = Date.now();
  const stuckGames = await pollViolations(
    () => listStuckGames(context, recoveredAt),
    FINISH_TIMEOUT_MS,
  );

  // Play ends with Redis down, so only the nodes' polls can deliver each table's last commit.
  cluster.redisProxy.cut();
  await waitForPlay(players);
  await Promise.all(players.map(player => player.stopPlaying()));
  const seenHands = players.flatMap(player => [...player.seenHands]);
  const outcome = await loadOutcome(context);
  const staleViews = await pollViolations(
    () => listStaleViews(context, players),
    CONVERGENCE_TIMEOUT_MS,
  );
  await Promise.all(cluster.nodes.map(node => node.stop('SIGTERM')));

  const answers = players.flatMap(player => player.answeredIntents);
  const duplicateCount = players.reduce((sum, player) => sum + player.duplicateCount, 0);
  const processes = cluster.nodes.flatMap(node => node.processes);
  console.log(
    `\n${outcome.tables.length} tables, ${outcome.hands.length} hands, ${answers.length} intents, ` +
      `${duplicateCount} duplicates, ${outcome.ledgerEntries.length} ledger entries\n`,
  );
  return {
    'no acknowledged action is lost': listLostIntents(outcome, answers),
    'no hand is voided': listVoidedHands(outcome, seenHands),
    'nobody is timed out by an outage': listTimeouts(outcome, answers),
    "every client ends on the server's view": staleViews,
    "each club's chips add up": listChipDiscrepancies(outcome),
    'every table plays on, and the tournament finishes': stuckGames,
    'no node crashes': await listCrashes(processes),
    'the logs hold no token or card': listLoggedSecrets(processes, players),
  };
}

/** Returns the number of failed checks. */
function printResults(violationsByCheck: Record<string, string[]>): number {
  const results = Object.entries(violationsByCheck);
  for (const [name, violations] of results) {
    console.log(violations.length === 0 ? `ok    ${name}` : `FAIL  ${name} (${violations.length})`);
    violations.slice(0, MAX_PRINTED_VIOLATIONS).forEach(text => console.log(`        ${text}`));
  }
  const failedCount = results.filter(([, violations]) => violations.length > 0).length;
  console.log(`${results.length - failedCount} passed, ${failedCount} failed`);
  return failedCount;
}

async function main() {
  const seed = Number(process.argv[2] ?? 1);
  assert(Number.isInteger(seed), `SEED must be an integer, received ${process.argv[2]}`);
  // This server only seeds and reads the database. The tables run on the cluster.
  const server = await startTestServer();
  await server.sweeper.stop();

  const violationsByCheck = await Promise.race([
    runScenario(server, seed),
    delay(RUN_TIMEOUT_MS).then(() => assert.fail(`The run exceeded ${RUN_TIMEOUT_MS} ms`)),
  ]).catch(error => ({'the run completes': [error.stack]}));
  await server.stop();
  process.exit(printResults(violationsByCheck) === 0 ? 0 : 1);
}

void main();
