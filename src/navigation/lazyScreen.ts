import {lazy, type ComponentType} from 'react';

/** Loads a screen's code on its first render. */
export function lazyScreen<Props extends object>(loadScreen: () => Promise<ComponentType<Props>>) {
  return lazy(async () => ({default: await loadScreen()}));
}
