import fc from 'fast-check';
import { flyMission } from '../../../../test/support/rocket-steps';
import { PAYLOAD_STEPS_KG } from '../design.constants';
import { FREE_FLIGHT, MISSIONS } from '../missions.constants';
import { createTimeline, getNextStillSeconds, getPassedCues } from './timeline.rules';

function createMissionTimeline(missionId, designChanges, { isStagingManual = false, ...planChanges } = {}) {
  const { flight, design } = flyMission(missionId, designChanges, planChanges);
  return createTimeline(flight, design, isStagingManual);
}

function getCueKinds({ cues }) {
  return cues.map(({ kind }) => kind);
}

function assertForAnyFlight(isExpected) {
  const setups = fc.tuple(
    fc.constantFrom(FREE_FLIGHT.id, ...MISSIONS.map(({ id }) => id)),
    fc.record({
      stageCount: fc.integer({ min: 1, max: 3 }),
      fuelPercent: fc.integer({ min: 5, max: 100 }),
      payloadKg: fc.constantFrom(...PAYLOAD_STEPS_KG),
    }),
    fc.record({ separationTimes: fc.array(fc.nat(400), { maxLength: 1 }) }),
  );
  fc.assert(
    fc.property(setups, (setup) => isExpected(createMissionTimeline(...setup))),
    { seed: 1, numRuns: 40 },
  );
}

test('a rocket that is too heavy ignites and never lifts off', () => {
  const timeline = createMissionTimeline('aurora', { fuelPercent: 100 });

  expect(getCueKinds(timeline)).toEqual(['three', 'two', 'one', 'ignition', 'too-heavy', 'end']);
});

test('the booster lands even when the flight is short', () => {
  const timeline = createMissionTimeline('clouds', { stageCount: 2, fuelPercent: 5, payloadKg: 30_000 });

  expect(getCueKinds(timeline)).toContain('booster-landing');
});

test.each([false, true])('an empty tank has a cue only with manual staging (%s)', (isStagingManual) => {
  const timeline = createMissionTimeline('first-orbit', {}, { isStagingManual });

  expect(getCueKinds(timeline).includes('burnout')).toBe(isStagingManual);
});

test('stepping shows every cue after the countdown', () => {
  const timeline = createMissionTimeline('clouds');
  const shownKinds = [];

  for (let sceneSeconds = 0; shownKinds.at(-1) !== 'end';) {
    sceneSeconds = getNextStillSeconds(timeline, sceneSeconds);
    shownKinds.push(getPassedCues(timeline, sceneSeconds).at(-1).kind);
  }

  expect(shownKinds).toEqual(getCueKinds(timeline).slice(3));
});

test('any flight plays in under two minutes', () => {
  assertForAnyFlight(({ cues }) => cues.at(-1).sceneSeconds < 120);
});

test('any flight has only finite keyframes', () => {
  assertForAnyFlight(({ keyframes }) => keyframes.flatMap(Object.values).every(Number.isFinite));
});
