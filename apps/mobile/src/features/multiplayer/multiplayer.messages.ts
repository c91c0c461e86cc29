import { CATEGORY_TITLES } from '@orbitling/content';
import { formatCount, formatNumber } from '../../platform/number-format.rules';
import { MAX_PLAYER_COUNT } from './multiplayer.constants';
import type { MatchSettings } from './multiplayer.types';
import type { JoinProblem } from './player/player.rules';

export type GameProblem = JoinProblem | 'no-wifi' | 'network-denied' | 'hosting-failed';

/** The word joiner, U+2060, prevents a line break after the hyphen. */
export const WI_FI = 'Wi-\u2060Fi';

const ORDINAL_SUFFIXES = ['st', 'nd', 'rd'];

export const PROBLEM_MESSAGES: Record<GameProblem, { title: string; description: string }> = {
  'not-found': { title: 'Game not found', description: "Compare your code with the one on the host's screen." },
  unreachable: {
    title: 'Game not found',
    description: `Check the code, and use the same ${WI_FI} as the host. If it blocks games, try a phone's hotspot.`,
  },
  'lobby-full': {
    title: 'This game is full',
    description: `All ${MAX_PLAYER_COUNT} seats are taken. Team up with a friend, or join another game.`,
  },
  'already-started': {
    title: 'This game has started',
    description: 'You can join with the same code as soon as the host taps Play again.',
  },
  removed: { title: 'The host removed you', description: 'Ask the host before you join this game again.' },
  'version-mismatch': {
    title: 'Time for an update',
    description: 'You and the host have different versions of Orbitling. Update the app on both devices.',
  },
  'host-left': { title: 'Host left', description: 'This game is over. Thanks for playing.' },
  'host-silent': {
    title: 'Host left',
    description: "We can't reach the host. If the game comes back, you'll still have your points.",
  },
  'no-wifi': {
    title: 'No Wi-Fi',
    description: `Connect every device to the same ${WI_FI} or hotspot. It doesn't need the internet.`,
  },
  'network-denied': {
    title: 'Local network is off',
    description: 'Orbitling needs it to find the other players. A grown-up can switch it on in the device settings.',
  },
  'hosting-failed': {
    title: "The game didn't open",
    description: `This device can't host right now. Switch ${WI_FI} off and on, then try again.`,
  },
};

export const multiplayerMessages = {
  title: 'Play together',
  tagline: 'Who knows space best?',
  rules: 'Answer right and fast to win.',
  modes: {
    host: { title: 'Host a game', detail: `Show the questions to up to ${MAX_PLAYER_COUNT} players on your ${WI_FI}` },
    join: { title: 'Join a game', detail: "Scan or type the code on the host's screen" },
    oneDevice: { title: 'Play on one device', detail: `Take turns as players or teams, with no ${WI_FI}` },
  },
  checkingNetwork: `Checking your ${WI_FI}`,
  isHotspot: 'This device is the hotspot',
  topic: 'Topic',
  questions: 'Questions',
  questionCount: (count: number): string => formatCount(count, 'question'),
  matchSummary: ({ topic, questionCount }: MatchSettings): string =>
    `${CATEGORY_TITLES[topic]} · ${formatCount(questionCount, 'question')}`,
  players: 'Players',
  playerCount: (count: number): string => `${count} of ${MAX_PLAYER_COUNT}`,
  addPlayer: 'Add',
  removePlayer: (name: string, isAway: boolean): string => `Remove ${name}${isAway ? ', away' : ''}`,
  away: 'Away',
  you: 'You',
  start: 'Start the game',
  lastQuestion: 'Last question',
  secondsLeft: (seconds: number): string => `${formatCount(seconds, 'second')} left`,
  shapes: { triangle: 'Triangle', circle: 'Circle', square: 'Square', heart: 'Heart' },
  correctAnswer: 'Correct answer',
  timeUp: "Time's up",
  noPoints: 'No points this time',
  pointsEarned: (points: number): string => `+${formatCount(points, 'point')}`,
  pointsDelta: (points: number): string => `+${formatNumber(points)}`,
  points: (points: number): string => formatCount(points, 'point'),
  streak: (streak: number): string => `${streak} in a row`,
  position: (position: number): string => `${position}${ORDINAL_SUFFIXES[position - 1] ?? 'th'} place`,
  leaderboard: 'Leaderboard',
  showLeaderboard: 'Show the leaderboard',
  showPodium: 'Show the podium',
  winner: (name: string): string => `${name} wins!`,
  tie: "It's a tie!",
  noWinner: 'Good game',
  playAgain: 'Play again',
};
