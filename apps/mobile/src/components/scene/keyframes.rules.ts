import { clampValue } from '../../platform/interpolation.rules';

type KeyframeSpan<Keyframe> = { start: Keyframe; end: Keyframe; fraction: number };

/** The two keyframes around the fractional index `position`, which is clamped to the array. */
export function getKeyframeSpan<Keyframe>(keyframes: readonly Keyframe[], position: number): KeyframeSpan<Keyframe> {
  'worklet';
  const clampedPosition = clampValue(position, 0, keyframes.length - 1);
  const start = keyframes[Math.floor(clampedPosition)];
  const end = keyframes[Math.ceil(clampedPosition)];
  if (start === undefined || end === undefined) throw new Error('keyframes is empty');
  return { start, end, fraction: clampedPosition % 1 };
}
