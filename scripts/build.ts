import type {Compilation} from 'webpack';
import {buildServer} from './buildServer';
import {buildWeb} from './buildWeb';
import {checkReleaseSources} from './checkReleaseSources';

/** Includes child compilations, such as the service worker's. */
function listWebSources({modules, children}: Compilation): string[] {
  return [
    ...[...modules].flatMap(webpackModule => webpackModule.nameForCondition() ?? []),
    ...children.flatMap(listWebSources),
  ];
}

async function main(): Promise<void> {
  await buildServer('dist');
  const {compilation} = await buildWeb();
  checkReleaseSources('web', listWebSources(compilation));
  console.log('Built dist/server, dist/migrations and dist/web');
}

void main();
