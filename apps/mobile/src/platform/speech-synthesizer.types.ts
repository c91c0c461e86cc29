export type SpeechOutcome = 'finished' | 'stopped' | 'no-voice';

export type SpeechSynthesizer = {
  /** Replaces any current speech. `onWord` gets each word's offset in `text`; some Android engines never call it. */
  speakText: (text: string, onWord: (characterIndex: number) => void) => Promise<SpeechOutcome>;
  stopSpeech: () => void;
};
