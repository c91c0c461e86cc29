import { getLessonSummary, hasQuestion } from '@orbitling/content';
import { Callout, ListGroup, ListRow, SectionTitle } from '@orbitling/ui';
import type { ReactElement } from 'react';
import { RowThumbnail } from '../../../components/LessonLink';
import { getCourseCover, getNextStep } from '../../learn/next-step.rules';
import { getMistakeIds } from '../../progress/answers.rules';
import type { Progress } from '../../progress/progress.types';
import { groupByLesson } from '../../quiz/quiz-result.rules';
import { reportMessages as messages } from '../learner-reports.messages';

const REVIEW_LESSON_COUNT = 3;

function LessonRow({ lessonId, detail }: { lessonId: string; detail: string }): ReactElement {
  const { title, coverAsset } = getLessonSummary(lessonId);
  return <ListRow leading={<RowThumbnail asset={coverAsset} />} title={title} detail={detail} />;
}

/** The lessons with the most open mistakes, then the learner's next step. */
export function PracticeSection({ progress }: { progress: Progress }): ReactElement {
  const missedLessons = groupByLesson(getMistakeIds(progress).filter(hasQuestion)).slice(0, REVIEW_LESSON_COUNT);
  const step = getNextStep(progress);
  return (
    <>
      <SectionTitle>{messages.practice}</SectionTitle>
      <ListGroup>
        {missedLessons.map(({ lessonId, questionIds }) => (
          <LessonRow key={lessonId} lessonId={lessonId} detail={messages.missCount(questionIds.length)} />
        ))}
        {step.kind === 'lesson' && <LessonRow lessonId={step.lessonId} detail={messages.nextLesson} />}
        {step.kind === 'exam' && (
          <ListRow
            leading={<RowThumbnail asset={getCourseCover(step.course)} />}
            title={step.course.title}
            detail={messages.nextExam}
          />
        )}
      </ListGroup>
      {step.kind === 'quiz' && <Callout text={messages.allDone} />}
    </>
  );
}
