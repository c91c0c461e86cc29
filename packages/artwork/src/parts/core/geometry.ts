import { randomLcg } from 'd3-random';

export type Point = { x: number; y: number };

/** Returns a repeatable generator of numbers in [0, 1), so that an unchanged source renders an unchanged image. */
export function createRandom(seed: number): () => number {
  return randomLcg(Math.abs(Math.sin(seed + 1)));
}

/** `angleDegrees` runs clockwise from the positive x axis. */
export function getPolarPoint(radius: number, angleDegrees: number): Point {
  const angleRadians = (angleDegrees * Math.PI) / 180;
  return { x: radius * Math.cos(angleRadians), y: radius * Math.sin(angleRadians) };
}

export function createRange(length: number): number[] {
  return Array.from({ length }, (_, index) => index);
}
