import { Button, DoubleTapGuard, Screen, useAnnouncement, useLayout } from '@orbitling/ui';
import { PlayIcon } from 'phosphor-react-native/src/icons/Play';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../profiles/Avatar';
import { QuestionHeader } from '../../quiz/QuestionHeader';
import { AnswerOutcome } from '../components/AnswerOutcome';
import { CenteredStage } from '../components/CenteredStage';
import { Leaderboard } from '../components/Leaderboard';
import { NameHeading } from '../components/NameHeading';
import { PlayerBadge } from '../components/PlayerBadge';
import { QuestionStage } from '../components/QuestionStage';
import { StageText } from '../components/StageText';
import { StandingRow } from '../components/StandingRow';
import { getMatchQuestion } from '../match.rules';
import { ANSWER_WINDOW_MS } from '../multiplayer.constants';
import { multiplayerMessages } from '../multiplayer.messages';
import type { Standing } from '../protocol/game-message.schema';
import { getStandings } from '../scoring.rules';
import { useStageScale } from '../useStageScale';
import { oneDeviceMessages as messages } from './one-device.messages';
import { getCurrentStanding, getPhaseAfterReveal, getRoundNumber, type OneDeviceState } from './one-device.rules';
import type { OneDeviceGameModel } from './useOneDeviceGame';

const LABELS_AFTER_REVEAL = {
  handover: messages.nextTurn,
  leaderboard: multiplayerMessages.showLeaderboard,
  podium: multiplayerMessages.showPodium,
};

function getAdvanceLabel(state: OneDeviceState): string | null {
  if (state.phase === 'reveal') return LABELS_AFTER_REVEAL[getPhaseAfterReveal(state)];
  return state.phase === 'leaderboard' ? messages.nextRound : null;
}

type HandoverProps = { standing: Standing; roundLabel: string; onReady: () => void };

function Handover({ standing: { name, avatarId }, roundLabel, onReady }: HandoverProps): ReactElement {
  const avatarSize = (useLayout().isStacked ? 110 : 170) * useStageScale();
  useAnnouncement(`${messages.handover} ${name}`);
  return (
    <CenteredStage>
      <StageText size={18} color="primary">
        {roundLabel}
      </StageText>
      <Avatar avatarId={avatarId} size={avatarSize} />
      <View accessible style={styles.name}>
        <StageText variant="body" size={18} color="reading" align="center">
          {messages.handover}
        </StageText>
        <NameHeading text={name} />
      </View>
      <Button icon={PlayIcon} label={messages.ready} onPress={onReady} style={styles.readyButton} />
    </CenteredStage>
  );
}

export function TurnView({ model: { state, onAdvance, onAnswer } }: { model: OneDeviceGameModel }): ReactElement {
  const { phase, match, players, turnIndex, questionStartMs, selectedIndex } = state;
  const question = getMatchQuestion(match, turnIndex);
  const standing = getCurrentStanding(state);
  const roundNumber = getRoundNumber(state);
  const progress = { questionNumber: roundNumber, questionCount: match.questionCount };
  const advanceLabel = getAdvanceLabel(state);
  if (phase === 'question') {
    return (
      <>
        <QuestionStage
          {...progress}
          question={question}
          deadlineMs={questionStartMs + ANSWER_WINDOW_MS}
          hasSound
          status={<PlayerBadge standing={standing} />}
          onAnswer={onAnswer}
        />
        <DoubleTapGuard />
      </>
    );
  }
  return (
    <Screen
      key={phase}
      width="page"
      glow={phase === 'handover' || phase === 'reveal' ? 'violet' : 'corner'}
      hasConfetti={phase === 'reveal' && standing.lastPoints > 0}
      header={<QuestionHeader {...progress} answerCount={roundNumber} />}
      footer={advanceLabel !== null && <Button label={advanceLabel} onPress={onAdvance} />}
    >
      {phase === 'handover' && (
        <Handover
          standing={standing}
          roundLabel={messages.round(roundNumber, match.questionCount)}
          onReady={onAdvance}
        />
      )}
      {phase === 'reveal' && (
        <AnswerOutcome question={question} selectedIndex={selectedIndex} standing={standing}>
          <StandingRow standing={standing} />
        </AnswerOutcome>
      )}
      {phase === 'leaderboard' && <Leaderboard standings={getStandings(players)} />}
      <DoubleTapGuard />
    </Screen>
  );
}

const styles = StyleSheet.create({
  name: { alignSelf: 'stretch' },
  readyButton: { minWidth: 240 },
});
