import sharp from 'sharp';
import { IMAGERY_PATHS } from '../imagery-sources';
import { decodeMap, sampleMap, type EquirectangularMap } from './equirectangular-map';
import { createViewRotation, RADIANS_PER_DEGREE, toCoordinates, type Coordinates } from './vector';
import { writeView, type Shader } from './write-view';

/** The map's longitude is about the negated galactic longitude. `roll` is in degrees counterclockwise. */
type SkyView = Coordinates & { roll: number; pixelsPerDegree: number };

const VIEWS: Record<string, SkyView> = {
  'milky-way-band': { longitude: 0, latitude: 0, roll: 48, pixelsPerDegree: 8 },
  'milky-way-center': { longitude: 2, latitude: 3, roll: -20, pixelsPerDegree: 17 },
  'milky-way-great-rift': { longitude: -40, latitude: 0, roll: -42, pixelsPerDegree: 14 },
  'magellanic-clouds': { longitude: 66, latitude: -20, roll: 12, pixelsPerDegree: 16 },
};

/** A stereographic projection, which keeps shapes in a wide field. */
function createSkyShader(view: SkyView, map: EquirectangularMap): Shader {
  const rotateToMap = createViewRotation(view);
  const unitsPerPixel = RADIANS_PER_DEGREE / (2 * view.pixelsPerDegree);
  const rollCosine = Math.cos(view.roll * RADIANS_PER_DEGREE);
  const rollSine = Math.sin(view.roll * RADIANS_PER_DEGREE);
  return (pixelX, pixelY) => {
    const x = (pixelX * rollCosine + pixelY * rollSine) * unitsPerPixel;
    const y = (pixelY * rollCosine - pixelX * rollSine) * unitsPerPixel;
    const scale = 2 / (1 + x * x + y * y);
    return sampleMap(map, toCoordinates(rotateToMap({ x: x * scale, y: y * scale, z: scale - 1 })));
  };
}

export async function renderMilkyWayViews(): Promise<void> {
  const map = await decodeMap(sharp(IMAGERY_PATHS.milkyWay).blur(0.6).linear([1.9, 1.85, 1.9], [2, 3, 14]));
  for (const [name, view] of Object.entries(VIEWS)) await writeView(name, createSkyShader(view, map), 66);
}
