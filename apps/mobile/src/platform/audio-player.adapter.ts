import * as Audio from 'expo-audio';
import type { AudioPlayer } from './audio-player.types';

export function createAudioPlayer(): AudioPlayer {
  const playersBySource = new Map<number, Audio.AudioPlayer>();
  // Reading aloud shares this audio session, and has to be heard with the iOS silent switch on.
  void Audio.setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' });

  return {
    playSound: (source) => {
      // Without keepAudioSessionActive, a finished sound deactivates the session and cuts speech off.
      const player = playersBySource.get(source) ?? Audio.createAudioPlayer(source, { keepAudioSessionActive: true });
      playersBySource.set(source, player);
      void player.seekTo(0).then(() => player.play());
    },
  };
}
