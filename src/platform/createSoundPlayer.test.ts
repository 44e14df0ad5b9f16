import {waitFor} from '@testing-library/react-native';
import {createAudioPlayer, setAudioModeAsync} from 'expo-audio';
import {createSoundPlayer} from './createSoundPlayer';

jest.mock('expo-audio', () => ({createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn()}));

const audioPlayer = {seekTo: jest.fn(), play: jest.fn()};

beforeEach(() => {
  jest.clearAllMocks();
  createAudioPlayer.mockReturnValue(audioPlayer);
});

async function playSounds(...names) {
  const sounds = createSoundPlayer();
  names.forEach(name => sounds.play(name));
  await waitFor(() => expect(audioPlayer.play).toHaveBeenCalledTimes(names.length));
}

test('does not set the audio mode before the first sound', () => {
  createSoundPlayer();

  expect(setAudioModeAsync).not.toHaveBeenCalled();
});

test('respects silent mode and mixes with other audio', async () => {
  await playSounds('chips');

  expect(setAudioModeAsync).toHaveBeenCalledWith({
    playsInSilentMode: false,
    interruptionMode: 'mixWithOthers',
  });
});

test('rewinds one player for a repeated sound', async () => {
  await playSounds('chips', 'chips');

  expect(createAudioPlayer).toHaveBeenCalledTimes(1);
  expect(audioPlayer.seekTo.mock.calls).toEqual([[0], [0]]);
});

test('gives each sound its own player, so that sounds overlap', async () => {
  await playSounds('chips', 'turn');

  expect(createAudioPlayer).toHaveBeenCalledTimes(2);
});
