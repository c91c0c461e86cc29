import { createAudioPlayer } from '../platform/audio-player.adapter';
import { createBilling } from '../platform/billing.adapter';
import { createClock } from '../platform/clock.adapter';
import { createDocumentPicker } from '../platform/document-picker.adapter';
import { createFeed } from '../platform/feed.adapter';
import { createHaptics } from '../platform/haptics.adapter';
import { createHardwareKeyboard } from '../platform/hardware-keyboard.adapter';
import { createImageCapture } from '../platform/image-capture.adapter';
import { createKeepAwake } from '../platform/keep-awake.adapter';
import { createKeyValueStorage } from '../platform/key-value-storage.adapter';
import { createNetworkInfo } from '../platform/network-info.adapter';
import { createNotificationScheduler } from '../platform/notification-scheduler.adapter';
import { createPhotoLibrary } from '../platform/photo-library.adapter';
import { createPrinter } from '../platform/printer.adapter';
import { createQrScanner } from '../platform/qr-scanner.adapter';
import { createRandomSource } from '../platform/random-source.adapter';
import { createServiceDiscovery } from '../platform/service-discovery.adapter';
import type { Services } from '../platform/services.types';
import { createShareSheet } from '../platform/share-sheet.adapter';
import { createSpeechSynthesizer } from '../platform/speech-synthesizer.adapter';
import { createSystemLinks } from '../platform/system-links.adapter';
import { createTcpTransport } from '../platform/tcp-transport.adapter';

export function createNativeServices(): Services {
  const device = { storage: createKeyValueStorage(), clock: createClock(), networkInfo: createNetworkInfo() };
  return {
    ...device,
    randomSource: createRandomSource(),
    audioPlayer: createAudioPlayer(),
    haptics: createHaptics(),
    imageCapture: createImageCapture(),
    photoLibrary: createPhotoLibrary(),
    printer: createPrinter(),
    shareSheet: createShareSheet(),
    systemLinks: createSystemLinks(),
    speechSynthesizer: createSpeechSynthesizer(),
    feed: createFeed(),
    billing: createBilling(device),
    notificationScheduler: createNotificationScheduler(),
    tcpTransport: createTcpTransport(),
    serviceDiscovery: createServiceDiscovery(),
    qrScanner: createQrScanner(),
    keepAwake: createKeepAwake(),
    documentPicker: createDocumentPicker(),
    hardwareKeyboard: createHardwareKeyboard(),
  };
}
