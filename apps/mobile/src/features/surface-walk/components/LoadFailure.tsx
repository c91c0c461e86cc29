import { Screen, StateView } from '@orbitling/ui';
import type { ReactElement } from 'react';
import { commonMessages } from '../../../components/common.messages';
import { Mascot } from '../../../components/Mascot';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { surfaceWalkMessages as messages } from '../surface-walk.messages';
import type { World } from '../surface-walk.types';

export function LoadFailure({ world, onRetry }: { world: World; onRetry: () => void }): ReactElement {
  return (
    <Screen header={<ScreenHeader title={world.name} />}>
      <StateView
        artwork={<Mascot pose="puzzled" size={170} />}
        title={messages.loadFailedTitle}
        description={messages.loadFailedText}
        action={{ label: commonMessages.tryAgain, onPress: onRetry }}
      />
    </Screen>
  );
}
