import { flyMission } from '../../../../test/support/rocket-steps';
import { getFuelVariants } from '../design.rules';
import { MISSIONS } from '../missions.constants';
import { getGaugeZone, getSpeedBudget, getSpeedScale } from './gauge.rules';

const HEIGHT_MISSIONS = MISSIONS.filter(({ goal }) => goal.kind === 'height');
const ZONES_BY_VERDICT = { undershot: 'low', won: 'good', overshot: 'high' };

function getSpeedZone({ mission, design }) {
  return getGaugeZone(getSpeedBudget(mission, design), getSpeedScale(mission));
}

test.each(HEIGHT_MISSIONS)('the speed gauge predicts the verdict of "$title"', ({ id, starPayloadsKg }) => {
  const results = starPayloadsKg
    .flatMap((payloadKg) => [1, 2].flatMap((stageCount) => getFuelVariants({ stageCount, payloadKg })))
    .map((design) => flyMission(id, design));

  expect(results.map(getSpeedZone)).toEqual(results.map(({ verdict }) => ZONES_BY_VERDICT[verdict]));
});

test.each([
  [50, 'low'],
  [90, 'good'],
])('for a first orbit, two stages with %i percent fuel read %s', (fuelPercent, expectedZone) => {
  expect(getSpeedZone(flyMission('first-orbit', { fuelPercent }))).toBe(expectedZone);
});

test('a vertical flight that escapes Earth has a finite reading', () => {
  const { mission, design } = flyMission('clouds', { stageCount: 3, fuelPercent: 100 });

  expect(getSpeedBudget(mission, design)).toBeLessThan(Infinity);
});
