import { getStageFontSize } from './stage-font.rules';

test("a font scale of 2 doubles a small phone's text", () => {
  expect(getStageFontSize({ size: 20 }, { stageScale: 0.8, fontScale: 2 })).toBe(32);
});

test.each([
  [1.25, 30],
  [2, 40],
])('a stage scale of 1.5 and a font scale of %d do not multiply', (fontScale, expected) => {
  expect(getStageFontSize({ size: 20 }, { stageScale: 1.5, fontScale })).toBe(expected);
});

test('the font scale multiplies baseSize', () => {
  expect(getStageFontSize({ size: 26, baseSize: 16 }, { stageScale: 1, fontScale: 2 })).toBe(32);
});

test('baseSize never reduces the standard size', () => {
  expect(getStageFontSize({ size: 26, baseSize: 16 }, { stageScale: 1, fontScale: 1.25 })).toBe(26);
});

test('no text is smaller than a scaled caption', () => {
  expect(getStageFontSize({ size: 12 }, { stageScale: 1.5, fontScale: 2 })).toBe(26);
});
