import { getJumpHeightMeters, getJumpSeconds, getScaleReading } from './weight.rules';

test.each([
  ['earth', 30],
  ['mars', 11],
  ['moon', 5],
  ['jupiter', 71],
])('on %s a 30 kg child reads %d kg', (worldId, expectedKilograms) => {
  expect(getScaleReading(30, worldId)).toBeCloseTo(expectedKilograms, 0);
});

test.each([
  ['earth', 0.3],
  ['mars', 0.79],
  ['moon', 1.84],
])('on %s the same jump is %d m high', (worldId, expectedMeters) => {
  expect(getJumpHeightMeters(worldId, getJumpSeconds(worldId) / 2)).toBeCloseTo(expectedMeters);
});

test.each([-1, 10])('the jumper is on the ground %d seconds after takeoff', (seconds) => {
  expect(getJumpHeightMeters('moon', seconds)).toBe(0);
});
