import { Body } from 'astronomy-engine';
import { LONDON, SYDNEY } from '../../../test/support/observer-locations';
import { sampleNight } from './night-samples.rules';
import { getSkyPosition } from './sky-position.rules';

describe.each([LONDON, SYDNEY])('in $cityName', (location) => {
  const samples = sampleNight('2027-01-18', location);

  test('the sampled altitude of the Sun is within 0.1° of the exact one', () => {
    const errors = samples.map(
      ({ instant, sunAltitude }) => sunAltitude - getSkyPosition(Body.Sun, instant, location).altitude,
    );
    expect(Math.max(...errors.map(Math.abs))).toBeLessThan(0.1);
  });

  test('the sampled altitude of the Moon is within 2.5° of the exact one', () => {
    const errors = samples.map(
      ({ instant, moon }) => moon.altitude - getSkyPosition(Body.Moon, instant, location).altitude,
    );
    expect(Math.max(...errors.map(Math.abs))).toBeLessThan(2.5);
  });
});
