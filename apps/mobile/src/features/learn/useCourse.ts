import { getCourse, getLessonSummary, type Course, type LessonSummary } from '@orbitling/content';
import { useAppNavigation } from '../../platform/useAppNavigation';
import { useHasSavedExam } from '../exam/useHasSavedExam';
import { useActiveProfile } from '../profiles/useActiveProfile';
import { getCourseProgress } from '../progress/progress.rules';
import { useProgress } from '../progress/useProgress';

type CourseModel = {
  course: Course;
  fraction: number;
  lessons: (LessonSummary & { isRead: boolean })[];
  /** Undefined until the exam is passed. */
  bestScore: number | undefined;
  examAction: 'take' | 'resume' | 'retake';
  onOpenLesson: (lessonId: string) => void;
  onOpenExam: () => void;
  onOpenCertificate: () => void;
};

export function useCourse(courseId: string): CourseModel {
  const navigation = useAppNavigation();
  const profileId = useActiveProfile().id;
  const progress = useProgress();
  const hasSavedExam = useHasSavedExam(courseId);
  const course = getCourse(courseId);
  const bestScore = progress.passedExams[courseId]?.bestScore;
  const newExamAction = bestScore === undefined ? 'take' : 'retake';
  return {
    course,
    fraction: getCourseProgress(progress, course).fraction,
    lessons: course.lessonIds.map((id) => ({ ...getLessonSummary(id), isRead: id in progress.readLessons })),
    bestScore,
    examAction: hasSavedExam ? 'resume' : newExamAction,
    onOpenLesson: (lessonId) => navigation.navigate('Lesson', { lessonId }),
    onOpenExam: () => navigation.navigate('Exam', { courseId }),
    onOpenCertificate: () => navigation.navigate('Certificate', { profileId, courseId }),
  };
}
