import {
  getAuroraBrightness,
  getDeflectedOffset,
  getShieldHalfWidth,
  getStandoffRatio,
  STORM_TIMELINE,
} from './magnetosphere.rules';

test('the strongest storm squashes the field to about 60% of its calm size', () => {
  expect(getStandoffRatio(1, STORM_TIMELINE.peak)).toBeCloseTo(0.61);
});

test('a weaker storm squashes the field less', () => {
  expect(getStandoffRatio(0.3, STORM_TIMELINE.peak)).toBeGreaterThan(getStandoffRatio(1, STORM_TIMELINE.peak));
});

test('the field recovers after the storm', () => {
  expect(getStandoffRatio(1, STORM_TIMELINE.passed)).toBe(1);
});

test('the poles glow only after the storm arrives', () => {
  expect(getAuroraBrightness(1, STORM_TIMELINE.arrival)).toBe(0);
  expect(getAuroraBrightness(1, STORM_TIMELINE.passing)).toBe(1);
});

test('a particle travels straight until it meets the field', () => {
  expect(getDeflectedOffset(-20, -150, 100)).toBe(-20);
});

test.each([-90, 0, 90])('a particle aimed at Earth is outside the field at x = %d', (x) => {
  expect(getDeflectedOffset(1, x, 100)).toBeGreaterThan(getShieldHalfWidth(x, 100));
});
