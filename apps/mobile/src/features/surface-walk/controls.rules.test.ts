import { getKeyboardInput, getPadInput } from './controls.rules';
import { IDLE_INPUT } from './walker.rules';

test.each([
  [['ArrowUp', 'ArrowLeft'], { forward: 1, turn: -1 }],
  [['ArrowDown', 'ArrowRight'], { forward: -1, turn: 1 }],
  [['KeyW', 'KeyD'], { forward: 1, turn: 1 }],
  [['KeyS', 'KeyA'], { forward: -1, turn: -1 }],
  [['KeyE'], { tilt: 1 }],
])('the keys %j give %j', (pressedKeys, expected) => {
  expect(getKeyboardInput(pressedKeys)).toEqual({ ...IDLE_INPUT, ...expected });
});

test('opposite keys cancel', () => {
  expect(getKeyboardInput(['KeyW', 'ArrowDown'])).toEqual(IDLE_INPUT);
});

test('a thumb slightly off center walks straight', () => {
  expect(getPadInput(0.15, -1).turn).toBe(0);
});

test('a thumb beyond the pad gives no more than full speed', () => {
  expect(getPadInput(0, -3).forward).toBe(1);
});
