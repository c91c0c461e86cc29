import { flyMission } from '../../../test/support/rocket-steps';
import { PAYLOAD_STEPS_KG } from './design.constants';
import { getFuelVariants } from './design.rules';
import { countStars, createStarterDesign, getMission, getNextMission } from './mission.rules';
import { FREE_FLIGHT, MISSIONS } from './missions.constants';

/** The largest rockets come first. */
function getDesigns(payloadKg) {
  return [1, 2, 3].flatMap((stageCount) => getFuelVariants({ stageCount, payloadKg })).reverse();
}

function isWinning(mission, design) {
  return flyMission(mission.id, design).verdict === 'won';
}

test.each(MISSIONS)('every star of "$title" can be won', (mission) => {
  const winnablePayloadsKg = mission.starPayloadsKg.filter((payloadKg) =>
    getDesigns(payloadKg).some((design) => isWinning(mission, design)),
  );

  expect(winnablePayloadsKg).toEqual(mission.starPayloadsKg);
});

test('no one design wins every mission', () => {
  const designs = PAYLOAD_STEPS_KG.flatMap(getDesigns);

  expect(designs.filter((design) => MISSIONS.every((mission) => isWinning(mission, design)))).toEqual([]);
});

test('only the first mission is won by its starter design', () => {
  expect(MISSIONS.filter((mission) => isWinning(mission, createStarterDesign(mission)))).toEqual([MISSIONS[0]]);
});

test('flying above a height range overshoots', () => {
  expect(flyMission('clouds', { fuelPercent: 50 }).verdict).toBe('overshot');
});

test('an orbit below the goal undershoots', () => {
  const result = flyMission('navigation', { stageCount: 2, fuelPercent: 100 });

  expect(result).toMatchObject({ flight: { outcome: 'orbit' }, verdict: 'undershot' });
});

test('in free flight a rocket with enough delta-v turns toward orbit', () => {
  expect(flyMission('free-flight', { stageCount: 2, fuelPercent: 90 }).flight.outcome).toBe('orbit');
});

test('a payload earns each star whose mass it reaches', () => {
  expect(countStars(getMission('first-orbit'), 2000)).toBe(2);
});

test('free flight follows the last mission', () => {
  expect(getNextMission(MISSIONS.at(-1))).toBe(FREE_FLIGHT);
});
