import { findTappedMarkerIndex } from './hit-test.rules';

const MARKERS = [
  { x: 0, y: 0, isVisible: true },
  { x: 17, y: 0, isVisible: true },
  { x: 100, y: 0, isVisible: false },
];

test('a tap selects the nearest marker', () => {
  expect(findTappedMarkerIndex(MARKERS, { x: 12, y: 5 })).toBe(1);
});

test('a tap far from every marker selects nothing', () => {
  expect(findTappedMarkerIndex(MARKERS, { x: 0, y: 60 })).toBe(-1);
});

test('a hidden marker cannot be tapped', () => {
  expect(findTappedMarkerIndex(MARKERS, { x: 100, y: 0 })).toBe(-1);
});
