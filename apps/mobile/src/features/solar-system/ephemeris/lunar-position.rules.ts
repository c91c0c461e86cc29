import { toGlobeVector } from '../../../components/scene/globe-projection.rules';
import { RADIANS_PER_DEGREE } from '../../../platform/angle.rules';
import { scaleVector, type Vector } from '../../../platform/vector.rules';

/** The Moon from Earth, in the J2000 ecliptic frame: the largest periodic terms of the lunar theory. */
export function getLunarOffsetKm(day: number): Vector {
  'worklet';
  const meanLongitude = 218.316 + 13.176358 * day;
  const anomaly = (134.963 + 13.064993 * day) * RADIANS_PER_DEGREE;
  const solarAnomaly = (357.529 + 0.9856 * day) * RADIANS_PER_DEGREE;
  const doubleElongation = 2 * (297.85 + 12.190749 * day) * RADIANS_PER_DEGREE;
  const latitudeArgument = (93.272 + 13.22935 * day) * RADIANS_PER_DEGREE;

  const longitude =
    meanLongitude +
    6.289 * Math.sin(anomaly) +
    1.274 * Math.sin(doubleElongation - anomaly) +
    0.658 * Math.sin(doubleElongation) +
    0.214 * Math.sin(2 * anomaly) -
    0.185 * Math.sin(solarAnomaly) -
    0.114 * Math.sin(2 * latitudeArgument);
  const latitude =
    5.128 * Math.sin(latitudeArgument) +
    0.281 * Math.sin(anomaly + latitudeArgument) +
    0.278 * Math.sin(anomaly - latitudeArgument) +
    0.173 * Math.sin(doubleElongation - latitudeArgument);
  const distanceKm =
    385_001 -
    20_905 * Math.cos(anomaly) -
    3699 * Math.cos(doubleElongation - anomaly) -
    2956 * Math.cos(doubleElongation) -
    570 * Math.cos(2 * anomaly);
  return scaleVector(toGlobeVector({ latitude, longitude }), distanceKm);
}
