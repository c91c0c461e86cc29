import { CATEGORY_TITLES, type Question } from '@orbitling/content';
import { Screen, StateView } from '@orbitling/ui';
import type { ReactElement } from 'react';
import { LeaveDialog } from '../../components/LeaveDialog';
import { Mascot } from '../../components/Mascot';
import { ScreenHeader } from '../../components/ScreenHeader';
import type { ScreenProps } from '../../platform/navigation.types';
import { XP_AWARDS } from '../progress/progress.constants';
import { quizMessages as messages } from './quiz.messages';
import { QuizQuestion } from './QuizQuestion';
import { QuizResult } from './QuizResult';
import { useQuestionPool, useQuiz } from './useQuiz';

export function QuizScreen({ route, navigation }: ScreenProps<'Quiz'>): ReactElement {
  const { topic } = route.params;
  const pool = useQuestionPool(topic);
  const title = topic === 'practice' ? messages.practice : CATEGORY_TITLES[topic];
  if (pool.length > 0)
    return <Quiz pool={pool} title={title} onPlayAgain={() => navigation.replace('Quiz', { topic })} />;
  return (
    <Screen header={<ScreenHeader title={title} />}>
      <StateView
        artwork={<Mascot pose="sleep" size={160} />}
        title={messages.practiceEmptyTitle}
        description={`${messages.practiceDetail(0)}.`}
        action={{ label: messages.pickerTitle, onPress: () => navigation.popTo('QuizCategories') }}
      />
    </Screen>
  );
}

type QuizProps = { pool: readonly Question[]; title: string; onPlayAgain: () => void };

function Quiz({ pool, title, onPlayAgain }: QuizProps): ReactElement {
  const { result, leaveConfirmation, ...model } = useQuiz(pool);
  if (result)
    return <QuizResult title={title} session={model.session} xpEarned={result.xpEarned} onPlayAgain={onPlayAgain} />;
  return (
    <>
      <QuizQuestion {...model} xpPerCorrectAnswer={XP_AWARDS.correctAnswer} />
      <LeaveDialog confirmation={leaveConfirmation} {...messages.leave} />
    </>
  );
}
