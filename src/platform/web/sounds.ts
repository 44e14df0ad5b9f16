import type {SoundPlayer} from '../types';

let player: SoundPlayer | undefined;

/** expo-audio and all sounds load with the first one, which keeps them out of the page's first script. */
async function loadPlayer(): Promise<SoundPlayer> {
  const {createSoundPlayer} = await import(/* webpackChunkName: "sounds" */ '../createSoundPlayer');
  player ??= createSoundPlayer();
  return player;
}

/** The download fails while offline. That sound is skipped and the next one retries. */
function ignoreDownloadError(error: Error) {
  if (error.name !== 'ChunkLoadError') {
    throw error;
  }
}

export const sounds: SoundPlayer = {
  play(name) {
    // Browsers refuse playback until the user has interacted with the page.
    if (navigator.userActivation?.hasBeenActive === false) {
      return;
    }
    loadPlayer().then(loadedPlayer => loadedPlayer.play(name), ignoreDownloadError);
  },
};
