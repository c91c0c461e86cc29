import { UNUSUAL_NAMES } from '../../../dev/scenarios/learning.scenarios';
import { findNameProblem, hasPrintableText, normalizeName } from './name.rules';

test.each([...UNUSUAL_NAMES, '👩‍🚀', 'علی‌رضا', "O'Neil"])('%s is accepted unchanged', (name) => {
  expect([findNameProblem(name), normalizeName(name)]).toEqual([null, name]);
});

test.each([
  ['nothing', ''],
  ['spaces', ' \u00A0\u3000'],
  ['control characters', '\u0000\t\n'],
  ['zero-width characters', '\u200B\u200D\uFEFF'],
  ['fillers', '\u3164\u2800\u115F'],
  ['a lone variation selector', '\uFE0F'],
])('a name of %s has no printable text', (_, name) => {
  expect(hasPrintableText(name)).toBe(false);
});

test.each([
  ['outer and repeated spaces', '  Mia \u00A0 Rose\n', 'Mia Rose'],
  ['pasted direction marks', '\u202AMia\u202C', 'Mia'],
  ['a separate accent', 'Zoe\u0308', 'Zoë'],
])('%s make no difference', (_, input, expected) => {
  expect(normalizeName(input)).toBe(expected);
});

test.each([
  ['24 family emoji', '👨‍👩‍👧‍👦'.repeat(24), null],
  ['25 letters', 'W'.repeat(25), 'too-long'],
  ['a pasted book', 'a'.repeat(5_000_000), 'too-long'],
])('the length of %s', (_, input, expectedProblem) => {
  expect(findNameProblem(input)).toBe(expectedProblem);
});
