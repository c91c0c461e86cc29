import { formatNumber } from '../../platform/number-format.rules';

export const homeMessages = {
  greeting: (name: string): string => `Hi, ${name}!`,
  switchProfile: 'Switch profile',
  settings: 'Settings',
  streak: (streakDays: number): string => `${streakDays}-day streak`,
  rankSummary: (rankIndex: number, xp: number): string => `Rank ${rankIndex + 1} · ${formatNumber(xp)} XP`,
  xpBar: 'XP toward the next 500',
  quickQuiz: 'Quick quiz',
};
