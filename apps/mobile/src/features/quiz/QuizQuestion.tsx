import { getQuestion } from '@orbitling/content';
import { DoubleTapGuard, Screen, useFeedback } from '@orbitling/ui';
import { useRef, type ReactElement } from 'react';
import type { ScrollView } from 'react-native';
import { useReadAloud } from '../read-aloud/useReadAloud';
import { AnswerFeedback } from './components/AnswerFeedback';
import { getFeedbackScript, getQuestionScript } from './question-script.rules';
import { QuestionHeader } from './QuestionHeader';
import { QuestionView } from './QuestionView';
import { quizMessages as messages } from './quiz.messages';
import { getAnswers, getCurrentItem } from './session.rules';
import type { Session } from './session.schema';

type QuizQuestionProps = {
  session: Session;
  questionCount: number;
  xpPerCorrectAnswer?: number;
  onAnswer: (choiceIndex: number) => void;
  onNext: () => void;
};

/** The screen for a session's current question, with feedback as soon as it is answered. */
export function QuizQuestion({
  session,
  questionCount,
  xpPerCorrectAnswer,
  onAnswer,
  onNext,
}: QuizQuestionProps): ReactElement {
  const playFeedback = useFeedback();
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
      >
        <QuestionView
          item={item}
          imageAsset={question.imageAsset}
          isRevealed={isAnswered}
          readAloud={readAloud}
          onSelect={onSelect}
        />
      </Screen>
      {isAnswered && (
        <AnswerFeedback
          item={item}
          xpIfCorrect={xpPerCorrectAnswer}
          nextLabel={questionNumber === questionCount ? messages.seeResult : messages.next}
          readAloud={readAloud}
          onLayout={() => scrollRef.current?.scrollToEnd()}
          onNext={onNext}
        />
      )}
      <DoubleTapGuard key={`${questionNumber}/${isAnswered}`} />
    </>
  );
}
