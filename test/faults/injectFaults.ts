import assert from 'node:assert/strict';
import {setTimeout as delay} from 'node:timers/promises';
import {DEFAULT_TURN_SECONDS} from '@feltside/poker';
import {shuffleItems} from '../../packages/poker/src/random';
import {createSeededRandom} from '../support/seededRandom';
import type {Cluster} from './cluster';
import type {FaultPlayer} from './FaultPlayer';
import {waitUntil} from './waitUntil';

const RECOVERY_TIMEOUT_MS = 60_000;
/** Every running turn expires during an outage of this length. */
const LONG_OUTAGE_MS = (DEFAULT_TURN_SECONDS + 2) * 1000;
const SOCKET_DROP_INTERVAL_MS = 250;
/** Play between two faults is measured in intents, so that a slow machine tests as much. */
const INTENTS_BETWEEN_FAULTS = 150;

type Random = ReturnType<typeof createSeededRandom>;

export async function waitForPlay(players: FaultPlayer[]) {
  const countIntents = () =>
    players.reduce((sum, player) => sum + player.answeredIntents.length, 0);
  const expectedCount = countIntents() + INTENTS_BETWEEN_FAULTS;
  const hasResumed = await waitUntil(() => countIntents() >= expectedCount, RECOVERY_TIMEOUT_MS);
  assert(hasResumed, 'Play did not resume');
}

/** Polls send snapshots, so an update with the action of another node's player came through Redis. */
async function waitForRelay(players: FaultPlayer[]) {
  const nodeUrls = new Map(players.map(player => [player.user.id, player.nodeUrl]));
  const waitingUrls = new Set(nodeUrls.values());
  const removers = players.map(({socket, views, nodeUrl}) => {
    const handleUpdate = ({tableId, events: [event]}) => {
      const actor = event?.type === 'playerActed' && views.get(tableId)?.seats[event.seatIndex];
      if (actor && nodeUrls.get(actor.userId) !== nodeUrl) {
        waitingUrls.delete(nodeUrl);
      }
    };
    socket.on('table:update', handleUpdate);
    return () => socket.off('table:update', handleUpdate);
  });
  const hasResumed = await waitUntil(() => waitingUrls.size === 0, RECOVERY_TIMEOUT_MS);
  assert(hasResumed, 'The nodes did not resume relaying through Redis');
  removers.forEach(removeListener => removeListener());
}

function createFaults({nodes, redisProxy}: Cluster, players: FaultPlayer[], random: Random) {
  async function restartNodes(targets: Cluster['nodes'], signal: NodeJS.Signals) {
    await Promise.all(targets.map(node => node.stop(signal)));
    await Promise.all(targets.map(node => node.start()));
  }

  async function interruptDatabase(method: 'cut' | 'stall', durationMs: number) {
    nodes.forEach(node => node.databaseProxy[method]());
    await delay(durationMs);
    nodes.forEach(node => node.databaseProxy.restore());
  }

  async function cutRedis() {
    redisProxy.cut();
    await waitForPlay(players);
    redisProxy.restore();
    await waitForRelay(players);
  }

  const pickNode = () => [random.pickItem(nodes)];
  return [
    {name: 'SIGKILL one node', count: 16, inject: () => restartNodes(pickNode(), 'SIGKILL')},
    {name: 'SIGKILL both nodes', count: 2, inject: () => restartNodes(nodes, 'SIGKILL')},
    {name: 'SIGTERM one node', count: 1, inject: () => restartNodes(pickNode(), 'SIGTERM')},
    {
      name: 'Cut PostgreSQL',
      count: 3,
      inject: () => interruptDatabase('cut', random.nextIndex(4000)),
    },
    {name: 'Stall PostgreSQL', count: 1, inject: () => interruptDatabase('stall', LONG_OUTAGE_MS)},
    {name: 'Cut Redis', count: 2, inject: cutRedis},
  ];
}

/** Injects every fault in a seeded order, while sockets are dropped at random. */
export async function injectFaults(cluster: Cluster, players: FaultPlayer[], seed: number) {
  const random = createSeededRandom(seed);
  const dropRandom = createSeededRandom(seed + 1);
  const dropTimer = setInterval(
    () =>
      dropRandom.pickItem(players.filter(({socket}) => socket.connected))?.socket.io.engine.close(),
    SOCKET_DROP_INTERVAL_MS,
  );
  const faults = createFaults(cluster, players, random).flatMap(fault =>
    Array(fault.count).fill(fault),
  );
  for (const {name, inject} of shuffleItems(faults, random.nextIndex)) {
    await waitForPlay(players);
    console.log(`${process.uptime().toFixed(0).padStart(4)} s  ${name}`);
    await inject();
  }
  await waitForPlay(players);
  clearInterval(dropTimer);
}
