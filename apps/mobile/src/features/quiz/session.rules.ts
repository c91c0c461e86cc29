import { getQuestion, hasQuestion } from '@orbitling/content';
import type { Random } from '../../platform/random-source.types';
import { shuffleItems } from '../../platform/random.rules';
import type { Answer, Progress } from '../progress/progress.types';
import type { Session, SessionItem } from './session.schema';

export type SessionAction =
  /** Final: a second answer to the same question is ignored. */
  | { type: 'answer'; choiceIndex: number }
  /** Can be changed until the session ends. */
  | { type: 'select'; choiceIndex: number }
  /** `newItem` extends a session whose questions are selected one at a time. */
  | { type: 'next'; newItem?: SessionItem }
  | { type: 'previous' };

export function createSessionItem(questionId: string, random: Random): SessionItem {
  return { questionId, choiceOrder: shuffleItems([0, 1, 2, 3], random), selectedIndex: null };
}

export function createSession(id: string, questionIds: readonly string[], random: Random): Session {
  return { id, items: questionIds.map((questionId) => createSessionItem(questionId, random)), currentIndex: 0 };
}

export function getCurrentItem({ id, items, currentIndex }: Session): SessionItem {
  const item = items[currentIndex];
  if (!item) throw new Error(`Session "${id}" has no item at index ${currentIndex}`);
  return item;
}

function selectChoice(session: Session, selectedIndex: number): Session {
  return {
    ...session,
    items: session.items.map((item, index) => (index === session.currentIndex ? { ...item, selectedIndex } : item)),
  };
}

export function reduceSession(session: Session, action: SessionAction): Session {
  const isAnswered = getCurrentItem(session).selectedIndex !== null;
  switch (action.type) {
    case 'answer':
      return isAnswered ? session : selectChoice(session, action.choiceIndex);
    case 'select':
      return selectChoice(session, action.choiceIndex);
    case 'next': {
      if (!isAnswered) return session;
      const items = action.newItem ? [...session.items, action.newItem] : session.items;
      return { ...session, items, currentIndex: Math.min(session.currentIndex + 1, items.length - 1) };
    }
    case 'previous':
      return { ...session, currentIndex: Math.max(0, session.currentIndex - 1) };
  }
}

export function isItemCorrect({ questionId, selectedIndex }: SessionItem): boolean {
  return selectedIndex === getQuestion(questionId).correctIndex;
}

export function getAnswers({ items }: Session): Answer[] {
  return items
    .filter(({ selectedIndex }) => selectedIndex !== null)
    .map((item) => ({
      questionId: item.questionId,
      category: getQuestion(item.questionId).category,
      isCorrect: isItemCorrect(item),
    }));
}

/** A saved session is stale when the app was killed just after counting it, or when an update removed one of its questions. */
export function canResumeSession(session: Session, progress: Progress): boolean {
  return (
    !progress.recentActivityIds.includes(session.id) && session.items.every(({ questionId }) => hasQuestion(questionId))
  );
}
