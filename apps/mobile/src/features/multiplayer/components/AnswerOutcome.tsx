import { Entrance, Pill, spacing, useAnnouncement } from '@orbitling/ui';
import { FireIcon } from 'phosphor-react-native/src/icons/Fire';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Mascot } from '../../../components/Mascot';
import { ResultLayout } from '../../../components/ResultLayout';
import { quizMessages } from '../../quiz/quiz.messages';
import { multiplayerMessages as messages } from '../multiplayer.messages';
import type { RevealedQuestion } from '../multiplayer.types';
import type { Standing } from '../protocol/game-message.schema';
import { getOutcome } from '../scoring.rules';
import { useFeedbackEffect } from '../useFeedbackEffect';
import { useStageScale } from '../useStageScale';
import { ExplanationCard } from './ExplanationCard';
import { StageText } from './StageText';

const APPEARANCES = {
  correct: { pose: 'cheer', title: quizMessages.correct },
  wrong: { pose: 'think', title: quizMessages.wrong },
  late: { pose: 'sleep', title: messages.timeUp },
} as const;

type AnswerOutcomeProps = {
  question: RevealedQuestion;
  selectedIndex: number | null;
  standing: Standing;
  children?: ReactNode;
};

/** One player's result for a question. `children` come before the explanation. */
export function AnswerOutcome({ question, selectedIndex, standing, children }: AnswerOutcomeProps): ReactElement {
  const { lastPoints, streak } = standing;
  const scale = useStageScale();
  const outcome = getOutcome(selectedIndex, question.correctIndex, lastPoints);
  const isCorrect = outcome === 'correct';
  const { pose, title } = APPEARANCES[outcome];
  const detail = isCorrect ? messages.pointsEarned(lastPoints) : messages.noPoints;
  useFeedbackEffect(isCorrect ? 'correct' : 'wrong');
  useAnnouncement(`${title} ${detail}`);
  return (
    <ResultLayout
      heading={
        <Entrance style={styles.heading}>
          <Mascot pose={pose} size={140 * scale} />
          <StageText role="heading" size={32} align="center">
            {title}
          </StageText>
          <StageText size={isCorrect ? 26 : 18} color={isCorrect ? 'primary' : 'reading'} align="center">
            {detail}
          </StageText>
          {streak > 1 && <Pill icon={FireIcon} iconColor="streak" text={messages.streak(streak)} />}
        </Entrance>
      }
    >
      {children}
      <ExplanationCard question={question} />
    </ResultLayout>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: spacing.x1 },
});
