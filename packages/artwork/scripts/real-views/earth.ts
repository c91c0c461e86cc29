import sharp from 'sharp';
import { IMAGERY_PATHS } from '../imagery-sources';
import { getSmoothstep, mixColors, scaleColor, SPACE_COLOR, type Color } from './color';
import { decodeMap, sampleMap, type EquirectangularMap } from './equirectangular-map';
import { createGlobeShader, type GlobeView } from './globe';
import { getDotProduct, toCoordinates, toUnitVector, type Coordinates } from './vector';
import { writeView, type Shader } from './write-view';

/** The Sun is overhead at `sunLongitude` and `sunLatitude`. */
type EarthView = GlobeView & { sunLongitude: number; sunLatitude: number };
type EarthMaps = { day: EquirectangularMap; night: EquirectangularMap };

const VIEWS: Record<string, EarthView> = {
  'earth-africa': { longitude: 20, latitude: 4, sunLongitude: -5, sunLatitude: 18 },
  'earth-europe': { longitude: 15, latitude: 46, sunLongitude: -10, sunLatitude: 22 },
  'earth-asia': { longitude: 90, latitude: 30, sunLongitude: 65, sunLatitude: 22 },
  'earth-australia': { longitude: 135, latitude: -20, sunLongitude: 115, sunLatitude: 0 },
  'earth-north-america': { longitude: -98, latitude: 38, sunLongitude: -122, sunLatitude: 22 },
  'earth-south-america': { longitude: -60, latitude: -16, sunLongitude: -82, sunLatitude: 5 },
  'earth-antarctica': { longitude: -40, latitude: -80, sunLongitude: -60, sunLatitude: -23.4 },
  'earth-arctic': { longitude: -40, latitude: 76, sunLongitude: -85, sunLatitude: 23.4 },
  'earth-pacific': { longitude: -160, latitude: 5, sunLongitude: 178, sunLatitude: 18 },
  'earth-atlantic': { longitude: -28, latitude: 4, sunLongitude: -42, sunLatitude: 18 },
  'earth-indian-ocean': { longitude: 74, latitude: -8, sunLongitude: 58, sunLatitude: 12 },
  'dusk-over-europe': { longitude: 12, latitude: 28, sunLongitude: -72, sunLatitude: -8 },
  'dusk-over-america': { longitude: -95, latitude: 28, sunLongitude: 178, sunLatitude: 5 },
  'dawn-over-asia': { longitude: 102, latitude: 16, sunLongitude: -176, sunLatitude: 0 },
  'night-europe': { longitude: 18, latitude: 38, sunLongitude: -130, sunLatitude: -15 },
  'night-america': { longitude: -90, latitude: 30, sunLongitude: 125, sunLatitude: -10 },
  'night-asia': { longitude: 102, latitude: 26, sunLongitude: -112, sunLatitude: -5 },
  'night-south-america': { longitude: -58, latitude: -14, sunLongitude: 85, sunLatitude: 20 },
  'earth-horizon': { longitude: 82, latitude: 27, radius: 900, tilt: 36, sunLongitude: 65, sunLatitude: 23 },
};

const ATMOSPHERE_COLOR: Color = { red: 105, green: 175, blue: 255 };

/** In radii; exaggerated about tenfold, so that the atmosphere is visible. */
const ATMOSPHERE_SCALE_HEIGHT = 0.016;

function getAtmosphereBrightness(sunCosine: number): number {
  return 0.16 + 0.74 * getSmoothstep(-0.35, 0.45, sunCosine);
}

function getGroundColor(maps: EarthMaps, coordinates: Coordinates, sunCosine: number): Color {
  const daylight = getSmoothstep(-0.08, 0.16, sunCosine);
  if (daylight === 0) return sampleMap(maps.night, coordinates);
  const dayColor = scaleColor(sampleMap(maps.day, coordinates), 0.42 + 0.62 * Math.sqrt(Math.max(0, sunCosine)));
  return daylight === 1 ? dayColor : mixColors(sampleMap(maps.night, coordinates), dayColor, daylight);
}

function createEarthShader(view: EarthView, maps: EarthMaps): Shader {
  const sun = toUnitVector({ longitude: view.sunLongitude, latitude: view.sunLatitude });
  return createGlobeShader(view, {
    shadeSky: (normal, altitude) => {
      const density = Math.exp(-altitude / ATMOSPHERE_SCALE_HEIGHT);
      return mixColors(SPACE_COLOR, ATMOSPHERE_COLOR, density * getAtmosphereBrightness(getDotProduct(normal, sun)));
    },
    shadeSurface: (normal, viewCosine) => {
      const sunCosine = getDotProduct(normal, sun);
      const groundColor = getGroundColor(maps, toCoordinates(normal), sunCosine);
      const haze = 0.03 + 0.97 * Math.exp(-4.5 * viewCosine);
      return mixColors(groundColor, ATMOSPHERE_COLOR, haze * getAtmosphereBrightness(sunCosine));
    },
  });
}

export async function renderEarthViews(): Promise<void> {
  // The maps are magnified on the globe, and sharp's cubic upscaling keeps more detail than bilinear sampling.
  const maps = {
    day: await decodeMap(sharp(IMAGERY_PATHS.earthDay).resize(4096).linear([1.2, 1.25, 1.25], [4, 16, 26]).sharpen()),
    night: await decodeMap(sharp(IMAGERY_PATHS.earthNight).resize(4096).linear([1.3, 1.15, 0.75], [2, 2, 6]).sharpen()),
  };
  for (const [name, view] of Object.entries(VIEWS)) await writeView(name, createEarthShader(view, maps), 80);
}
