import { showSystemPrompt } from './browser/system-prompt';

export type FakePermission = { request: () => Promise<'granted' | 'denied'>; getPromptCount: () => number };

/** While its option is `prompt`, the first request asks and later ones repeat that answer, as both systems do. */
export function createFakePermission(message: string, getOption: () => string): FakePermission {
  let promptCount = 0;
  let isAllowed: boolean | undefined;
  return {
    getPromptCount: () => promptCount,
    request: async () => {
      if (getOption() !== 'prompt') return getOption() === 'denied' ? 'denied' : 'granted';
      if (isAllowed === undefined) {
        promptCount += 1;
        isAllowed = await showSystemPrompt(message);
      }
      return isAllowed ? 'granted' : 'denied';
    },
  };
}
