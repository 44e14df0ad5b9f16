import {cp, rm} from 'node:fs/promises';
import path from 'node:path';
import {build} from 'esbuild';
import serverPackage from '../server/package.json';
import {checkReleaseSources} from './checkReleaseSources';

/** Writes server/ and migrations/ into `outputDirectory`. */
export async function buildServer(outputDirectory: string): Promise<void> {
  const {metafile} = await build({
    entryPoints: ['server/src/main.ts'],
    outfile: path.join(outputDirectory, 'server/main.js'),
    bundle: true,
    platform: 'node',
    target: 'node20',
    sourcemap: true,
    metafile: true,
    // The workspace packages are TypeScript, so only they are bundled.
    external: Object.keys(serverPackage.dependencies).filter(
      name => !name.startsWith('@feltside/'),
    ),
  });
  checkReleaseSources('server', Object.keys(metafile.inputs));

  const migrationsDirectory = path.join(outputDirectory, 'migrations');
  await rm(migrationsDirectory, {recursive: true, force: true});
  await cp('server/migrations', migrationsDirectory, {recursive: true});
}
