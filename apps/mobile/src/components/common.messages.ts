export const commonMessages = {
  appName: 'Orbitling',
  back: 'Back',
  close: 'Close',
  done: 'Done',
  tryAgain: 'Try again',
  readLesson: 'Read the lesson',
  showList: 'Show as a list',
  notNow: 'Not now',
  openSettings: 'Open settings',
  starCount: (starCount: number): string => `${starCount} of 3 stars`,
};

export function formatXpEarned(xp: number): string {
  'worklet';
  return `+${xp} XP`;
}
