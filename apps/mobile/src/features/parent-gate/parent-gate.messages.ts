import { formatCount } from '../../platform/number-format.rules';

export const parentGateMessages = {
  title: 'Ask a grown-up',
  instruction: 'Grown-ups, solve this to continue.',
  problem: ([firstFactor, secondFactor]: [number, number]): string => `${firstFactor} × ${secondFactor}`,
  answerLabel: 'Answer',
  submit: 'Continue',
  wrongAnswer: "That isn't it. Here is a new one.",
  notANumber: 'Type the answer in digits.',
  delay: (seconds: number): string => `Try again in ${formatCount(seconds, 'second')}.`,
  linkFailed: "That didn't open. This device may not allow it.",
};
