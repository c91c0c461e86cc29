import type { GroundPoint, TerrainName } from '../../src/terrain';
import { getBell, getNoise, getRamp, PROFILES, sumLandforms, warpPoint, wrapOffset } from './landforms';
import * as layouts from './layouts';

/** `relief` is in meters above the plain. `marking` is positive inside a marking, and saturates at ±1. */
type TerrainSample = { relief: number; marking: number };

function sampleMoon(point: GroundPoint): TerrainSample {
  const hills = sumLandforms(warpPoint(point, 64, 14), PROFILES.hill, layouts.MOON_HILLS);
  const craters = sumLandforms(point, PROFILES.crater, layouts.MOON_CRATERS);
  return { relief: hills + craters + 1.2 * getNoise(point, 64, 3), marking: -0.2 - craters / 2 };
}

function sampleMars(point: GroundPoint): TerrainSample {
  const mesas = sumLandforms(warpPoint(point, 16, 3.5), PROFILES.mesa, layouts.MARS_MESAS);
  const { x, z } = warpPoint(point, 64, 20);
  const dunes = getBell(wrapOffset(z + x / 2, 32) / 7) * getRamp(8, 0, mesas);
  return {
    relief: mesas + 2 * dunes + 1.5 * getNoise(point, 128, 4),
    marking: getNoise(point, 32, 5) - 0.3 - mesas / 6,
  };
}

function sampleMercury(point: GroundPoint): TerrainSample {
  const craters = sumLandforms(point, PROFILES.crater, layouts.MERCURY_CRATERS);
  const peaks = sumLandforms(warpPoint(point, 16, 3), PROFILES.peak, layouts.MERCURY_PEAKS);
  const scarp = 20 * getRamp(66, 50, Math.abs(wrapOffset(warpPoint(point, 64, 26).z - 232)));
  return { relief: craters + peaks + scarp + getNoise(point, 64, 6), marking: -0.2 - (craters + 2 * peaks) / 3 };
}

function sampleVenus(point: GroundPoint): TerrainSample {
  const volcanoes = sumLandforms(warpPoint(point, 32, 5), PROFILES.volcano, layouts.VENUS_VOLCANOES);
  const domes = sumLandforms(point, PROFILES.mesa, layouts.VENUS_DOMES);
  return {
    relief: volcanoes + domes + 3.6 * getNoise(point, 32, 7),
    marking: (volcanoes - 36) / 22 + getNoise(point, 16, 8),
  };
}

function sampleIo(point: GroundPoint): TerrainSample {
  const warpedPoint = warpPoint(point, 16, 3);
  const volcanoes = sumLandforms(warpedPoint, PROFILES.volcano, layouts.IO_VOLCANOES);
  const lakes = sumLandforms(warpedPoint, PROFILES.mesa, layouts.IO_LAKES) * getRamp(10, 2, volcanoes);
  return {
    relief: volcanoes - 0.6 * lakes + 0.7 * getNoise(point, 32, 9),
    marking: volcanoes / 26 + lakes / 3 + 0.7 * getNoise(point, 16, 10) - 0.45,
  };
}

function sampleEuropa(point: GroundPoint): TerrainSample {
  const { x, z } = warpPoint(point, 64, 9);
  const crackOffsets = [
    wrapOffset(x + z / 4 - 7.5, 128),
    wrapOffset(x + z - 64, 256) / 1.4,
    wrapOffset(z - x / 2 - 110, 128),
  ];
  const doubleRidges = crackOffsets.reduce((sum, offset) => sum + 2.2 * getBell((Math.abs(offset) - 6.5) / 3.2), 0);
  const rafts = sumLandforms(warpPoint(point, 32, 8), PROFILES.mesa, layouts.EUROPA_RAFTS);
  return {
    relief: doubleRidges * getRamp(8, 0, rafts) + rafts + getNoise(point, 64, 11),
    marking: 0.9 - Math.min(...crackOffsets.map(Math.abs)) / 3 - rafts / 4,
  };
}

function sampleTitan(point: GroundPoint): TerrainSample {
  const warpedPoint = warpPoint(point, 32, 8);
  const lakes = sumLandforms(warpedPoint, PROFILES.mesa, layouts.TITAN_LAKES);
  const hills = sumLandforms(warpedPoint, PROFILES.hill, layouts.TITAN_HILLS);
  const dunes = getBell(wrapOffset(warpedPoint.z - warpedPoint.x / 2, 32) / 7) * getRamp(5, 0, lakes + hills / 3);
  return { relief: hills + 3 * dunes - 0.5 * lakes, marking: 1.6 * dunes - 0.8 };
}

function samplePluto(point: GroundPoint): TerrainSample {
  const peaks =
    sumLandforms(warpPoint(point, 16, 4), PROFILES.peak, layouts.PLUTO_PEAKS) *
    (1.1 - 0.5 * Math.abs(getNoise(point, 32, 14)));
  const foothills = getBell((peaks - 7) / 8);
  return {
    relief: peaks + 0.8 * getNoise(point, 32, 12),
    marking: 1.3 * foothills + 0.9 * getNoise(point, 16, 13) - 0.8,
  };
}

export const TERRAIN_RECIPES: Record<TerrainName, (point: GroundPoint) => TerrainSample> = {
  moon: sampleMoon,
  mars: sampleMars,
  mercury: sampleMercury,
  venus: sampleVenus,
  io: sampleIo,
  europa: sampleEuropa,
  titan: sampleTitan,
  pluto: samplePluto,
};
