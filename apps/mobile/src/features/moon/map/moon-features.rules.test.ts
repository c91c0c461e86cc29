import { getNearbyFeatures, MOON_FEATURES } from './moon-features.rules';

test.each([
  ['apollo-11', 'sea-of-tranquility'],
  ['blue-ghost-1', 'sea-of-crises'],
])('the feature nearest to %s is %s', (featureId, expectedId) => {
  const feature = MOON_FEATURES.find(({ id }) => id === featureId);
  expect(getNearbyFeatures(feature, 1)).toMatchObject([{ id: expectedId }]);
});
