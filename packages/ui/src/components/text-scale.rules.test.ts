import { fitFontScale, scaleFont } from './text-scale.rules';

test('a long sentence of short words takes the full scale', () => {
  expect(fitFontScale(2, { text: 'Back up and keep all of your work', fontSize: 30, lineWidth: 300 })).toBe(2);
});

test('a word that would be wider than the line lowers the scale', () => {
  expect(fitFontScale(2, { text: 'Constellations', fontSize: 22, lineWidth: 300 })).toBeCloseTo(1.68, 2);
});

test('a hyphenated word is measured by its parts', () => {
  expect(fitFontScale(2, { text: 'Near-Earth', fontSize: 30, lineWidth: 200 })).toBe(2);
});

test('text stays as large as a caption at the same scale', () => {
  expect(fitFontScale(2, { text: 'W'.repeat(24), fontSize: 16, lineWidth: 200 }) * 16).toBe(26);
});

test('text stays as large as its standard size', () => {
  expect(fitFontScale(2, { text: 'W'.repeat(24), fontSize: 30, lineWidth: 200 })).toBe(1);
});

test('the line height grows with the font size', () => {
  expect(scaleFont({ fontSize: 16, lineHeight: 24 }, 1.5)).toEqual({ fontSize: 24, lineHeight: 36 });
});
