import { flyMission } from '../../../test/support/rocket-steps';
import { applyFlightResult } from './records.rules';

const LAB = { bestPayloadsKg: { clouds: 1000 }, flightCount: 3, bestApogee: 50_000, bestSpeed: 900 };

test('a lighter win keeps the payload record', () => {
  expect(applyFlightResult(LAB, flyMission('clouds')).bestPayloadsKg).toEqual({ clouds: 1000 });
});

test('a missed goal sets no payload record', () => {
  expect(applyFlightResult(LAB, flyMission('balloon')).bestPayloadsKg).toEqual({ clouds: 1000 });
});

test('a missed goal can still set the height record', () => {
  const result = flyMission('clouds', { fuelPercent: 50 });

  expect(applyFlightResult(LAB, result).bestApogee).toBe(result.flight.apogee);
});

test('an escape leaves the height record finite', () => {
  const result = flyMission('escape', { stageCount: 3, fuelPercent: 80 });

  expect(applyFlightResult(LAB, result).bestApogee).toBe(50_000);
});
