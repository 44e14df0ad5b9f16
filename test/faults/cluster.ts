import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {tmpdir} from 'node:os';
import {createInterface} from 'node:readline';
import {buildServer} from '../../scripts/buildServer';
import {findFreePort} from '../support/findFreePort';
import {spawnReleaseProcess, type ReleaseProcess} from '../support/releaseProcess';
import {startTcpProxy} from '../support/tcpProxy';

const RELEASE_DIRECTORY = '.cache/faults';
const LOOPBACK = '127.0.0.1';
/** After this long without a node, its players go to the other, as behind a load balancer. */
const FAILOVER_DELAY_MS = 6000;

/** Returns the port of a Redis server that ends with this process. */
async function startRedis() {
  const port = await findFreePort();
  const child = spawn('redis-server', ['--bind', LOOPBACK, '--port', String(port), '--save', ''], {
    cwd: tmpdir(),
  });
  process.once('exit', () => child.kill());
  await once(child, 'spawn');
  for await (const line of createInterface(child.stdout)) {
    if (line.includes('Ready to accept connections')) {
      return port;
    }
  }
  throw new Error(`redis-server exited before listening on port ${port}`);
}

async function createNode({port, peerPort, databaseUrl, redisPort}) {
  const {hostname, port: databasePort} = new URL(databaseUrl);
  const databaseProxy = await startTcpProxy({host: hostname, port: Number(databasePort || 5432)});
  const clientProxy = await startTcpProxy({host: LOOPBACK, port});
  const proxiedDatabaseUrl = new URL(databaseUrl);
  proxiedDatabaseUrl.host = `${LOOPBACK}:${databaseProxy.port}`;
  const processes: ReleaseProcess[] = [];

  return {
    clientUrl: `http://${LOOPBACK}:${clientProxy.port}`,
    clientProxy,
    databaseProxy,
    /** Every process that has been this node, oldest first. */
    processes,

    async start() {
      const nodeProcess = spawnReleaseProcess(RELEASE_DIRECTORY, {
        PORT: String(port),
        DATABASE_URL: proxiedDatabaseUrl.href,
        DATABASE_POOL_SIZE: '6',
        REDIS_URL: `redis://${LOOPBACK}:${redisPort}`,
        LOG_LEVEL: 'debug',
      });
      processes.push(nodeProcess);
      const failover = setTimeout(
        () => clientProxy.restore({host: LOOPBACK, port: peerPort}),
        FAILOVER_DELAY_MS,
      );
      await nodeProcess.waitUntilReady();
      clearTimeout(failover);
      clientProxy.restore();
    },

    async stop(signal: NodeJS.Signals) {
      await processes.at(-1).stop(signal);
      clientProxy.cut();
    },
  };
}

/** Two release nodes and their own Redis, with a proxy on every link that a fault can break. */
export async function startCluster(databaseUrl: string) {
  await buildServer(RELEASE_DIRECTORY);
  const redisProxy = await startTcpProxy({host: LOOPBACK, port: await startRedis()});
  const [firstPort, secondPort] = await Promise.all([findFreePort(), findFreePort()]);
  const services = {databaseUrl, redisPort: redisProxy.port};
  const nodes = [
    await createNode({...services, port: firstPort, peerPort: secondPort}),
    await createNode({...services, port: secondPort, peerPort: firstPort}),
  ];
  await Promise.all(nodes.map(node => node.start()));
  return {nodes, redisProxy};
}

export type Cluster = Awaited<ReturnType<typeof startCluster>>;
