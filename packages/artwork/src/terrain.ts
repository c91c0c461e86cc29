/** Meters east (`x`) and north (`z`) of the point where a walk starts. */
export type GroundPoint = { x: number; z: number };

/**
 * A terrain map is a square that repeats in both directions. A pixel's height is (red × 256 + green) × `heightStep`
 * meters. Its blue is above 127 inside a marking, such as a lava field or a stain. `cellSize` is in meters.
 */
export const TERRAIN_FORMAT = { cellCount: 256, cellSize: 2, heightStep: 0.002, maxHeight: 90 };

/** The dry, level ground on which each world's three objects stand. */
export const TERRAIN_SITES = {
  moon: [
    { x: 5, z: 27 },
    { x: -38, z: 58 },
    { x: 34, z: 96 },
  ],
  mars: [
    { x: 4, z: 25 },
    { x: 46, z: 52 },
    { x: -12, z: 98 },
  ],
  mercury: [
    { x: -5, z: 28 },
    { x: 52, z: 34 },
    { x: -44, z: 92 },
  ],
  venus: [
    { x: -4, z: 24 },
    { x: 48, z: 58 },
    { x: -58, z: 74 },
  ],
  io: [
    { x: -9, z: 42 },
    { x: -56, z: 12 },
    { x: 44, z: -22 },
  ],
  europa: [
    { x: 10, z: 38 },
    { x: -38, z: 70 },
    { x: 66, z: 24 },
  ],
  titan: [
    { x: -5, z: 23 },
    { x: -52, z: 48 },
    { x: 52, z: 8 },
  ],
  pluto: [
    { x: 7, z: 38 },
    { x: -46, z: 62 },
    { x: 62, z: 78 },
  ],
} satisfies Record<string, [GroundPoint, GroundPoint, GroundPoint]>;

export type TerrainName = keyof typeof TERRAIN_SITES;
