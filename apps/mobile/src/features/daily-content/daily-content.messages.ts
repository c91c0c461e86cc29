import { formatCount } from '../../platform/number-format.rules';
import { XP_AWARDS } from '../progress/progress.constants';
import { CHALLENGE_QUESTION_COUNT } from './daily-content.constants';

export const challengeMessages = {
  title: 'Daily Challenge',
  headlines: {
    ready: 'Five questions.\nReady to fly?',
    'in-progress': 'On your way',
    done: 'Mission complete',
  },
  actions: { ready: `Play · ${XP_AWARDS.dailyChallenge} XP`, 'in-progress': 'Keep flying' },
  progress: (answerCount: number): string => `${answerCount} of ${CHALLENGE_QUESTION_COUNT} answered`,
  earned: `${XP_AWARDS.dailyChallenge} XP earned`,
  comeBack: 'Five new questions\nland tomorrow',
};

export const pictureMessages = {
  title: 'Picture of the Day',
  eyebrow: (date: string): string => `Picture of the Day · ${date}`,
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
};

export const eventMessages = {
  title: 'Today in Space',
  spokenDate: (date: string, year: number): string => `${date}, ${year}`,
  yearsAgo: (yearCount: number): string => (yearCount > 0 ? `${formatCount(yearCount, 'year')} ago` : 'This year'),
};
