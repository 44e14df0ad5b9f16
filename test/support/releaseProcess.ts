import {spawn} from 'node:child_process';
import {once} from 'node:events';
import path from 'node:path';
import {setTimeout as delay} from 'node:timers/promises';

const READINESS_POLL_MS = 50;

/**
 * Runs the output of `buildServer(releaseDirectory)` in a child process, as `npm run serve` does.
 * `environment` holds settings by their names in .env.example, at least DATABASE_URL and PORT.
 */
export function spawnReleaseProcess(releaseDirectory: string, environment: Record<string, string>) {
  const url = `http://127.0.0.1:${environment.PORT}`;
  const child = spawn(process.execPath, [path.join(releaseDirectory, 'server/main.js')], {
    env: {
      PUBLIC_URL: url,
      SMTP_URL: 'smtp://mail.feltside.test',
      MAIL_FROM: 'hello@feltside.test',
      OPERATOR_EMAIL: 'operator@feltside.test',
      ...environment,
    },
  });
  const killChild = () => child.kill('SIGKILL');
  process.once('exit', killChild);
  const closeEvent = once(child, 'close').finally(() => process.off('exit', killChild));
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', text => (output += text));
  }

  const hasExited = () => child.exitCode !== null || child.signalCode !== null;

  /** Resolves with the exit code, or with null if a signal ended the process. */
  async function waitForExit(): Promise<number | null> {
    const [exitCode] = await closeEvent;
    return exitCode;
  }

  return {
    url,
    hasExited,
    waitForExit,
    /** Standard output and standard error so far. */
    getOutput: () => output,

    async waitUntilReady() {
      while (!(await fetch(`${url}/ready`).catch(() => null))?.ok) {
        if (hasExited()) {
          throw new Error(`The server exited before it was ready:\n${output}`);
        }
        await delay(READINESS_POLL_MS);
      }
    },

    stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return waitForExit();
    },
  };
}

export type ReleaseProcess = ReturnType<typeof spawnReleaseProcess>;
