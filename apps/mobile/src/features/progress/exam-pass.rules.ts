import { COURSES, getCourse, getRankTitle } from '@orbitling/content';
import type { LocalDate } from '../../platform/local-date.rules';
import { hasPrintableText } from '../profiles/name.rules';
import { countCorrect } from './answers.rules';
import { EXAM_PASS_SCORE, XP_AWARDS } from './progress.constants';
import type { Activity, ExamActivity, Progress } from './progress.types';

export function isExamPass(activity: Activity): boolean {
  return activity.kind === 'exam' && countCorrect(activity.answers) >= EXAM_PASS_SCORE;
}

/** Issues every certificate that waits for a printable name, dated on the day of its pass. */
export function issuePendingCertificates(progress: Progress, learnerName: string): Progress {
  if (!hasPrintableText(learnerName)) return progress;
  const passedExams = { ...progress.passedExams };
  const certificates = { ...progress.certificates };
  for (const { id: courseId, rankAwarded } of COURSES) {
    const pass = passedExams[courseId];
    if (!pass?.isCertificatePending) continue;
    const rankTitle = getRankTitle(rankAwarded);
    certificates[courseId] = { courseId, nameOnCertificate: learnerName, rankTitle, issuedOn: pass.passedOn };
    passedExams[courseId] = { ...pass, isCertificatePending: false };
  }
  return { ...progress, passedExams, certificates };
}

export function applyExamPass(
  progress: Progress,
  { courseId, answers, learnerName }: ExamActivity,
  today: LocalDate,
): Progress {
  const previousPass = progress.passedExams[courseId];
  const bestScore = Math.max(countCorrect(answers), previousPass?.bestScore ?? 0);
  const passedProgress: Progress = {
    ...progress,
    xp: progress.xp + (previousPass ? 0 : XP_AWARDS.firstExamPass),
    rankIndex: Math.max(progress.rankIndex, getCourse(courseId).rankAwarded),
    passedExams: { ...progress.passedExams, [courseId]: { passedOn: today, bestScore, isCertificatePending: true } },
  };
  return issuePendingCertificates(passedProgress, learnerName);
}
