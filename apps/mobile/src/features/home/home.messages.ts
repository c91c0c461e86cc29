export const homeMessages = {
  greeting: (name: string): string => `Hi, ${name}!`,
  switchProfile: 'Switch profile',
  quickQuiz: 'Quick quiz',
  playTogether: 'Play together',
};
