import { planFlight } from './flight-plan.rules';
import { getOrbit } from './orbit.rules';
import { simulateFlight } from './simulation.rules';

// Apollo 11, from NASA SP-4029 and the flight evaluation report MPR-SAT-FE-69-9. Each dry mass includes the interstage
// or instrument unit above the stage. The first stage's propellant is reduced to match 2,899,008 kg at release.
const SATURN_V = {
  stages: [
    {
      dryMass: 130_422 + 5206,
      propellantMass: 2_145_798 - 35_517,
      seaLevelThrust: 33_851_000,
      vacuumThrust: 38_882_000,
      vacuumSpecificImpulse: 304.1,
      diameter: 10.06,
    },
    {
      dryMass: 36_158 + 3663,
      propellantMass: 443_235,
      seaLevelThrust: 5_115_000,
      vacuumThrust: 5_115_000,
      vacuumSpecificImpulse: 425,
      diameter: 10.06,
    },
    {
      dryMass: 11_273 + 1939,
      propellantMass: 107_096,
      seaLevelThrust: 901_200,
      vacuumThrust: 901_200,
      vacuumSpecificImpulse: 428.7,
      diameter: 6.6,
    },
  ],
  payloadMass: 49_735,
};
const SMALL_STAGE = {
  dryMass: 3000,
  propellantMass: 8000,
  seaLevelThrust: 240_000,
  vacuumThrust: 280_000,
  vacuumSpecificImpulse: 240,
  diameter: 1.6,
};
const LOW_ORBIT = { kind: 'circular-orbit', altitude: 200_000 };

function flyVertically(stageChanges = {}, planChanges = {}) {
  const vehicle = { stages: [{ ...SMALL_STAGE, ...stageChanges }], payloadMass: 500 };
  return simulateFlight({ ...planFlight(vehicle, { kind: 'vertical' }), ...planChanges });
}

function flySaturnV(target = LOW_ORBIT, planChanges = {}) {
  return simulateFlight({ ...planFlight(SATURN_V, target), ...planChanges });
}

function findSeparation(flight, droppedStageIndex) {
  return flight.states.find(({ stageIndex }) => stageIndex > droppedStageIndex);
}

function getRelativeError(actual, expected) {
  return Math.abs(actual / expected - 1);
}

test('Saturn V reaches orbit', () => {
  expect(flySaturnV().outcome).toBe('orbit');
});

test.each([
  ['first', 0, 2773.9],
  ['second', 1, 6918.8],
])("Saturn V's speed at the %s separation is within 10 percent of Apollo 11's", (_, stageIndex, expectedSpeed) => {
  const { verticalSpeed, horizontalSpeed } = findSeparation(flySaturnV(), stageIndex).motion;

  expect(getRelativeError(Math.hypot(verticalSpeed, horizontalSpeed), expectedSpeed)).toBeLessThan(0.1);
});

test('halving the time step changes a suborbital apogee by under 1%', () => {
  const plan = planFlight({ stages: [SMALL_STAGE], payloadMass: 500 }, { kind: 'vertical' });

  const fineFlight = simulateFlight({ ...plan, timeStep: plan.timeStep / 2 });

  expect(getRelativeError(simulateFlight(plan).apogee, fineFlight.apogee)).toBeLessThan(0.01);
});

test('the same plan gives the same flight', () => {
  expect(flyVertically()).toEqual(flyVertically());
});

test.each([
  ['too-heavy', { propellantMass: 30_000 }],
  ['fell-short', { propellantMass: 2000 }],
  ['space', {}],
  ['escape', { vacuumSpecificImpulse: 2000 }],
])('a vertical flight can end as %s', (expectedOutcome, stageChanges) => {
  expect(flyVertically(stageChanges).outcome).toBe(expectedOutcome);
});

test('drag keeps a wider rocket lower', () => {
  expect(flyVertically({ diameter: 3 }).apogee).toBeLessThan(flyVertically().apogee);
});

test('a coast to the Moon and back conserves energy', () => {
  const { states, finalOrbit } = flySaturnV({ kind: 'apogee', altitude: 384_400_000 });
  const cutoffState = states.find(({ phase }) => phase === 'coast');

  expect(getRelativeError(finalOrbit.energy, getOrbit(cutoffState.motion).energy)).toBeLessThan(0.001);
});

test('a second burn raises the perigee to a high target', () => {
  const { finalOrbit } = flySaturnV({ kind: 'circular-orbit', altitude: 2_000_000 });

  expect(getRelativeError(finalOrbit.perigee, 2_000_000)).toBeLessThan(0.05);
});

test('a commanded separation happens at its time, between two steps', () => {
  const flight = flySaturnV(LOW_ORBIT, { separationTimes: { 0: 100.25 } });

  expect(findSeparation(flight, 0).time).toBeCloseTo(100.25);
});

test('an empty stage stays attached until the separation timeout', () => {
  const flight = flySaturnV(LOW_ORBIT, { separationTimeout: 20 });
  const burnoutState = flight.states.find(({ propellantMass }) => propellantMass === 0);

  expect(findSeparation(flight, 0).time).toBeCloseTo(burnoutState.time + 20);
});

test('dropping the first stage early loses the orbit', () => {
  expect(flySaturnV(LOW_ORBIT, { separationTimes: { 0: 30 } }).outcome).toBe('fell-short');
});
