import { getLesson, type Lesson, type LessonPage } from '@orbitling/content';
import { useFeedback } from '@orbitling/ui';
import { useState } from 'react';
import { useRecords } from '../../platform/records/useRecords';
import { useServices } from '../../platform/useServices';
import { useActiveProfile } from '../profiles/useActiveProfile';
import type { ActivityResult } from '../progress/progress.types';
import { useRecordActivity } from '../progress/useRecordActivity';
import { getBookmarksRecord } from './bookmarks.repository';

export type LessonModel = {
  lesson: Lesson;
  page: LessonPage;
  pageIndex: number;
  isLastPage: boolean;
  /** Set once the lesson is marked read. */
  result: ActivityResult | null;
  onTurnPage: (direction: 1 | -1) => void;
  onMarkRead: () => void;
};

export function useLesson(lessonId: string): LessonModel {
  const records = useRecords();
  const { randomSource } = useServices();
  const recordActivity = useRecordActivity();
  const playFeedback = useFeedback();
  const bookmarksRecord = getBookmarksRecord(useActiveProfile().id);
  const lesson = getLesson(lessonId);
  const lastPageIndex = lesson.pages.length - 1;
  const [activityId] = useState(randomSource.createId);
  const [pageIndex, setPageIndex] = useState(() =>
    Math.min(records.read(bookmarksRecord)[lessonId] ?? 0, lastPageIndex),
  );
  const [result, setResult] = useState<ActivityResult | null>(null);
  const page = lesson.pages[pageIndex];
  if (!page) throw new Error(`Lesson "${lessonId}" has no page at index ${pageIndex}`);

  function saveBookmark(index: number): void {
    records.write(bookmarksRecord, { ...records.read(bookmarksRecord), [lessonId]: index });
  }

  function onTurnPage(direction: 1 | -1): void {
    const nextIndex = pageIndex + direction;
    if (nextIndex < 0 || nextIndex > lastPageIndex) return;
    playFeedback('page');
    setPageIndex(nextIndex);
    saveBookmark(nextIndex);
  }

  function onMarkRead(): void {
    const activityResult = recordActivity({ kind: 'lesson', id: activityId, lessonId });
    saveBookmark(0);
    playFeedback('complete');
    setResult((firstResult) => firstResult ?? activityResult);
  }

  return { lesson, page, pageIndex, isLastPage: pageIndex === lastPageIndex, result, onTurnPage, onMarkRead };
}
