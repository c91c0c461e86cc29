import { useAppNavigation } from '../../platform/useAppNavigation';
import type { NextStep } from './next-step.rules';

/** `replace` closes the current screen, so that going back skips it. */
export function useOpenStep(method: 'navigate' | 'replace' = 'navigate'): (step: NextStep) => void {
  const navigation = useAppNavigation();
  const openRoute: typeof navigation.replace = navigation[method];
  return (step) => {
    if (step.kind === 'lesson') openRoute('Lesson', { lessonId: step.lessonId });
    else if (step.kind === 'exam') openRoute('Exam', { courseId: step.course.id });
    else openRoute('QuizCategories');
  };
}
