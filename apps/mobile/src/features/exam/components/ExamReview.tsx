import { getQuestion } from '@orbitling/content';
import { Button, Card, ListGroup, ProgressBar, Screen, SectionTitle, spacing, Stack, Text } from '@orbitling/ui';
import { ArrowClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowClockwise';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { LessonLink } from '../../../components/LessonLink';
import { ResultHeading } from '../../../components/ResultHeading';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { EXAM_PASS_SCORE } from '../../progress/progress.constants';
import { getCorrectChoice } from '../../quiz/question-script.rules';
import { groupMissesByLesson } from '../../quiz/quiz-result.rules';
import { quizMessages } from '../../quiz/quiz.messages';
import { isItemCorrect } from '../../quiz/session.rules';
import type { Session } from '../../quiz/session.schema';
import { ReadAloudButton } from '../../read-aloud/ReadAloudButton';
import { useReadAloud } from '../../read-aloud/useReadAloud';
import { examMessages as messages } from '../exam.messages';

export function ExamReview({ session, onRetake }: { session: Session; onRetake: () => void }): ReactElement {
  const score = session.items.filter(isItemCorrect).length;
  const readAloud = useReadAloud([messages.notYet, messages.score(score), messages.encouragement(score)]);
  return (
    <Screen
      glow="blue"
      header={
        <ScreenHeader kind="close">
          <ReadAloudButton readAloud={readAloud} />
        </ScreenHeader>
      }
      footer={<Button icon={ArrowClockwiseIcon} label={messages.retake} onPress={onRetake} />}
    >
      <ResultHeading pose="read" title={messages.notYet} detail={messages.score(score)} />
      <Card>
        <ProgressBar fraction={score / EXAM_PASS_SCORE} label={messages.passProgress} />
        <Text color="reading">{messages.encouragement(score)}</Text>
      </Card>
      <SectionTitle>{messages.review}</SectionTitle>
      {groupMissesByLesson(session).map(({ lessonId, questionIds }) => (
        <ListGroup key={lessonId}>
          <LessonLink lessonId={lessonId} />
          {questionIds.map((questionId) => (
            <Stack key={questionId} accessible gap="x1" style={styles.question}>
              <Text color="reading">{getQuestion(questionId).prompt}</Text>
              <Text variant="captionStrong" color="success">
                {quizMessages.answerIs(getCorrectChoice(questionId))}
              </Text>
            </Stack>
          ))}
        </ListGroup>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  question: { paddingHorizontal: spacing.x4, paddingVertical: spacing.x3 },
});
