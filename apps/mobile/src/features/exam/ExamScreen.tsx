import { getCourse } from '@orbitling/content';
import type { ReactElement } from 'react';
import type { ScreenProps } from '../../platform/navigation.types';
import { ExamQuestion } from './components/ExamQuestion';
import { ExamReview } from './components/ExamReview';
import { useExam } from './useExam';

export function ExamScreen({ route }: ScreenProps<'Exam'>): ReactElement {
  const { courseId } = route.params;
  const model = useExam(courseId);
  return model.isFailed ? (
    <ExamReview session={model.session} onRetake={model.onRetake} />
  ) : (
    <ExamQuestion course={getCourse(courseId)} model={model} />
  );
}
