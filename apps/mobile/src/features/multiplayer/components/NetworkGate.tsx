import type { ReactNode } from 'react';
import { commonMessages } from '../../../components/common.messages';
import { useExternalLinks } from '../../parent-gate/useExternalLinks';
import { multiplayerMessages as messages } from '../multiplayer.messages';
import { useLocalNetwork } from '../useLocalNetwork';
import { ProblemView } from './ProblemView';
import { WaitingView } from './WaitingView';

/** Renders `children` once the device has Wi-Fi and the local-network permission. */
export function NetworkGate({ children }: { children: ReactNode }): ReactNode {
  const { status, onRetry, onConfirmHotspot } = useLocalNetwork();
  const { openSettings } = useExternalLinks();
  const retryAction = { label: commonMessages.tryAgain, onPress: onRetry };
  switch (status) {
    case 'checking':
      return <WaitingView title={messages.checkingNetwork} />;
    case 'no-wifi':
      return (
        <ProblemView
          problem={status}
          action={retryAction}
          secondaryAction={{ label: messages.isHotspot, onPress: onConfirmHotspot }}
        />
      );
    case 'network-denied':
      return (
        <ProblemView
          problem={status}
          action={{ label: commonMessages.openSettings, onPress: openSettings }}
          secondaryAction={retryAction}
        />
      );
    case 'ready':
      return children;
  }
}
