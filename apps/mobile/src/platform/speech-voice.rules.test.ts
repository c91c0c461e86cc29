import { getOfflineEnglishVoices, selectVoiceId } from './speech-voice.rules';

const NETWORK_VOICE = { identifier: 'en-us-x-sfg-network', language: 'en-US' };
const FRENCH_VOICE = { identifier: 'fr-fr-x-frc-local', language: 'fr-FR' };
const BRITISH_VOICE = { identifier: 'en-gb-x-gba-local', language: 'en-GB' };
const AMERICAN_VOICE = { identifier: 'en-us-x-sfg-local', language: 'en-US' };

test('network voices and other languages are not used', () => {
  expect(getOfflineEnglishVoices([NETWORK_VOICE, FRENCH_VOICE, BRITISH_VOICE])).toEqual([BRITISH_VOICE]);
});

test('a local American voice is preferred', () => {
  expect(selectVoiceId([BRITISH_VOICE, AMERICAN_VOICE])).toBe(AMERICAN_VOICE.identifier);
});

test('on iOS the system chooses the voice', () => {
  expect(selectVoiceId([{ identifier: 'com.apple.speech.synthesis.voice.Bells', language: 'en-US' }])).toBeUndefined();
});
