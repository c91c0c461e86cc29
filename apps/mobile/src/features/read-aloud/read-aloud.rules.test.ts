import { createScript, getSpokenPosition } from './read-aloud.rules';

const PARTS = ['Our star', 'Is the Sun hot?'];

test('a part without end punctuation gets a period', () => {
  expect(createScript(PARTS)).toBe('Our star. Is the Sun hot? ');
});

test('an offset in the script maps to its part', () => {
  expect(getSpokenPosition(PARTS, createScript(PARTS).indexOf('Sun'))).toEqual({ partIndex: 1, characterIndex: 7 });
});
