import { Screen, StateView } from '@orbitling/ui';
import type { ReactElement } from 'react';
import { Mascot } from '../components/Mascot';
import { bootstrapMessages as messages } from './bootstrap.messages';

/** Resetting the boundary mounts a new navigator, which starts on its first screen. */
export function CrashScreen({ resetErrorBoundary }: { resetErrorBoundary: () => void }): ReactElement {
  return (
    <Screen glow="violet">
      <StateView
        artwork={<Mascot pose="puzzled" size={180} />}
        title={messages.crashTitle}
        description={messages.crashText}
        action={{ label: messages.restart, onPress: resetErrorBoundary }}
      />
    </Screen>
  );
}
