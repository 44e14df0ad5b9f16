import {createAudioPlayer, setAudioModeAsync, type AudioPlayer} from 'expo-audio';
import {soundSources} from '../assets/sounds';
import type {SoundName, SoundPlayer} from './types';

/** Plays the table sounds on phones and in browsers. Different sounds overlap; a repeat restarts. */
export function createSoundPlayer(): SoundPlayer {
  const players = new Map<SoundName, AudioPlayer>();
  let audioModeReady: Promise<void> | undefined;

  async function playFromStart(name: SoundName) {
    // On Android this also selects the speaker, so it waits until a sound is needed.
    audioModeReady ??= setAudioModeAsync({
      playsInSilentMode: false,
      interruptionMode: 'mixWithOthers',
    });
    await audioModeReady;
    // Deactivating the iOS audio session after one sound would delay the next.
    const player =
      players.get(name) ?? createAudioPlayer(soundSources[name], {keepAudioSessionActive: true});
    players.set(name, player);
    await player.seekTo(0);
    player.play();
  }

  return {
    play(name) {
      // The system refuses playback during a phone call. The sound is then skipped.
      playFromStart(name).catch(() => {});
    },
  };
}
