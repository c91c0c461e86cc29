import { Button, Callout, Text, useAnnouncement, type ButtonProps } from '@orbitling/ui';
import { BroadcastIcon } from 'phosphor-react-native/src/icons/Broadcast';
import type { ReactElement } from 'react';
import { commonMessages } from '../../../components/common.messages';
import { LeaveDialog } from '../../../components/LeaveDialog';
import { useLeaveConfirmation } from '../../../components/useLeaveConfirmation';
import { useAppNavigation } from '../../../platform/useAppNavigation';
import { FinishButton } from '../../rewards/FinishButton';
import { PodiumView } from '../components/PodiumView';
import { ProblemView } from '../components/ProblemView';
import { WaitingView } from '../components/WaitingView';
import { playerMessages as messages } from './player.messages';
import type { JoinProblem } from './player.rules';
import { PlayerLobby } from './PlayerLobby';
import { PlayerQuestion } from './PlayerQuestion';
import { PlayerReveal } from './PlayerReveal';
import type { Ticket } from './ticket.schema';
import { usePlayerGame, type PlayerGameModel } from './usePlayerGame';

type ExitHandlers = { onRetry: () => void; onShowForm: () => void };

function getProblemActions(
  problem: JoinProblem,
  { onRetry, onShowForm }: ExitHandlers,
): { action: ButtonProps; secondaryAction?: ButtonProps } {
  const tryAgain = { label: commonMessages.tryAgain, onPress: onRetry };
  const checkCode = { label: messages.checkCode, onPress: onShowForm };
  const joinAnother = { label: messages.joinAnother, onPress: onShowForm };
  switch (problem) {
    case 'not-found':
      return { action: checkCode };
    case 'unreachable':
      return { action: tryAgain, secondaryAction: checkCode };
    case 'lobby-full':
    case 'already-started':
    case 'host-silent':
      return { action: tryAgain, secondaryAction: joinAnother };
    case 'removed':
    case 'version-mismatch':
    case 'host-left':
      return { action: joinAnother };
  }
}

function ReconnectingNotice(): ReactElement {
  useAnnouncement(messages.reconnectingTitle);
  return (
    <Callout icon={BroadcastIcon} color="streak" title={messages.reconnectingTitle} text={messages.reconnectingText} />
  );
}

function PodiumFooter({ model: { connection, hasProfile } }: { model: PlayerGameModel }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <>
      {connection === 'open' && (
        <Text variant="caption" color="muted" align="center">
          {messages.stayForNextMatch}
        </Text>
      )}
      {hasProfile ? <FinishButton /> : <Button label={commonMessages.done} onPress={navigation.goBack} />}
    </>
  );
}

function PlayerPhaseView({ model, ...handlers }: ExitHandlers & { model: PlayerGameModel }): ReactElement {
  const { snapshot, problem, ownStanding } = model;
  // The podium stays after the host has left.
  if (snapshot?.phase === 'podium') {
    return (
      <PodiumView
        settings={snapshot}
        standings={snapshot.standings}
        ownPlayerId={ownStanding?.id}
        footer={<PodiumFooter model={model} />}
      />
    );
  }
  if (problem) return <ProblemView problem={problem} {...getProblemActions(problem, handlers)} />;
  if (!snapshot || !ownStanding) {
    return (
      <WaitingView
        title={messages.searching}
        footer={<Button variant="secondary" label={messages.cancel} onPress={handlers.onShowForm} />}
      />
    );
  }

  const viewProps = { ownStanding, footer: model.connection === 'searching' && <ReconnectingNotice /> };
  switch (snapshot.phase) {
    case 'lobby':
      return <PlayerLobby {...viewProps} snapshot={snapshot} />;
    case 'question':
      return <PlayerQuestion {...viewProps} snapshot={snapshot} onAnswer={model.onAnswer} />;
    case 'reveal':
      return <PlayerReveal {...viewProps} snapshot={snapshot} />;
  }
}

export function PlayerGame({ ticket, ...handlers }: ExitHandlers & { ticket: Ticket }): ReactElement {
  const model = usePlayerGame(ticket);
  const phase = model.snapshot?.phase;
  const confirmation = useLeaveConfirmation(model.problem === null && (phase === 'question' || phase === 'reveal'));
  return (
    <>
      <PlayerPhaseView model={model} {...handlers} />
      <LeaveDialog confirmation={confirmation} {...messages.leave} />
    </>
  );
}
