import { Body, HelioState, RotateState, Rotation_EQJ_ECL } from 'astronomy-engine';
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { SOLAR_GM } from '../src/features/solar-system/ephemeris/orbit.rules';
import { getKeyframeDay, KEYFRAME_INTERVAL_DAYS } from '../src/features/solar-system/ephemeris/position.rules';
import { FIRST_DAY, LAST_DAY } from '../src/features/solar-system/timeline.rules';
import { getLength, resizeVector, type Vector } from '../src/platform/vector.rules';

const OUTPUT_PATH = path.join(__dirname, '../src/features/solar-system/data/planet-states.json');
const KEYFRAME_COUNT = Math.ceil((LAST_DAY - FIRST_DAY) / KEYFRAME_INTERVAL_DAYS) + 1;
const SIGNIFICANT_DIGITS = 7;
const MERCURY_SEMI_MAJOR_AXIS_AU = 0.3870986;

const ENGINE_BODIES = {
  mercury: Body.Mercury,
  venus: Body.Venus,
  // The Earth-Moon barycenter follows an ellipse; Earth's center wobbles 4,700 km around it.
  earth: Body.EMB,
  mars: Body.Mars,
  jupiter: Body.Jupiter,
  saturn: Body.Saturn,
  uranus: Body.Uranus,
  neptune: Body.Neptune,
  pluto: Body.Pluto,
};

/**
 * astronomy-engine's speed for Mercury is too coarse to propagate over the eight orbits between keyframes: the position
 * drifts by 0.8%. The vis-viva equation gives the speed of the mean orbit.
 */
function correctMercuryVelocity(position: Vector, velocity: Vector): Vector {
  return resizeVector(velocity, Math.sqrt(SOLAR_GM * (2 / getLength(position) - 1 / MERCURY_SEMI_MAJOR_AXIS_AU)));
}

function formatStateRow(body: Body, day: number): string {
  const { x, y, z, vx, vy, vz } = RotateState(Rotation_EQJ_ECL(), HelioState(body, day));
  const velocity = body === Body.Mercury ? correctMercuryVelocity([x, y, z], [vx, vy, vz]) : [vx, vy, vz];
  return JSON.stringify([x, y, z, ...velocity].map((value) => Number(value.toPrecision(SIGNIFICANT_DIGITS))));
}

const tables = Object.entries(ENGINE_BODIES).map(([bodyId, body]) => {
  const rows = Array.from({ length: KEYFRAME_COUNT }, (_, index) => formatStateRow(body, getKeyframeDay(index)));
  return `  "${bodyId}": [\n    ${rows.join(',\n    ')}\n  ]`;
});
writeFileSync(OUTPUT_PATH, `{\n${tables.join(',\n')}\n}\n`);
console.log(`Wrote ${KEYFRAME_COUNT} states for each of ${tables.length} bodies to ${OUTPUT_PATH}`);
