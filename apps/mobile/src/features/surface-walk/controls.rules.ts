import type { WalkInput } from './surface-walk.types';

/** The fraction of the pad's travel that has no effect, so that a thumb can walk straight. */
const DEAD_ZONE = 0.2;

export const JUMP_KEY = 'Space';

export function getKeyboardInput(pressedKeys: readonly string[]): WalkInput {
  'worklet';
  const getLevel = (...codes: string[]): number => Number(codes.some((code) => pressedKeys.includes(code)));
  return {
    forward: getLevel('ArrowUp', 'KeyW') - getLevel('ArrowDown', 'KeyS'),
    turn: getLevel('ArrowRight', 'KeyD') - getLevel('ArrowLeft', 'KeyA'),
    tilt: getLevel('KeyE') - getLevel('KeyQ'),
  };
}

function applyDeadZone(deflection: number): number {
  'worklet';
  const magnitude = Math.min(1, Math.abs(deflection));
  return magnitude <= DEAD_ZONE ? 0 : (Math.sign(deflection) * (magnitude - DEAD_ZONE)) / (1 - DEAD_ZONE);
}

/** `x` and `y` are the thumb's offset right of and below the pad's center, as fractions of its travel. */
export function getPadInput(x: number, y: number): WalkInput {
  'worklet';
  return { forward: applyDeadZone(-y), turn: applyDeadZone(x), tilt: 0 };
}
