import type { ReactElement } from 'react';
import { commonMessages } from '../../../components/common.messages';
import { LeaveDialog } from '../../../components/LeaveDialog';
import { useLeaveConfirmation } from '../../../components/useLeaveConfirmation';
import type { ScreenProps } from '../../../platform/navigation.types';
import { NetworkGate } from '../components/NetworkGate';
import { PodiumView } from '../components/PodiumView';
import { ProblemView } from '../components/ProblemView';
import { ReplayButtons } from '../components/ReplayButtons';
import { WaitingView } from '../components/WaitingView';
import type { MatchSettings } from '../multiplayer.types';
import { getStandings } from '../scoring.rules';
import { hostMessages as messages } from './host.messages';
import { HostLobby } from './HostLobby';
import { HostRound } from './HostRound';
import { useHostGame, type HostGameModel } from './useHostGame';

function HostPhaseView({ model }: { model: HostGameModel }): ReactElement {
  const { phase, match, players } = model.state;
  if (phase === 'podium') {
    return (
      <PodiumView
        settings={match}
        standings={getStandings(players)}
        footer={<ReplayButtons onPlayAgain={() => model.onNewMatch(match)} />}
      />
    );
  }
  if (phase !== 'lobby') return <HostRound state={model.state} onAdvance={model.onAdvance} />;
  if (model.hasFailed) {
    return <ProblemView problem="hosting-failed" action={{ label: commonMessages.tryAgain, onPress: model.onRetry }} />;
  }
  return model.invitation ? (
    <HostLobby model={model} invitation={model.invitation} />
  ) : (
    <WaitingView title={messages.opening} />
  );
}

function HostGame({ settings }: { settings: MatchSettings }): ReactElement {
  const model = useHostGame(settings);
  const confirmation = useLeaveConfirmation(model.state.players.length > 0 && model.state.phase !== 'podium');
  return (
    <>
      <HostPhaseView model={model} />
      <LeaveDialog confirmation={confirmation} {...messages.leave} />
    </>
  );
}

export function HostGameScreen({ route }: ScreenProps<'HostGame'>): ReactElement {
  return (
    <NetworkGate>
      <HostGame settings={route.params} />
    </NetworkGate>
  );
}
