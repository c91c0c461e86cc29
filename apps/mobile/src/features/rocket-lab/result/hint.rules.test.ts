import { flyMission } from '../../../../test/support/rocket-steps';
import { MISSIONS } from '../missions.constants';
import { getHint } from './hint.rules';

test.each(MISSIONS)('three hints or fewer lead from the starter design to a win of "$title"', ({ id }) => {
  let result = flyMission(id);

  for (let hintCount = 0; hintCount < 3 && result.verdict !== 'won'; hintCount++) {
    result = flyMission(id, getHint(result, false).design);
  }

  expect(result.verdict).toBe('won');
});

test('the hint for a rocket that is too heavy makes it lift off', () => {
  const { design } = getHint(flyMission('station', { stageCount: 3, fuelPercent: 100 }), false);

  expect(flyMission('station', design).flight.outcome).not.toBe('too-heavy');
});

test('a good design that was staged badly gets the staging hint', () => {
  const result = flyMission('first-orbit', { fuelPercent: 90 }, { separationTimes: { 0: 20 } });

  expect(getHint(result, true).kind).toBe('staging');
});

test('a win suggests the payload of the next star', () => {
  expect(getHint(flyMission('clouds'), false)).toMatchObject({ kind: 'more-cargo', design: { payloadKg: 1000 } });
});

test('a win with three stars has no hint', () => {
  expect(getHint(flyMission('clouds', { fuelPercent: 30, payloadKg: 8000 }), false)).toBeNull();
});
