import { createTerrain } from '../../../test/support/terrain-builder';
import {
  advanceWalker,
  combineInputs,
  IDLE_INPUT,
  isAirborne,
  START_WALKER,
  startJump,
  turnWalker,
} from './walker.rules';

const FORWARD = { ...IDLE_INPUT, forward: 1 };

function simulateWalk({
  walker = START_WALKER,
  input = IDLE_INPUT,
  terrain = createTerrain(),
  seconds,
  frameRate = 60,
}) {
  const frames = [walker];
  for (let index = 0; index < seconds * frameRate; index += 1)
    frames.push(advanceWalker(frames.at(-1), input, terrain, 1 / frameRate));
  return frames;
}

test.each([5, 24, 144])(
  'a curved walk over hills ends at the same point at %i and at 60 frames a second',
  (frameRate) => {
    const walk = {
      input: { ...FORWARD, turn: 0.3 },
      terrain: createTerrain((x, z) => 10 + 2 * Math.sin((x + z) / 4)),
      seconds: 3,
    };
    const expected = simulateWalk(walk).at(-1);

    const actual = simulateWalk({ ...walk, frameRate }).at(-1);

    expect(Math.hypot(actual.x - expected.x, actual.z - expected.z)).toBeLessThan(0.02);
  },
);

test.each([
  ['Earth', 9.81, 0.5],
  ['Mars', 3.71, 1.32],
  ['the Moon', 1.62, 3.03],
])('a jump on %s, with a gravity of %f, peaks at %f m', (_, gravity, expectedMeters) => {
  const frames = simulateWalk({
    walker: startJump(START_WALKER),
    terrain: createTerrain(undefined, { gravity }),
    seconds: 4,
  });

  expect(Math.max(...frames.map(({ altitude }) => altitude))).toBeCloseTo(expectedMeters, 2);
});

test('a jump downhill lasts longer than a jump on level ground', () => {
  const countAirborneFrames = (terrain) =>
    simulateWalk({ walker: startJump(START_WALKER), input: FORWARD, terrain, seconds: 3 }).filter(isAirborne).length;

  expect(countAirborneFrames(createTerrain((_, z) => 40 - z / 2))).toBeGreaterThan(
    countAirborneFrames(createTerrain()),
  );
});

test('a second jump in the air has no effect', () => {
  const falling = { ...START_WALKER, altitude: 1, verticalSpeed: -1 };

  expect(startJump(falling)).toBe(falling);
});

test('a steep slope slows the walker', () => {
  const walker = simulateWalk({ input: FORWARD, terrain: createTerrain((_, z) => z * 2), seconds: 1 }).at(-1);

  expect(walker.z).toBeCloseTo(7 / Math.hypot(1, 2));
});

test('the walker stops at a shore', () => {
  const terrain = createTerrain((_, z) => 10 - z / 2, { liquidLevel: 8 });

  expect(simulateWalk({ input: FORWARD, terrain, seconds: 3 }).at(-1).z).toBeCloseTo(4, 0);
});

test('a walker at rest keeps its identity, so the scene is not redrawn', () => {
  expect(simulateWalk({ seconds: 1 }).at(-1)).toBe(START_WALKER);
});

test('the view cannot tip over backward', () => {
  expect(turnWalker(START_WALKER, 0, 10).pitch).toBeLessThan(Math.PI / 2);
});

test('the pad and the keyboard together are no faster than one of them', () => {
  expect(combineInputs(FORWARD, FORWARD)).toEqual(FORWARD);
});
