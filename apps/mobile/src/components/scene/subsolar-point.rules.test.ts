import { getSubsolarPoint } from './subsolar-point.rules';

test('the Sun is over the Tropic of Cancer at the June solstice', () => {
  expect(getSubsolarPoint(new Date('2027-06-21T12:00Z')).latitude).toBeCloseTo(23.44, 1);
});

test('the Sun is over 90° west six hours after noon in Greenwich', () => {
  expect(getSubsolarPoint(new Date('2027-06-13T18:00Z')).longitude).toBeCloseTo(-90, 0);
});
