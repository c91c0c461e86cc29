import type { ReactElement } from 'react';
import { LeaveDialog } from '../../../components/LeaveDialog';
import { useLeaveConfirmation } from '../../../components/useLeaveConfirmation';
import type { ScreenProps } from '../../../platform/navigation.types';
import { PodiumView } from '../components/PodiumView';
import { ReplayButtons } from '../components/ReplayButtons';
import { getStandings } from '../scoring.rules';
import { oneDeviceMessages as messages } from './one-device.messages';
import { TurnView } from './TurnView';
import { useOneDeviceGame } from './useOneDeviceGame';

export function OneDeviceGameScreen({ route }: ScreenProps<'OneDeviceGame'>): ReactElement {
  const { entrants, ...settings } = route.params;
  const model = useOneDeviceGame(settings, entrants);
  const isFinished = model.state.phase === 'podium';
  const confirmation = useLeaveConfirmation(!isFinished);
  if (isFinished) {
    return (
      <PodiumView
        settings={settings}
        standings={getStandings(model.state.players)}
        footer={<ReplayButtons onPlayAgain={model.onPlayAgain} />}
      />
    );
  }
  return (
    <>
      <TurnView model={model} />
      <LeaveDialog confirmation={confirmation} {...messages.leave} />
    </>
  );
}
