type Voice = { identifier: string; language: string };

/** Android voices have no network flag; those that send text to a server end in `-network`. */
export function getOfflineEnglishVoices(voices: readonly Voice[]): Voice[] {
  return voices.filter(({ identifier, language }) => language.startsWith('en') && !identifier.endsWith('-network'));
}

/** An Android voice that is known to work offline. Without one, the system's default voice for the language speaks. */
export function selectVoiceId(voices: readonly Voice[]): string | undefined {
  const localVoices = voices.filter(({ identifier }) => identifier.endsWith('-local'));
  return (localVoices.find(({ language }) => language === 'en-US') ?? localVoices[0])?.identifier;
}
