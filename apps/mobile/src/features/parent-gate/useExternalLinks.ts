import { useToast } from '@orbitling/ui';
import type { SystemLinks } from '../../platform/system-links.types';
import { useServices } from '../../platform/useServices';
import { parentGateMessages as messages } from './parent-gate.messages';
import { useParentGate } from './useParentGate';

/** `SystemLinks` behind the parent gate. */
export function useExternalLinks(): SystemLinks {
  const { systemLinks } = useServices();
  const passParentGate = useParentGate();
  const showToast = useToast();

  async function leaveApp(openTarget: () => Promise<void>): Promise<void> {
    if (!(await passParentGate())) return;
    await openTarget().catch(() => showToast({ tone: 'error', text: messages.linkFailed }));
  }

  return {
    openSettings: () => leaveApp(systemLinks.openSettings),
    openUrl: (url) => leaveApp(() => systemLinks.openUrl(url)),
  };
}
