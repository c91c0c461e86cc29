import { FULL_TURN } from '../../../platform/angle.rules';
import { interpolateValue } from '../../../platform/interpolation.rules';
import { createSeededRandom } from '../../../platform/random.rules';
import { BODIES } from '../bodies.constants';
import { getMajorMoons } from '../body-facts.rules';
import { getMeanMotion, getOrbitDistanceAu } from '../ephemeris/orbit.rules';
import { getOrbitSpan, type Ephemeris, type OrbitingBodyId } from '../ephemeris/position.rules';
import type { Body } from '../solar-system.types';
import { APPEARANCES } from './appearance.constants';
import { getMapDistances } from './scale.rules';
import type { Asteroid, OrbitPath, SceneBody, SceneModel } from './scene.types';

const ORBIT_SEGMENT_COUNT = 120;
const ASTEROID_COUNT = 480;
const BELT = { innerAu: 2.1, outerAu: 3.3, maxSlope: 0.04 };

function createSceneBody(body: Body): SceneBody {
  const { id, name } = body;
  const { diameterKm = 0 } = 'measurements' in body ? body.measurements : body;
  return { ...APPEARANCES[id], id, name, radiusKm: diameterKm / 2, moons: getMajorMoons(id) };
}

function createOrbitPath(ephemeris: Ephemeris, bodyId: OrbitingBodyId, day: number): OrbitPath {
  const orbit = getOrbitSpan(ephemeris, bodyId, day).start;
  // Halfway between even steps of the true and the eccentric anomaly, which keeps both ends of a long ellipse round.
  const stretch = ((1 + orbit.eccentricity) / (1 - orbit.eccentricity)) ** 0.25;
  const vertices = Array.from({ length: ORBIT_SEGMENT_COUNT + 1 }, (_, index) => {
    const halfAngle = (Math.PI * index) / ORBIT_SEGMENT_COUNT;
    const trueAnomaly = 2 * Math.atan2(stretch * Math.sin(halfAngle), Math.cos(halfAngle));
    const distances = getMapDistances(getOrbitDistanceAu(orbit, trueAnomaly));
    return { trueAnomaly, cosine: Math.cos(trueAnomaly), sine: Math.sin(trueAnomaly), ...distances };
  });
  return { bodyId, color: APPEARANCES[bodyId].color, orbit, vertices };
}

function createAsteroids(): Asteroid[] {
  const random = createSeededRandom('asteroid-belt');
  return Array.from({ length: ASTEROID_COUNT }, () => {
    const distanceAu = interpolateValue(BELT.innerAu, BELT.outerAu, random());
    return {
      startAngle: random() * FULL_TURN,
      radiansPerDay: getMeanMotion(distanceAu),
      slope: (random() - random()) * BELT.maxSlope,
      ...getMapDistances(distanceAu),
    };
  });
}

/** The orbit paths have the shapes that they have around `day`. */
export function createSceneModel(ephemeris: Ephemeris, day: number): SceneModel {
  return {
    ephemeris,
    bodies: BODIES.map(createSceneBody),
    orbitPaths: BODIES.map(({ id }) => id)
      .filter((id) => id !== 'sun' && id !== 'moon' && id !== 'asteroid-belt')
      .map((id) => createOrbitPath(ephemeris, id, day)),
    asteroids: createAsteroids(),
  };
}
