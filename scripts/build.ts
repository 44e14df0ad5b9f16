import {cp, rm} from 'node:fs/promises';
import {build} from 'esbuild';
import serverPackage from '../server/package.json';
import {buildWeb} from './buildWeb';

async function buildServer(): Promise<void> {
  await build({
    entryPoints: ['server/src/main.ts'],
    outfile: 'dist/server/main.js',
    bundle: true,
    platform: 'node',
    target: 'node20',
    sourcemap: true,
    // The workspace packages are TypeScript, so only they are bundled.
    external: Object.keys(serverPackage.dependencies).filter(
      name => !name.startsWith('@feltside/'),
    ),
  });
  await rm('dist/migrations', {recursive: true, force: true});
  await cp('server/migrations', 'dist/migrations', {recursive: true});
}

async function main(): Promise<void> {
  await buildServer();
  await buildWeb();
  console.log('Built dist/server, dist/migrations and dist/web');
}

void main();
