import { Button, Screen, StateView, type ButtonProps } from '@orbitling/ui';
import type { ComponentProps, ReactElement } from 'react';
import { Mascot, type MascotPose } from '../../../components/Mascot';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { StateArtwork } from '../../../components/StateArtwork';
import { useAppNavigation } from '../../../platform/useAppNavigation';
import { multiplayerMessages as messages, PROBLEM_MESSAGES, type GameProblem } from '../multiplayer.messages';
import { useStageScale } from '../useStageScale';

const ARTWORK: Record<GameProblem, ComponentProps<typeof StateArtwork> | { pose: MascotPose }> = {
  'not-found': { pose: 'puzzled' },
  unreachable: { name: 'no-wifi' },
  'lobby-full': { name: 'play-together' },
  'already-started': { name: 'play-together' },
  removed: { pose: 'think' },
  'version-mismatch': { pose: 'puzzled' },
  'host-left': { pose: 'wave' },
  'host-silent': { name: 'offline' },
  'no-wifi': { name: 'no-wifi' },
  'network-denied': { name: 'locked' },
  'hosting-failed': { name: 'offline' },
};

/** The problems that the one-device game avoids. */
const NETWORK_PROBLEMS: GameProblem[] = [
  'unreachable',
  'host-silent',
  'version-mismatch',
  'no-wifi',
  'network-denied',
  'hosting-failed',
];

type ProblemViewProps = { problem: GameProblem; action: ButtonProps; secondaryAction?: ButtonProps };

export function ProblemView({ problem, ...actions }: ProblemViewProps): ReactElement {
  const navigation = useAppNavigation();
  const scale = useStageScale();
  const artwork = ARTWORK[problem];
  return (
    <Screen key={problem} header={<ScreenHeader kind="close" />}>
      <StateView
        artwork={'pose' in artwork ? <Mascot {...artwork} size={170 * scale} /> : <StateArtwork {...artwork} />}
        {...PROBLEM_MESSAGES[problem]}
        {...actions}
      />
      {NETWORK_PROBLEMS.includes(problem) && (
        <Button
          variant="text"
          size="medium"
          label={messages.modes.oneDevice.title}
          onPress={() => navigation.replace('OneDeviceSetup')}
        />
      )}
    </Screen>
  );
}
