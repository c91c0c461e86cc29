import { BODIES } from '../../solar-system/bodies.constants';
import { createEphemeris } from '../../solar-system/ephemeris/ephemeris.rules';
import { getOrbitSpan, type Ephemeris } from '../../solar-system/ephemeris/position.rules';
import { toDay } from '../../solar-system/timeline.rules';
import { getMapDirection } from './map-projection.rules';
import type { MapBody, MapModel } from './probe-map.types';

const BODY_SIZES: Partial<Record<MapBody['id'], number>> = {
  mercury: 20,
  venus: 26,
  earth: 28,
  moon: 26,
  mars: 22,
  jupiter: 34,
  saturn: 50,
  uranus: 26,
  neptune: 24,
  pluto: 16,
};

const MOON_ORBIT = { semiMajorAxisAu: 0.00257, eccentricity: 0, periapsisDirection: 0 };

function getMapOrbit(ephemeris: Ephemeris, bodyId: MapBody['id'], now: Date): MapBody['orbit'] {
  if (bodyId === 'moon') return MOON_ORBIT;
  const { semiMajorAxisAu, eccentricity, majorAxis } = getOrbitSpan(ephemeris, bodyId, toDay(now)).start;
  return { semiMajorAxisAu, eccentricity, periapsisDirection: getMapDirection(majorAxis) };
}

export function createMapModel(now: Date): MapModel {
  const ephemeris = createEphemeris();
  const bodies = BODIES.flatMap(({ id, name }) => {
    if (id === 'sun') return [];
    const size = BODY_SIZES[id];
    return size ? [{ id, name, size, orbit: getMapOrbit(ephemeris, id, now) }] : [];
  });
  // Labels are assigned in order, and Earth's matters most.
  bodies.sort((first, second) => Number(second.id === 'earth') - Number(first.id === 'earth'));
  return { ephemeris, bodies };
}
