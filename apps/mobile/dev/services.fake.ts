import { createStore } from 'zustand/vanilla';
import type { KeyValueStorage } from '../src/platform/key-value-storage.types';
import type { Services } from '../src/platform/services.types';
import { createFakeAudioPlayer, type FakeAudioPlayer } from './audio-player.fake';
import { createFakeBilling } from './billing.fake';
import { createFakeClock, type FakeClock } from './clock.fake';
import { createFakeDocumentPicker, type FakeDocumentPicker } from './document-picker.fake';
import type { FakeContext } from './fake-context.types';
import { createFakeFeed, type FakeFeed } from './feed.fake';
import { createFakeHaptics, type FakeHaptics } from './haptics.fake';
import { createFakeHardwareKeyboard, type FakeHardwareKeyboard } from './hardware-keyboard.fake';
import { createFakeImageCapture } from './image-capture.fake';
import { createFakeKeepAwake, type FakeKeepAwake } from './keep-awake.fake';
import { addWriteFailure } from './key-value-storage.fake';
import { createFakeNetworkInfo } from './network-info.fake';
import { createFakeNotificationScheduler, type FakeNotificationScheduler } from './notification-scheduler.fake';
import { optionsSchema, type FakeOptions } from './options';
import { createFakePhotoLibrary, type FakePhotoLibrary } from './photo-library.fake';
import { createFakePrinter, type FakePrinter } from './printer.fake';
import { createFakeQrScanner, type FakeQrScanner } from './qr-scanner.fake';
import { createFakeRandomSource } from './random-source.fake';
import { createFakeServiceDiscovery } from './service-discovery.fake';
import { createFakeShareSheet, type FakeShareSheet } from './share-sheet.fake';
import { createFakeSpeechSynthesizer, type FakeSpeechSynthesizer } from './speech-synthesizer.fake';
import { createFakeSystemLinks, type FakeSystemLinks } from './system-links.fake';
import { createFakeTcpTransport } from './tcp-transport.fake';

export type FakeServices = Services & {
  options: FakeContext['options'];
  clock: FakeClock;
  audioPlayer: FakeAudioPlayer;
  haptics: FakeHaptics;
  photoLibrary: FakePhotoLibrary;
  printer: FakePrinter;
  shareSheet: FakeShareSheet;
  systemLinks: FakeSystemLinks;
  speechSynthesizer: FakeSpeechSynthesizer;
  feed: FakeFeed;
  notificationScheduler: FakeNotificationScheduler;
  qrScanner: FakeQrScanner;
  keepAwake: FakeKeepAwake;
  documentPicker: FakeDocumentPicker;
  hardwareKeyboard: FakeHardwareKeyboard;
};

type FakeSetup = {
  storage: KeyValueStorage;
  /** Defaults to the real time. */
  startTime?: Date;
  /** Makes questions, choices and ids repeatable. */
  seed?: string;
  options?: Partial<FakeOptions>;
};

export function createFakeServices({
  storage,
  startTime,
  seed,
  options: initialOptions = {},
}: FakeSetup): FakeServices {
  const clock = createFakeClock(startTime);
  const options = createStore(() => optionsSchema.parse(initialOptions));
  const context = { options, clock, storage, networkInfo: createFakeNetworkInfo(options) };
  return {
    ...context,
    storage: addWriteFailure(context),
    randomSource: createFakeRandomSource(seed),
    audioPlayer: createFakeAudioPlayer(),
    haptics: createFakeHaptics(),
    imageCapture: createFakeImageCapture(context),
    photoLibrary: createFakePhotoLibrary(context),
    printer: createFakePrinter(context),
    shareSheet: createFakeShareSheet(context),
    systemLinks: createFakeSystemLinks(),
    speechSynthesizer: createFakeSpeechSynthesizer(context),
    feed: createFakeFeed(context),
    billing: createFakeBilling(context),
    notificationScheduler: createFakeNotificationScheduler(context),
    tcpTransport: createFakeTcpTransport(context),
    serviceDiscovery: createFakeServiceDiscovery(context),
    qrScanner: createFakeQrScanner(context),
    keepAwake: createFakeKeepAwake(),
    documentPicker: createFakeDocumentPicker(),
    hardwareKeyboard: createFakeHardwareKeyboard(),
  };
}
