import { Pill } from '@orbitling/ui';
import type { ReactElement } from 'react';
import { StepHeader } from '../../components/StepHeader';
import { quizMessages as messages } from './quiz.messages';

type QuestionHeaderProps = { questionNumber: number; questionCount: number; answerCount: number };

export function QuestionHeader({ questionNumber, questionCount, answerCount }: QuestionHeaderProps): ReactElement {
  return (
    <StepHeader
      color="success"
      fraction={answerCount / questionCount}
      label={messages.progress(questionNumber, questionCount)}
    >
      <Pill text={messages.counter(questionNumber, questionCount)} />
    </StepHeader>
  );
}
