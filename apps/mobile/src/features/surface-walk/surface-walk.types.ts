// Lengths are in meters and angles in radians, unless a name says otherwise. x is east, y is up and z is north.
import type { GroundPoint, TerrainName } from '@orbitling/artwork';

export type WorldId = TerrainName;

export type SurfaceObject = GroundPoint & {
  id: string;
  name: string;
  fact: string;
  imageAsset: string;
  /** The side of its square picture in the scene. */
  size: number;
};

export type World = {
  id: WorldId;
  name: string;
  tagline: string;
  description: string;
  lessonId: string;
  /** m/s². */
  gravity: number;
  temperatureCelsius: number;
  sunDistanceAu: number;
  /** Ground below this height lies under lava or methane. */
  liquidLevel: number;
  objects: [SurfaceObject, SurfaceObject, SurfaceObject];
};

export type HeightMap = { cellCount: number; cellSize: number; heights: Float32Array };

export type Terrain = Pick<World, 'gravity' | 'liquidLevel'> & { heightMap: HeightMap };

export type Walker = GroundPoint & {
  /** Clockwise from north. */
  heading: number;
  /** Positive is up. */
  pitch: number;
  /** The height of the boots above the ground. */
  altitude: number;
  /** m/s. */
  verticalSpeed: number;
};

/** Each axis runs from -1 to 1. Positive is forward, right and up. */
export type WalkInput = { forward: number; turn: number; tilt: number };
