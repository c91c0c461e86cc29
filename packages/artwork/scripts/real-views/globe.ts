import { getSmoothstep, mixColors, type Color } from './color';
import { createViewRotation, RADIANS_PER_DEGREE, type Coordinates, type Vector } from './vector';
import type { Shader } from './write-view';

/** The coordinates are those of the subject. */
export type GlobeView = Coordinates & {
  /** In pixels. The default shows the whole disc. */
  radius?: number;
  /** Degrees by which the camera is south of the subject, which brings the northern horizon into view. */
  tilt?: number;
};

/** `normal` is a unit vector in map space. */
type GlobeMaterial = {
  /** `viewCosine` is 1 at the center of the disc and 0 at its limb. */
  shadeSurface: (normal: Vector, viewCosine: number) => Color;
  /** `normal` is that of the nearest point of the limb, and `altitude` is in radii. */
  shadeSky: (normal: Vector, altitude: number) => Color;
};

/** An orthographic projection with an antialiased limb. */
export function createGlobeShader(view: GlobeView, { shadeSurface, shadeSky }: GlobeMaterial): Shader {
  const { longitude, latitude, radius = 540, tilt = 0 } = view;
  const rotateToMap = createViewRotation({ longitude, latitude: latitude - tilt });
  const subjectY = Math.sin(tilt * RADIANS_PER_DEGREE);

  return (pixelX, pixelY) => {
    const x = pixelX / radius;
    const y = pixelY / radius + subjectY;
    const distance = Math.sqrt(x * x + y * y);
    if (distance >= 1) return shadeSky(rotateToMap({ x: x / distance, y: y / distance, z: 0 }), distance - 1);

    const z = Math.sqrt(1 - distance * distance);
    const normal = rotateToMap({ x, y, z });
    const surfaceColor = shadeSurface(normal, z);
    const skyCoverage = getSmoothstep(1 - 2 / radius, 1, distance);
    return skyCoverage === 0 ? surfaceColor : mixColors(surfaceColor, shadeSky(normal, 0), skyCoverage);
  };
}
