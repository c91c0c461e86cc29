import { OBJECTS } from './catalog.rules';
import { compareSize, describeSize, formatSize, getRulerLabels } from './size-text.rules';

test.each([
  [1.7e-15, 'metric', '1.7 femtometers'],
  [8e-6, 'metric', '8 micrometers'],
  [1, 'metric', '1 meter'],
  [1.2756e7, 'metric', '12,800 kilometers'],
  [8.798e26, 'metric', '93 billion light-years'],
  [8e-6, 'imperial', '8 micrometers'],
  [0.22, 'imperial', '8.7 inches'],
  [1.3, 'imperial', '4.3 feet'],
  [3.844e8, 'imperial', '239,000 miles'],
])('%p m in %s units reads "%s"', (sizeMeters, unitSystem, expectedText) => {
  expect(formatSize(sizeMeters, unitSystem)).toBe(expectedText);
});

test('a size says what it measures', () => {
  expect(describeSize({ sizeMeters: 330, dimension: 'tall' }, 'metric')).toBe('About 330 meters tall');
});

test.each([
  [8e-6, 'wide', '10 would fit across one hair'],
  [111, 'tall', 'As tall as 9 school buses'],
  [1.391e9, 'wide', 'As wide as 109 Earths'],
  [9.461e15, 'wide', 'Light needs 1 year to go this far'],
])('%p m %s compares as "%s"', (sizeMeters, dimension, expectedText) => {
  expect(compareSize({ sizeMeters, dimension })).toBe(expectedText);
});

test('no object is compared with a single reference', () => {
  expect(OBJECTS.map(compareSize).filter((text) => /^1 would|as 1 /.test(text))).toEqual([]);
});

test('the ruler has words for both ends of the zoom', () => {
  expect(getRulerLabels('metric')).toMatchObject({ '-15': '1 femtometer', 26: '10.6 billion light-years' });
});
