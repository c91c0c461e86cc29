import { Button, radii, Screen, Stack, useAnnouncement, useLayout } from '@orbitling/ui';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Columns } from '../../../components/Columns';
import { Illustration } from '../../../components/Illustration';
import { QuestionHeader } from '../../quiz/QuestionHeader';
import { quizMessages } from '../../quiz/quiz.messages';
import { ExplanationCard } from '../components/ExplanationCard';
import { Leaderboard } from '../components/Leaderboard';
import { QuestionPreview } from '../components/QuestionPreview';
import { QuestionStage } from '../components/QuestionStage';
import { StageText } from '../components/StageText';
import { getMatchQuestion } from '../match.rules';
import { multiplayerMessages } from '../multiplayer.messages';
import { getStandings } from '../scoring.rules';
import { useFeedbackEffect } from '../useFeedbackEffect';
import { AnswerDistribution } from './AnswerDistribution';
import { hostMessages as messages } from './host.messages';
import { countAnswersByChoice, getAnswerProgress, getDeadlineMs, isLastQuestion } from './host.rules';
import type { HostState } from './host.types';

function AnswerCounter({ state }: { state: HostState }): ReactElement {
  const { answerCount, playerCount } = getAnswerProgress(state);
  useFeedbackEffect(answerCount > 0 ? 'select' : 'page', answerCount);
  return (
    <Stack
      accessible
      role="status"
      aria-label={messages.answerProgress(answerCount, playerCount)}
      align="center"
      gap="x0_5"
    >
      <StageText size={30} color="primary">
        {messages.answerFraction(answerCount, playerCount)}
      </StageText>
      <StageText variant="caption" size={13} color="reading">
        {messages.answered}
      </StageText>
    </Stack>
  );
}

function HostReveal({ state }: { state: HostState }): ReactElement {
  const question = getMatchQuestion(state.match, state.questionIndex);
  const { isWide, isLargeText } = useLayout();
  useFeedbackEffect('complete');
  useAnnouncement(quizMessages.answerIs(question.choices[question.correctIndex] ?? ''));
  return (
    <>
      <StageText role="heading" size={24}>
        {question.prompt}
      </StageText>
      <Columns
        isLandscapeOnly
        leading={<AnswerDistribution question={question} answerCounts={countAnswersByChoice(state)} />}
      >
        <ExplanationCard question={question} />
        {isWide && !isLargeText && question.imageAsset !== undefined && (
          <Illustration asset={question.imageAsset} fit="cover" style={styles.picture} />
        )}
      </Columns>
    </>
  );
}

function getAdvanceLabel(state: HostState): string | null {
  if (state.phase === 'leaderboard') return quizMessages.next;
  if (state.phase !== 'reveal') return null;
  return isLastQuestion(state) ? multiplayerMessages.showPodium : multiplayerMessages.showLeaderboard;
}

/** One question on the host's screen, from its preview to the leaderboard after it. */
export function HostRound({ state, onAdvance }: { state: HostState; onAdvance: () => void }): ReactElement {
  const { phase, match, questionIndex, players } = state;
  const question = getMatchQuestion(match, questionIndex);
  const progress = { questionNumber: questionIndex + 1, questionCount: match.questionCount };
  const countdown = { deadlineMs: getDeadlineMs(state), hasSound: true };
  const advanceLabel = getAdvanceLabel(state);
  if (phase === 'question') {
    return <QuestionStage {...progress} {...countdown} question={question} status={<AnswerCounter state={state} />} />;
  }
  return (
    <Screen
      key={phase}
      width="page"
      glow={phase === 'preview' ? 'violet' : 'corner'}
      header={<QuestionHeader {...progress} answerCount={progress.questionNumber} />}
      footer={advanceLabel !== null && <Button label={advanceLabel} onPress={onAdvance} />}
    >
      {phase === 'preview' && <QuestionPreview {...progress} {...countdown} prompt={question.prompt} />}
      {phase === 'reveal' && <HostReveal state={state} />}
      {phase === 'leaderboard' && <Leaderboard standings={getStandings(players)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  picture: { flexGrow: 1, minHeight: 240, borderRadius: radii.card },
});
