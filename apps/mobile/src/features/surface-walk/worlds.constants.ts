import { TERRAIN_SITES, type GroundPoint } from '@orbitling/artwork';
import { OBJECT_MESSAGES, WORLD_MESSAGES } from './worlds.messages';
import type { SurfaceObject, World } from './surface-walk.types';

/** Meters. The plains of every terrain map are at 12. */
const LAKE_LEVEL = 10.6;

function defineObject(id: keyof typeof OBJECT_MESSAGES, size: number, site: GroundPoint): SurfaceObject {
  return { id, size, imageAsset: `surface-objects/${id}`, ...site, ...OBJECT_MESSAGES[id] };
}

export const WORLDS: World[] = [
  {
    id: 'moon',
    ...WORLD_MESSAGES.moon,
    lessonId: 'apollo-to-artemis',
    gravity: 1.62,
    temperatureCelsius: -20,
    sunDistanceAu: 1,
    liquidLevel: 0,
    objects: [
      defineObject('eagle', 8, TERRAIN_SITES.moon[0]),
      defineObject('moon-buggy', 6, TERRAIN_SITES.moon[1]),
      defineObject('flag', 6, TERRAIN_SITES.moon[2]),
    ],
  },
  {
    id: 'mars',
    ...WORLD_MESSAGES.mars,
    lessonId: 'mars',
    gravity: 3.71,
    temperatureCelsius: -65,
    sunDistanceAu: 1.52,
    liquidLevel: 0,
    objects: [
      defineObject('perseverance', 7, TERRAIN_SITES.mars[0]),
      defineObject('ingenuity', 5, TERRAIN_SITES.mars[1]),
      defineObject('dust-devil', 13, TERRAIN_SITES.mars[2]),
    ],
  },
  {
    id: 'mercury',
    ...WORLD_MESSAGES.mercury,
    lessonId: 'mercury',
    gravity: 3.7,
    temperatureCelsius: 167,
    sunDistanceAu: 0.39,
    liquidLevel: 0,
    objects: [
      defineObject('messenger', 7, TERRAIN_SITES.mercury[0]),
      defineObject('polar-ice', 7, TERRAIN_SITES.mercury[1]),
      defineObject('wrinkle-cliff', 13, TERRAIN_SITES.mercury[2]),
    ],
  },
  {
    id: 'venus',
    ...WORLD_MESSAGES.venus,
    lessonId: 'venus',
    gravity: 8.87,
    temperatureCelsius: 464,
    sunDistanceAu: 0.72,
    liquidLevel: 0,
    objects: [
      defineObject('venera', 6, TERRAIN_SITES.venus[0]),
      defineObject('maat-mons', 16, TERRAIN_SITES.venus[1]),
      defineObject('pancake-dome', 14, TERRAIN_SITES.venus[2]),
    ],
  },
  {
    id: 'io',
    ...WORLD_MESSAGES.io,
    lessonId: 'amazing-moons',
    gravity: 1.8,
    temperatureCelsius: -145,
    sunDistanceAu: 5.2,
    liquidLevel: LAKE_LEVEL,
    objects: [
      defineObject('pele', 17, TERRAIN_SITES.io[0]),
      defineObject('lava-fountain', 11, TERRAIN_SITES.io[1]),
      defineObject('sulfur', 6, TERRAIN_SITES.io[2]),
    ],
  },
  {
    id: 'europa',
    ...WORLD_MESSAGES.europa,
    lessonId: 'amazing-moons',
    gravity: 1.31,
    temperatureCelsius: -170,
    sunDistanceAu: 5.2,
    liquidLevel: 0,
    objects: [
      defineObject('ice-raft', 9, TERRAIN_SITES.europa[0]),
      defineObject('water-plume', 15, TERRAIN_SITES.europa[1]),
      defineObject('sea-salt', 6, TERRAIN_SITES.europa[2]),
    ],
  },
  {
    id: 'titan',
    ...WORLD_MESSAGES.titan,
    lessonId: 'amazing-moons',
    gravity: 1.35,
    temperatureCelsius: -179,
    sunDistanceAu: 9.57,
    liquidLevel: LAKE_LEVEL,
    objects: [
      defineObject('huygens', 6, TERRAIN_SITES.titan[0]),
      defineObject('dragonfly', 7, TERRAIN_SITES.titan[1]),
      defineObject('methane-rain', 12, TERRAIN_SITES.titan[2]),
    ],
  },
  {
    id: 'pluto',
    ...WORLD_MESSAGES.pluto,
    lessonId: 'dwarf-planets',
    gravity: 0.62,
    temperatureCelsius: -225,
    sunDistanceAu: 39.5,
    liquidLevel: 0,
    objects: [
      defineObject('floating-hill', 10, TERRAIN_SITES.pluto[0]),
      defineObject('ice-volcano', 15, TERRAIN_SITES.pluto[1]),
      defineObject('ice-blades', 12, TERRAIN_SITES.pluto[2]),
    ],
  },
];

export function getWorld(worldId: string): World {
  const world = WORLDS.find(({ id }) => id === worldId);
  if (!world) throw new Error(`Unknown worldId "${worldId}"`);
  return world;
}
