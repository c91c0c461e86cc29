import type { SystemLinks } from '../src/platform/system-links.types';
import { showSystemPrompt } from './browser/system-prompt';

export type FakeSystemLinks = SystemLinks & { openedTargets: string[] };

export function createFakeSystemLinks(): FakeSystemLinks {
  const openedTargets: string[] = [];

  async function openTarget(target: string): Promise<void> {
    openedTargets.push(target);
    await showSystemPrompt(`A phone would now open ${target}`, 'OK', 'Close');
  }

  return { openedTargets, openSettings: () => openTarget('settings'), openUrl: openTarget };
}
