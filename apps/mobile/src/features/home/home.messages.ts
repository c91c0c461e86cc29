export const homeMessages = {
  greeting: (name: string): string => `Hi, ${name}!`,
  switchProfile: 'Switch profile',
  settings: 'Settings',
  quickQuiz: 'Quick quiz',
  playTogether: 'Play together',
};
