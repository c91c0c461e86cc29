import type { SurfaceObject, Terrain } from '../surface-walk.types';
import { getDirection, getSpriteBounds, projectOffset, type Camera } from './camera.rules';
import { getVisibleRocks } from './rocks.rules';
import type { Scenery } from './scenery.constants';

type Uniforms = Record<string, number | number[]>;

/** The Sun's radius from 1 au, in focal lengths: about 9 times its true size, on every world. */
const SUN_RADIUS = 0.042;
/** Slopes are lit from at least this far to the left of the first view, which a Sun ahead would leave all in shadow. */
const MAX_LIGHT_AZIMUTH = -1.35;

function parseColors(hexColors: Record<string, string>): Uniforms {
  const parseColor = (hex: string): number[] =>
    [1, 3, 5].map((index) => parseInt(hex.slice(index, index + 2), 16) / 255);
  return Object.fromEntries(Object.entries(hexColors).map(([name, hex]) => [name, parseColor(hex)]));
}

/** The uniforms of both shaders that stay the same during a walk. */
export function getSceneryUniforms(scenery: Scenery): Uniforms {
  const { skyColors, groundColors, patterns, hazeDensity, cloudOpacity, sun } = scenery;
  const liquidColors = scenery.liquidColors ?? { shallows: groundColors.shadow, depths: groundColors.shadow };
  return {
    ...parseColors({ ...skyColors, ...groundColors, ...liquidColors }),
    ...patterns,
    hazeDensity,
    cloudOpacity,
    sunOpacity: sun.opacity,
    sun: getDirection(sun),
    light: getDirection({ ...sun, azimuth: Math.min(sun.azimuth, MAX_LIGHT_AZIMUTH) }),
  };
}

export function getSkyUniforms(camera: Camera, sun: Scenery['sun'], sunDistanceAu: number): Uniforms {
  'worklet';
  const { x, y } = projectOffset(camera, getDirection(sun));
  return { ...camera, sunCenter: [x, y], sunRadius: (SUN_RADIUS * camera.focalLength) / sunDistanceAu };
}

export function getTerrainUniforms(camera: Camera, terrain: Terrain, objects: readonly SurfaceObject[]): Uniforms {
  'worklet';
  return {
    ...camera,
    liquidLevel: terrain.liquidLevel,
    rocks: getVisibleRocks(camera, terrain),
    spriteBounds: objects.flatMap((object) => getSpriteBounds(camera, terrain.heightMap, object)),
  };
}
