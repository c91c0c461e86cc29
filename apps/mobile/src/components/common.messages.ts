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
};

export function formatXpEarned(xp: number): string {
  'worklet';
  return `+${xp} XP`;
}
