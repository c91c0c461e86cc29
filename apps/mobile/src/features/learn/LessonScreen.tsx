import type { ReactElement } from 'react';
import type { ScreenProps } from '../../platform/navigation.types';
import { LessonComplete } from './components/LessonComplete';
import { LessonReader } from './components/LessonReader';
import { useLesson } from './useLesson';

export function LessonScreen({ route }: ScreenProps<'Lesson'>): ReactElement {
  const model = useLesson(route.params.lessonId);
  return model.result ? (
    <LessonComplete lesson={model.lesson} xpEarned={model.result.xpEarned} />
  ) : (
    <LessonReader model={model} />
  );
}
