import * as Speech from 'expo-speech';
import { Platform } from 'react-native';
import type { SpeechSynthesizer } from './speech-synthesizer.types';
import { getOfflineEnglishVoices, selectVoiceId } from './speech-voice.rules';

// Android passes the value to Locale(language), which does not parse a region.
const LANGUAGE = Platform.OS === 'android' ? 'en' : 'en-US';
const SPEECH_RATE = 0.92;

export function createSpeechSynthesizer(): SpeechSynthesizer {
  let stopCount = 0;

  function stopSpeech(): void {
    stopCount += 1;
    void Speech.stop();
  }

  return {
    stopSpeech,
    speakText: async (text, onWord) => {
      stopSpeech();
      const initialStopCount = stopCount;
      const voices = getOfflineEnglishVoices(await Speech.getAvailableVoicesAsync().catch(() => []));
      if (stopCount !== initialStopCount) return 'stopped';
      if (voices.length === 0) return 'no-voice';
      return new Promise((resolve) => {
        Speech.speak(text, {
          language: LANGUAGE,
          voice: selectVoiceId(voices),
          rate: SPEECH_RATE,
          onBoundary: ({ charIndex }: { charIndex: number }) => onWord(charIndex),
          onDone: () => resolve('finished'),
          onStopped: () => resolve('stopped'),
          onError: () => resolve('no-voice'),
        });
      });
    },
  };
}
