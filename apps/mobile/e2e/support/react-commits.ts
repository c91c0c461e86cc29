import type { Page } from '@playwright/test';

/** React reports every commit to its DevTools hook, also in a production build. */
const COMMIT_COUNTER_SCRIPT = `
  window.commitCount = 0;
  window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
    renderers: new Map(),
    supportsFiber: true,
    inject: () => 1,
    onCommitFiberRoot: () => (window.commitCount += 1),
  };
`;

/** Call it before the page loads. */
export async function installCommitCounter(page: Page): Promise<void> {
  await page.addInitScript(COMMIT_COUNTER_SCRIPT);
}

export function getCommitCount(page: Page): Promise<number> {
  return page.evaluate<number>('commitCount');
}
