import { findRegionName } from './regions.rules';

test.each([
  [48.9, 2.4, 'France'],
  [39, -98, 'the United States'],
  [-25, 134, 'Australia'],
  [0, 0, 'the Atlantic Ocean'],
  [-20, 80, 'the Indian Ocean'],
  [35, 18, 'the Mediterranean Sea'],
  [5, 180, 'the Pacific Ocean'],
  [-51.8, -180, 'the Pacific Ocean'],
])('latitude %d, longitude %d is in %s', (latitude, longitude, expectedName) => {
  expect(findRegionName({ latitude, longitude })).toBe(expectedName);
});

test("a latitude beyond the station's orbit has no region", () => {
  expect(findRegionName({ latitude: 70, longitude: 20 })).toBeNull();
});
