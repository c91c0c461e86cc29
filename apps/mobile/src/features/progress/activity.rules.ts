import type { DiscoveryTopic } from '@orbitling/content';
import { toLocalDate, type LocalDate } from '../../platform/local-date.rules';
import { awardAchievements } from './achievements.rules';
import { applyAnswers, countCorrect } from './answers.rules';
import { addCompletedChallenge, isChallengeCompleted } from './challenge-dates.rules';
import { applyExamPass, isExamPass, issuePendingCertificates } from './exam-pass.rules';
import { STREAK_DAYS_PER_CARD, XP_AWARDS } from './progress.constants';
import type { Activity, ActivityResult, Progress } from './progress.types';
import { formatRankRewardId, parseRewardId } from './reward-id.rules';
import { updateSkillRating } from './skill.rules';
import { awardStarCard } from './star-cards.rules';
import { updateStreak } from './streak.rules';

const RECENT_ACTIVITY_COUNT = 50;
/** Above every achievement's target, and it bounds the record for topics with endless items. */
const MAX_DISCOVERIES_PER_TOPIC = 120;

type ActivityOf<Kind extends Activity['kind']> = Extract<Activity, { kind: Kind }>;

/** The only place where XP, streak, rank, cards, certificates and achievements are computed. */
export function applyActivity(progress: Progress, activity: Activity, now: Date): ActivityResult {
  if (progress.recentActivityIds.includes(activity.id)) return { progress, xpEarned: 0, rewards: [] };

  let next = applyOutcome(progress, activity, toLocalDate(now));
  if (isExamPass(activity)) next = awardStarCard(next, `${activity.id}/exam`, now);
  if (countsTowardStreak(activity)) next = applyStreakDay(next, activity.id, now);
  if (next.rankIndex > progress.rankIndex)
    next = { ...next, pendingRewardIds: [...next.pendingRewardIds, formatRankRewardId(next.rankIndex)] };
  next = awardAchievements(next, now);

  return {
    progress: {
      ...next,
      recentActivityIds: [...progress.recentActivityIds, activity.id].slice(-RECENT_ACTIVITY_COUNT),
    },
    xpEarned: next.xp - progress.xp,
    rewards: next.pendingRewardIds.slice(progress.pendingRewardIds.length).map(parseRewardId),
  };
}

export function isNewDiscovery({ discoveries }: Progress, topic: DiscoveryTopic, itemId: string): boolean {
  const itemIds = discoveries[topic] ?? [];
  return itemIds.length < MAX_DISCOVERIES_PER_TOPIC && !itemIds.includes(itemId);
}

function applyOutcome(progress: Progress, activity: Activity, today: LocalDate): Progress {
  const answered = 'answers' in activity ? applyAnswers(progress, activity.answers, today) : progress;
  switch (activity.kind) {
    case 'lesson':
      return applyLesson(progress, activity, today);
    case 'quiz':
      return applyQuiz(answered, activity);
    case 'exam':
      return isExamPass(activity) ? applyExamPass(answered, activity, today) : answered;
    case 'daily':
      return applyDailyChallenge(answered, activity);
    case 'game':
      return applyGame(progress, activity);
    case 'discovery':
      return applyDiscovery(progress, activity);
    case 'rename':
      return issuePendingCertificates(progress, activity.learnerName);
  }
}

function applyLesson(progress: Progress, { lessonId }: ActivityOf<'lesson'>, today: LocalDate): Progress {
  if (lessonId in progress.readLessons) return progress;
  return {
    ...progress,
    xp: progress.xp + XP_AWARDS.lesson,
    readLessons: { ...progress.readLessons, [lessonId]: today },
  };
}

function applyQuiz(progress: Progress, { answers, isFinished }: ActivityOf<'quiz'>): Progress {
  const { counters } = progress;
  const correctCount = countCorrect(answers);
  return {
    ...progress,
    xp: progress.xp + correctCount * XP_AWARDS.correctAnswer,
    skillRating: updateSkillRating(progress.skillRating, answers),
    counters: {
      ...counters,
      quizzesFinished: counters.quizzesFinished + Number(isFinished),
      perfectQuizzes: counters.perfectQuizzes + Number(isFinished && correctCount === answers.length),
    },
  };
}

function applyDailyChallenge(progress: Progress, { answers, startedOn }: ActivityOf<'daily'>): Progress {
  const skillRating = updateSkillRating(progress.skillRating, answers);
  if (isChallengeCompleted(progress, startedOn)) return { ...progress, skillRating };
  return {
    ...progress,
    skillRating,
    xp: progress.xp + XP_AWARDS.dailyChallenge,
    challengeStatuses: addCompletedChallenge(progress.challengeStatuses, startedOn),
  };
}

function applyGame(progress: Progress, { role, isWinner }: ActivityOf<'game'>): Progress {
  const { counters } = progress;
  return {
    ...progress,
    counters: {
      ...counters,
      gamesHosted: counters.gamesHosted + Number(role === 'host'),
      gamesJoined: counters.gamesJoined + Number(role === 'player'),
      gamesWon: counters.gamesWon + Number(isWinner),
    },
  };
}

function applyDiscovery(progress: Progress, { topic, itemId }: ActivityOf<'discovery'>): Progress {
  if (!isNewDiscovery(progress, topic, itemId)) return progress;
  return {
    ...progress,
    discoveries: { ...progress.discoveries, [topic]: [...(progress.discoveries[topic] ?? []), itemId] },
  };
}

function countsTowardStreak(activity: Activity): boolean {
  if (activity.kind === 'quiz') return activity.isFinished;
  return activity.kind === 'lesson' || activity.kind === 'exam' || activity.kind === 'daily';
}

function applyStreakDay(progress: Progress, activityId: string, now: Date): Progress {
  const streak = updateStreak(progress, now);
  const next = { ...progress, ...streak, bestStreakDays: Math.max(progress.bestStreakDays, streak.streakDays) };
  const isMilestone = streak.streakDays > progress.streakDays && streak.streakDays % STREAK_DAYS_PER_CARD === 0;
  return isMilestone ? awardStarCard(next, `${activityId}/streak`, now) : next;
}
