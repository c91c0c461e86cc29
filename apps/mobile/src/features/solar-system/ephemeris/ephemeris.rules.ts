import { toGlobeVector } from '../../../components/scene/globe-projection.rules';
import { FULL_TURN, RADIANS_PER_DEGREE } from '../../../platform/angle.rules';
import { addScaledVector, scaleVector, type Vector } from '../../../platform/vector.rules';
import PLANET_STATES from '../data/planet-states.json';
import { toDay } from '../timeline.rules';
import { createOsculatingOrbit, getMeanMotion, type Orbit } from './orbit.rules';
import { getKeyframeDay, type Ephemeris } from './position.rules';

/** JPL solution J863/77. Angles are in degrees. */
const HALLEY = {
  semiMajorAxisAu: 17.834,
  eccentricity: 0.96714,
  inclination: 162.263,
  ascendingNode: 58.42,
  perihelionArgument: 111.332,
};
const HALLEY_LAST_PERIHELION_DAY = toDay(new Date('1986-02-09T12:00Z'));
export const HALLEY_NEXT_PERIHELION_DAY = toDay(new Date('2061-07-28T12:00Z'));

/** Carries the rock that labels the belt. It is no particular asteroid. */
const BELT_MARKER_ORBIT: Orbit = {
  semiMajorAxisAu: 2.7,
  eccentricity: 0,
  majorAxis: [1, 0, 0],
  minorAxis: [0, 1, 0],
  perihelionDay: 600,
  radiansPerDay: getMeanMotion(2.7),
};

function getHalleyDirection(degreesFromNode: number): Vector {
  const nodeAxis = toGlobeVector({ latitude: 0, longitude: HALLEY.ascendingNode });
  const inclinedAxis = toGlobeVector({ latitude: HALLEY.inclination, longitude: HALLEY.ascendingNode + 90 });
  const angle = degreesFromNode * RADIANS_PER_DEGREE;
  return addScaledVector(scaleVector(nodeAxis, Math.cos(angle)), inclinedAxis, Math.sin(angle));
}

function createHalleyOrbit(): Orbit {
  return {
    semiMajorAxisAu: HALLEY.semiMajorAxisAu,
    eccentricity: HALLEY.eccentricity,
    majorAxis: getHalleyDirection(HALLEY.perihelionArgument),
    minorAxis: getHalleyDirection(HALLEY.perihelionArgument + 90),
    perihelionDay: HALLEY_LAST_PERIHELION_DAY,
    radiansPerDay: FULL_TURN / (HALLEY_NEXT_PERIHELION_DAY - HALLEY_LAST_PERIHELION_DAY),
  };
}

/** A row is a position in au and a velocity in au/day. `npm run ephemeris` writes the rows with astronomy-engine. */
function createKeyframes(rows: number[][]): Orbit[] {
  return rows.map(([x = NaN, y = NaN, z = NaN, vx = NaN, vy = NaN, vz = NaN], index) =>
    createOsculatingOrbit([x, y, z], [vx, vy, vz], getKeyframeDay(index)),
  );
}

export function createEphemeris(): Ephemeris {
  return {
    mercury: createKeyframes(PLANET_STATES.mercury),
    venus: createKeyframes(PLANET_STATES.venus),
    earth: createKeyframes(PLANET_STATES.earth),
    mars: createKeyframes(PLANET_STATES.mars),
    jupiter: createKeyframes(PLANET_STATES.jupiter),
    saturn: createKeyframes(PLANET_STATES.saturn),
    uranus: createKeyframes(PLANET_STATES.uranus),
    neptune: createKeyframes(PLANET_STATES.neptune),
    pluto: createKeyframes(PLANET_STATES.pluto),
    halley: [createHalleyOrbit()],
    'asteroid-belt': [BELT_MARKER_ORBIT],
  };
}
