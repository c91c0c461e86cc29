import type { AudioPlayer } from './audio-player.types';
import type { Clock } from './clock.types';
import type { Haptics } from './haptics.types';
import type { ImageCapture } from './image-capture.types';
import type { KeyValueStorage } from './key-value-storage.types';
import type { NetworkInfo } from './network-info.types';
import type { PhotoLibrary } from './photo-library.types';
import type { Printer } from './printer.types';
import type { RandomSource } from './random-source.types';
import type { ShareSheet } from './share-sheet.types';
import type { SpeechSynthesizer } from './speech-synthesizer.types';
import type { SystemLinks } from './system-links.types';

/** Every device resource that the app uses. An entry point passes them to `App`. */
export type Services = {
  storage: KeyValueStorage;
  clock: Clock;
  networkInfo: NetworkInfo;
  randomSource: RandomSource;
  audioPlayer: AudioPlayer;
  haptics: Haptics;
  imageCapture: ImageCapture;
  photoLibrary: PhotoLibrary;
  printer: Printer;
  shareSheet: ShareSheet;
  systemLinks: SystemLinks;
  speechSynthesizer: SpeechSynthesizer;
};
