/** m/s², from NASA's planetary fact sheet. Jupiter's is at the cloud tops of its spinning equator. */
const SURFACE_GRAVITY = { moon: 1.6, mars: 3.7, earth: 9.8, jupiter: 23.1 };
/** m/s. It lifts a jumper 30 cm on Earth. */
const TAKEOFF_SPEED = 2.425;

export type WorldId = keyof typeof SURFACE_GRAVITY;

/** What a scale that was made for Earth shows, in kilograms. */
export function getScaleReading(massKilograms: number, worldId: WorldId): number {
  'worklet';
  return (massKilograms * SURFACE_GRAVITY[worldId]) / SURFACE_GRAVITY.earth;
}

export function getJumpSeconds(worldId: WorldId): number {
  'worklet';
  return (2 * TAKEOFF_SPEED) / SURFACE_GRAVITY[worldId];
}

/** 0 before the takeoff and after the landing. */
export function getJumpHeightMeters(worldId: WorldId, secondsSinceTakeoff: number): number {
  'worklet';
  return Math.max(0, secondsSinceTakeoff * (TAKEOFF_SPEED - (SURFACE_GRAVITY[worldId] * secondsSinceTakeoff) / 2));
}
