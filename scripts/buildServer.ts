import {cp, rm} from 'node:fs/promises';
import path from 'node:path';
import {build, type BuildOptions} from 'esbuild';
import serverPackage from '../server/package.json';
import {checkReleaseSources} from './checkReleaseSources';

export const SERVER_BUILD_OPTIONS = {
  bundle: true,
  platform: 'node',
  target: 'node20',
  sourcemap: true,
  // The workspace packages are TypeScript, so only they are bundled.
  external: Object.keys(serverPackage.dependencies).filter(name => !name.startsWith('@feltside/')),
} satisfies BuildOptions;

/** Writes server/ and migrations/ into `outputDirectory`. */
export async function buildServer(outputDirectory: string): Promise<void> {
  const {metafile} = await build({
    ...SERVER_BUILD_OPTIONS,
    entryPoints: ['server/src/main.ts'],
    outfile: path.join(outputDirectory, 'server/main.js'),
    metafile: true,
  });
  checkReleaseSources('server', Object.keys(metafile.inputs));

  const migrationsDirectory = path.join(outputDirectory, 'migrations');
  await rm(migrationsDirectory, {recursive: true, force: true});
  await cp('server/migrations', migrationsDirectory, {recursive: true});
}
