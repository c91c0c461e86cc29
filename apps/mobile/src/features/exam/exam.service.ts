import { getCourse } from '@orbitling/content';
import type { RandomSource } from '../../platform/random-source.types';
import { shuffleItems } from '../../platform/random.rules';
import type { RecordStore } from '../../platform/records/record.store';
import { EXAM_QUESTION_COUNT } from '../progress/progress.constants';
import { readProgress } from '../progress/progress.service';
import { canResumeSession, createSession } from '../quiz/session.rules';
import type { Session } from '../quiz/session.schema';
import { getSavedExamRecord } from './exam.repository';

export function createExam(courseId: string, { random, createId }: RandomSource): Session {
  const questionIds = shuffleItems(getCourse(courseId).examQuestionPool, random).slice(0, EXAM_QUESTION_COUNT);
  return createSession(createId(), questionIds, random);
}

export function readResumableExam(records: RecordStore, profileId: string, courseId: string): Session | null {
  const session = records.read(getSavedExamRecord(profileId, courseId));
  return session && canResumeSession(session, readProgress(records, profileId)) ? session : null;
}

/** `null` clears the saved exam. */
export function saveExam(records: RecordStore, profileId: string, courseId: string, session: Session | null): void {
  records.write(getSavedExamRecord(profileId, courseId), session);
}
