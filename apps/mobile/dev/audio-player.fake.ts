import { Asset } from 'expo-asset';
import type { AudioPlayer } from '../src/platform/audio-player.types';
import { IS_BROWSER } from './browser/environment';

export type FakeAudioPlayer = AudioPlayer & { playedSources: number[] };

export function createFakeAudioPlayer(): FakeAudioPlayer {
  const playedSources: number[] = [];
  return {
    playedSources,
    playSound: (source) => {
      playedSources.push(source);
      // A browser refuses to play before the first tap.
      if (IS_BROWSER) new Audio(Asset.fromModule(source).uri).play().catch(() => {});
    },
  };
}
