import type { SpeechOutcome, SpeechSynthesizer } from '../src/platform/speech-synthesizer.types';
import { IS_BROWSER } from './browser/environment';
import type { FakeContext } from './fake-context.types';

const WORD_DURATION_MS = 360;

export type FakeSpeechSynthesizer = SpeechSynthesizer & { spokenTexts: string[]; isSpeaking: () => boolean };

/** Reports words at a steady pace. A browser that has a local English voice also speaks them. */
export function createFakeSpeechSynthesizer({ options }: FakeContext): FakeSpeechSynthesizer {
  const spokenTexts: string[] = [];
  let endSpeech: ((outcome: SpeechOutcome) => void) | null = null;

  function stopSpeech(): void {
    endSpeech?.('stopped');
    if (IS_BROWSER) speechSynthesis.cancel();
  }

  function speakInBrowser(text: string): void {
    const voice = speechSynthesis.getVoices().find(({ lang, localService }) => localService && lang.startsWith('en'));
    if (voice) speechSynthesis.speak(Object.assign(new SpeechSynthesisUtterance(text), { voice }));
  }

  async function speakText(text: string, onWord: (characterIndex: number) => void): Promise<SpeechOutcome> {
    stopSpeech();
    if (options.getState().speech === 'no-voice') return 'no-voice';
    spokenTexts.push(text);
    if (IS_BROWSER) speakInBrowser(text);
    const wordIndexes = [...text.matchAll(/\S+/g)].map(({ index }) => index);
    return new Promise((resolve) => {
      const intervalId = setInterval(() => {
        const wordIndex = wordIndexes.shift();
        if (wordIndex === undefined) endSpeech?.('finished');
        else if (options.getState().speech !== 'no-word-events') onWord(wordIndex);
      }, WORD_DURATION_MS);
      endSpeech = (outcome) => {
        clearInterval(intervalId);
        endSpeech = null;
        resolve(outcome);
      };
    });
  }

  return { spokenTexts, isSpeaking: () => endSpeech !== null, speakText, stopSpeech };
}
