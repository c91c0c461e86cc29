import { useFeedback } from '@orbitling/ui';
import { useState } from 'react';
import { useRecords } from '../../platform/records/useRecords';
import { useAppNavigation } from '../../platform/useAppNavigation';
import { useServices } from '../../platform/useServices';
import { useActiveProfile } from '../profiles/useActiveProfile';
import { countCorrect } from '../progress/answers.rules';
import { isExamPass } from '../progress/exam-pass.rules';
import type { ExamActivity } from '../progress/progress.types';
import { useRecordActivity } from '../progress/useRecordActivity';
import { getAnswers, type SessionAction } from '../quiz/session.rules';
import type { Session } from '../quiz/session.schema';
import { useSession } from '../quiz/useSession';
import { createExam, readResumableExam, saveExam } from './exam.service';

export type ExamModel = {
  session: Session;
  isFailed: boolean;
  onSelect: (choiceIndex: number) => void;
  onPrevious: () => void;
  onNext: () => void;
  onFinish: () => void;
  onRetake: () => void;
};

export function useExam(courseId: string): ExamModel {
  const records = useRecords();
  const { randomSource } = useServices();
  const navigation = useAppNavigation();
  const recordActivity = useRecordActivity();
  const playFeedback = useFeedback();
  const { id: profileId, name: learnerName } = useActiveProfile();
  const [session, dispatch] = useSession(
    () => readResumableExam(records, profileId, courseId) ?? createExam(courseId, randomSource),
  );
  const [isFailed, setIsFailed] = useState(false);

  function applyAndSave(action: SessionAction): void {
    saveExam(records, profileId, courseId, dispatch(action));
  }

  function onSelect(choiceIndex: number): void {
    playFeedback('select');
    applyAndSave({ type: 'select', choiceIndex });
  }

  function onFinish(): void {
    // After the first tap there is no saved exam, so a second tap does nothing.
    const finishedSession = readResumableExam(records, profileId, courseId);
    if (!finishedSession) return;
    const activity: ExamActivity = {
      kind: 'exam',
      id: session.id,
      courseId,
      learnerName,
      answers: getAnswers(finishedSession),
    };
    const { xpEarned } = recordActivity(activity);
    saveExam(records, profileId, courseId, null);
    if (isExamPass(activity)) {
      playFeedback('complete');
      navigation.replace('Certificate', {
        profileId,
        courseId,
        pass: { score: countCorrect(activity.answers), xpEarned },
      });
    } else {
      setIsFailed(true);
    }
  }

  return {
    session,
    isFailed,
    onSelect,
    onPrevious: () => applyAndSave({ type: 'previous' }),
    onNext: () => applyAndSave({ type: 'next' }),
    onFinish,
    onRetake: () => navigation.replace('Exam', { courseId }),
  };
}
