import sharp from 'sharp';
import { IMAGERY_PATHS } from '../imagery-sources';
import { getSmoothstep, mixColors, SPACE_COLOR } from './color';
import { decodeMap, sampleMap, type EquirectangularMap } from './equirectangular-map';
import { createGlobeShader, type GlobeView } from './globe';
import { getDotProduct, toCoordinates, toUnitVector, type Vector } from './vector';
import { writeView, type Shader } from './write-view';

/** The Sun is over the equator at `sunLongitude`. */
type MoonView = GlobeView & { sunLongitude: number };
type MoonMaps = { color: EquirectangularMap; elevation: EquirectangularMap };

// A radius of 1825 shows the color map at its native resolution.
const VIEWS: Record<string, MoonView> = {
  'moon-waxing-crescent': { longitude: 0, latitude: 0, sunLongitude: 118 },
  'moon-first-quarter': { longitude: 0, latitude: 0, sunLongitude: 88 },
  'moon-waxing-gibbous': { longitude: 0, latitude: 0, sunLongitude: 52 },
  'moon-full': { longitude: 0, latitude: 0, sunLongitude: 0 },
  'moon-waning-gibbous': { longitude: 0, latitude: 0, sunLongitude: -52 },
  'moon-last-quarter': { longitude: 0, latitude: 0, sunLongitude: -88 },
  'moon-waning-crescent': { longitude: 0, latitude: 0, sunLongitude: -115 },
  'moon-far-side': { longitude: 180, latitude: 0, sunLongitude: 145 },
  'moon-south-pole': { longitude: 0, latitude: -72, radius: 640, sunLongitude: -20 },
  'tycho-crater': { longitude: -11.4, latitude: -43.3, radius: 1700, sunLongitude: -30 },
  'copernicus-crater': { longitude: -20.1, latitude: 9.6, radius: 2400, sunLongitude: -60 },
  'aristarchus-crater': { longitude: -47.5, latitude: 23.7, radius: 2100, tilt: 48, sunLongitude: -75 },
  'tsiolkovskiy-crater': { longitude: 129, latitude: -20.4, radius: 2100, tilt: 54, sunLongitude: 90 },
  'sea-of-tranquility': { longitude: 29, latitude: 8.5, radius: 1900, sunLongitude: 70 },
  'sea-of-crises': { longitude: 59.1, latitude: 17, radius: 1900, tilt: 48, sunLongitude: 25 },
  'sea-of-rains': { longitude: -18, latitude: 38, radius: 1600, tilt: 42, sunLongitude: 10 },
  'eastern-sea': { longitude: -94, latitude: -19.4, radius: 1400, tilt: 42, sunLongitude: -150 },
};

const EARTHSHINE = 0.11;

/** In radii; about one pixel of the elevation map. */
const SLOPE_BASELINE = 0.006;

/** Slope per gray level of the elevation map across `SLOPE_BASELINE`, exaggerated for legibility. */
const RELIEF_SCALE = 0.012;

function getSunwardPoint(normal: Vector, sun: Vector): Vector {
  const normalScale = 1 - SLOPE_BASELINE * getDotProduct(normal, sun);
  return {
    x: normal.x * normalScale + sun.x * SLOPE_BASELINE,
    y: normal.y * normalScale + sun.y * SLOPE_BASELINE,
    z: normal.z * normalScale + sun.z * SLOPE_BASELINE,
  };
}

function createMoonShader(view: MoonView, maps: MoonMaps): Shader {
  const sun = toUnitVector({ longitude: view.sunLongitude, latitude: 0 });
  return createGlobeShader(view, {
    shadeSky: () => SPACE_COLOR,
    shadeSurface: (normal, viewCosine) => {
      const coordinates = toCoordinates(normal);
      const elevation = sampleMap(maps.elevation, coordinates).red;
      const sunwardElevation = sampleMap(maps.elevation, toCoordinates(getSunwardPoint(normal, sun))).red;
      const sunCosine = getDotProduct(normal, sun);
      const slopeCosine = Math.max(0, sunCosine - (sunwardElevation - elevation) * RELIEF_SCALE);
      // The Lommel-Seeliger law keeps the full Moon bright up to its limb; the Lambert term adds relief.
      const reflectance = (1.5 * slopeCosine) / (slopeCosine + viewCosine) + 0.25 * slopeCosine;
      const brightness = Math.sqrt(reflectance) * getSmoothstep(-0.05, 0.1, sunCosine);
      const surfaceColor = sampleMap(maps.color, coordinates);
      return mixColors(SPACE_COLOR, surfaceColor, Math.max(EARTHSHINE, brightness));
    },
  });
}

export async function renderMoonViews(): Promise<void> {
  const maps = {
    color: await decodeMap(sharp(IMAGERY_PATHS.moonColor).linear([1.25, 1.27, 1.32], [-32, -32, -32])),
    elevation: await decodeMap(sharp(IMAGERY_PATHS.moonElevation)),
  };
  for (const [name, view] of Object.entries(VIEWS)) await writeView(name, createMoonShader(view, maps), 68);
}
