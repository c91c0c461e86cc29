import type { RecordStore } from '../../platform/records/record.store';
import { applyActivity } from './activity.rules';
import { countCorrect } from './answers.rules';
import { isExamPass } from './exam-pass.rules';
import { appendAttempt, getProgressRecord } from './progress.repository';
import type { Activity, ActivityResult, Progress } from './progress.types';

export function readProgress(records: RecordStore, profileId: string): Progress {
  return records.read(getProgressRecord(profileId));
}

/** Progress is one write, and it comes first: a crash before the history is written loses nothing that was earned. */
export function recordActivity(records: RecordStore, profileId: string, activity: Activity, now: Date): ActivityResult {
  const previousProgress = readProgress(records, profileId);
  const result = applyActivity(previousProgress, activity, now);
  if (result.progress === previousProgress) return result;

  records.write(getProgressRecord(profileId), result.progress);
  if ('answers' in activity) {
    appendAttempt(records, profileId, previousProgress.counters.attempts, {
      id: activity.id,
      kind: activity.kind,
      courseId: activity.kind === 'exam' ? activity.courseId : undefined,
      score: countCorrect(activity.answers),
      total: activity.answers.length,
      passed: isExamPass(activity),
      xpEarned: result.xpEarned,
      at: now.toISOString(),
    });
  }
  return result;
}

export function setSkillRating(records: RecordStore, profileId: string, skillRating: number): void {
  records.write(getProgressRecord(profileId), { ...readProgress(records, profileId), skillRating });
}
