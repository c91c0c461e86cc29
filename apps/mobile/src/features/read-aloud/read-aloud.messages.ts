export const readAloudMessages = {
  start: 'Read aloud',
  stop: 'Stop reading',
  noVoice: 'This device has no English voice. A grown-up can add one in its speech settings.',
};
