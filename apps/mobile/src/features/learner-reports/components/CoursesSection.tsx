import { COURSES } from '@orbitling/content';
import { ListGroup, ListRow, ProgressRing, SectionTitle } from '@orbitling/ui';
import type { ReactElement } from 'react';
import { Illustration } from '../../../components/Illustration';
import { learnMessages } from '../../learn/learn.messages';
import { getCourseProgress } from '../../progress/progress.rules';
import type { Progress } from '../../progress/progress.types';
import { reportMessages as messages } from '../learner-reports.messages';

export function CoursesSection({ progress }: { progress: Progress }): ReactElement {
  return (
    <>
      <SectionTitle>{messages.courses}</SectionTitle>
      <ListGroup>
        {COURSES.map((course) => {
          const courseProgress = getCourseProgress(progress, course);
          return (
            <ListRow
              key={course.id}
              leading={<Illustration asset={`patches/${course.id}`} size={48} />}
              title={course.title}
              detail={learnMessages.describeCourse(courseProgress, course.lessonIds.length)}
              trailing={<ProgressRing fraction={courseProgress.fraction} />}
            />
          );
        })}
      </ListGroup>
    </>
  );
}
