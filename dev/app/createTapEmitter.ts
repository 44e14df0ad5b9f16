import type {PushService} from '../../src/platform/types';

type TapListener = Parameters<PushService['onMessage']>[0];

interface TapEmitter {
  emit(link: string): void;
  subscribe: PushService['onMessage'];
}

/** Buffers a tap until there is a listener: the tap that starts the app precedes its first render. */
export function createTapEmitter(): TapEmitter {
  const listeners = new Set<TapListener>();
  let bufferedLink: string | null = null;

  function emit(link: string) {
    bufferedLink = listeners.size === 0 ? link : null;
    listeners.forEach(listener => listener({link}));
  }

  return {
    emit,
    subscribe(listener) {
      listeners.add(listener);
      if (bufferedLink !== null) {
        emit(bufferedLink);
      }
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
