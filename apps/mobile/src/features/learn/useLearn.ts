import { COURSES, type Course } from '@orbitling/content';
import { useAppNavigation } from '../../platform/useAppNavigation';
import { useActiveProfile } from '../profiles/useActiveProfile';
import { getCourseProgress, type CourseProgress } from '../progress/progress.rules';
import { useProgress } from '../progress/useProgress';

type LearnModel = {
  courses: { course: Course; progress: CourseProgress }[];
  passedCount: number;
  onOpenCourse: (courseId: string) => void;
  onOpenCertificates: () => void;
  onOpenGlossary: () => void;
};

export function useLearn(): LearnModel {
  const navigation = useAppNavigation();
  const profileId = useActiveProfile().id;
  const progress = useProgress();
  return {
    courses: COURSES.map((course) => ({ course, progress: getCourseProgress(progress, course) })),
    passedCount: Object.keys(progress.passedExams).length,
    onOpenCourse: (courseId) => navigation.navigate('Course', { courseId }),
    onOpenCertificates: () => navigation.navigate('Certificates', { profileId }),
    onOpenGlossary: () => navigation.navigate('Glossary'),
  };
}
