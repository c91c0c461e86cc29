import { getQuestion } from '@orbitling/content';
import {
  Button,
  Card,
  DoubleTapGuard,
  Screen,
  sizes,
  spacing,
  useFeedback,
  useIsReducedMotion,
  useLayout,
} from '@orbitling/ui';
import { useRef, type ReactElement } from 'react';
import { StyleSheet, View, type LayoutChangeEvent, type ScrollView } from 'react-native';
import { useReadAloud } from '../read-aloud/useReadAloud';
import { AnswerFeedback } from './components/AnswerFeedback';
import { FeedbackPanel } from './components/FeedbackPanel';
import { getFeedbackScript, getQuestionScript } from './question-script.rules';
import { QuestionHeader } from './QuestionHeader';
import { QuestionView } from './QuestionView';
import { quizMessages as messages } from './quiz.messages';
import { getAnswers, getCurrentItem, isItemCorrect } from './session.rules';
import type { Session } from './session.schema';

type QuizQuestionProps = {
  session: Session;
  questionCount: number;
  xpPerCorrectAnswer?: number;
  onAnswer: (choiceIndex: number) => void;
  onNext: () => void;
};

/**
 * The screen for a session's current question, with feedback as soon as it is answered. The feedback is a panel under
 * the screen. Large text does not fit in that panel, so the feedback then scrolls with the question.
 */
export function QuizQuestion({
  session,
  questionCount,
  xpPerCorrectAnswer,
  onAnswer,
  onNext,
}: QuizQuestionProps): ReactElement {
  const playFeedback = useFeedback();
  const { isLandscape, isLargeText } = useLayout();
  const animated = !useIsReducedMotion();
  const scrollRef = useRef<ScrollView>(null);
  const item = getCurrentItem(session);
  const question = getQuestion(item.questionId);
  const isAnswered = item.selectedIndex !== null;
  const readAloud = useReadAloud(isAnswered ? getFeedbackScript(item) : getQuestionScript(item));
  const questionNumber = session.currentIndex + 1;

  function onSelect(choiceIndex: number): void {
    playFeedback(choiceIndex === question.correctIndex ? 'correct' : 'wrong');
    onAnswer(choiceIndex);
  }

  function scrollToFeedback({ nativeEvent }: LayoutChangeEvent): void {
    scrollRef.current?.scrollTo({ y: nativeEvent.layout.y - spacing.x2, animated });
  }

  const feedback = <AnswerFeedback item={item} xpIfCorrect={xpPerCorrectAnswer} readAloud={readAloud} />;
  const nextButton = (
    <Button label={questionNumber === questionCount ? messages.seeResult : messages.next} onPress={onNext} />
  );

  return (
    <>
      <Screen
        key={item.questionId}
        width="page"
        scrollRef={scrollRef}
        header={
          <QuestionHeader
            questionNumber={questionNumber}
            questionCount={questionCount}
            answerCount={getAnswers(session).length}
          />
        }
        footer={isAnswered && isLargeText && nextButton}
      >
        <QuestionView
          item={item}
          imageAsset={question.imageAsset}
          isRevealed={isAnswered}
          readAloud={readAloud}
          onSelect={onSelect}
        />
        {isAnswered && isLargeText && (
          <View onLayout={scrollToFeedback} style={!isLandscape && styles.column}>
            <Card>{feedback}</Card>
          </View>
        )}
      </Screen>
      {isAnswered && !isLargeText && (
        <FeedbackPanel
          isCorrect={isItemCorrect(item)}
          footer={nextButton}
          onLayout={() => scrollRef.current?.scrollToEnd({ animated })}
        >
          {feedback}
        </FeedbackPanel>
      )}
      <DoubleTapGuard key={`${questionNumber}/${isAnswered}`} />
    </>
  );
}

const styles = StyleSheet.create({
  column: { alignSelf: 'center', width: '100%', maxWidth: sizes.column },
});
