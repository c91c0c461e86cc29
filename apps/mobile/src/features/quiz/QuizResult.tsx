import { Button, Grid, ListGroup, Screen, SectionTitle, Stack, useFeedback, useLayout } from '@orbitling/ui';
import { ArrowClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowClockwise';
import { ExportIcon } from 'phosphor-react-native/src/icons/Export';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { LessonLink } from '../../components/LessonLink';
import { ResultHeading } from '../../components/ResultHeading';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ReadAloudButton } from '../read-aloud/ReadAloudButton';
import { useReadAloud } from '../read-aloud/useReadAloud';
import { FinishButton } from '../rewards/FinishButton';
import { AnswerStrip } from './components/AnswerStrip';
import { ScoreStars } from '../../components/ScoreStars';
import { gradeScore, groupMissesByLesson } from './quiz-result.rules';
import { quizMessages as messages } from './quiz.messages';
import { isItemCorrect } from './session.rules';
import type { Session } from './session.schema';
import { useShareScore } from './useShareScore';

const REVIEW_LESSON_COUNT = 3;

type QuizResultProps = { title: string; session: Session; xpEarned: number; onPlayAgain?: () => void };

/** The screen at the end of a quiz or a Daily Challenge. */
export function QuizResult({ title, session, xpEarned, onPlayAgain }: QuizResultProps): ReactElement {
  const playFeedback = useFeedback();
  const { isCompact } = useLayout();
  const outcomes = session.items.map(isItemCorrect);
  const score = outcomes.filter(Boolean).length;
  const grade = gradeScore(score, outcomes.length);
  const missedLessons = groupMissesByLesson(session).slice(0, REVIEW_LESSON_COUNT);
  const heading = { title: messages.resultTitles[grade.name], detail: messages.score(score, outcomes.length) };
  const readAloud = useReadAloud([heading.title, heading.detail]);
  const { isSharing, onShare } = useShareScore({ title, score, total: outcomes.length });
  useEffect(() => playFeedback('complete'), [playFeedback]);

  return (
    <Screen
      glow="violet"
      hasConfetti={grade.name !== 'low'}
      header={
        <ScreenHeader kind="close" title={title}>
          <ReadAloudButton readAloud={readAloud} />
        </ScreenHeader>
      }
      footer={<FinishButton />}
    >
      <Stack gap="x4" justify="center" style={styles.summary}>
        <ResultHeading pose={grade.name === 'low' ? 'wave' : 'cheer'} {...heading} xpEarned={xpEarned} />
        <ScoreStars starCount={grade.starCount} size={44} />
        <AnswerStrip outcomes={outcomes} />
      </Stack>
      <Grid columnCount={onPlayAgain && !isCompact ? 2 : 1}>
        <Button variant="secondary" icon={ExportIcon} label={messages.share} isLoading={isSharing} onPress={onShare} />
        {onPlayAgain && (
          <Button variant="secondary" icon={ArrowClockwiseIcon} label={messages.playAgain} onPress={onPlayAgain} />
        )}
      </Grid>
      {missedLessons.length > 0 && (
        <>
          <SectionTitle>{messages.review}</SectionTitle>
          <ListGroup>
            {missedLessons.map(({ lessonId }) => (
              <LessonLink key={lessonId} lessonId={lessonId} />
            ))}
          </ListGroup>
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { flexGrow: 1 },
});
