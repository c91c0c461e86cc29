import {
  Body,
  GeoMoon,
  HelioVector,
  IdentityMatrix,
  ObserverVector,
  Pivot,
  RotateVector,
  RotationAxis,
  type RotationMatrix,
  type Vector,
} from 'astronomy-engine';
import { projectSurfacePoint, toSurfacePoint, type SurfacePoint } from '../../components/scene/globe-projection.rules';
import { RADIANS_PER_DEGREE } from '../../platform/angle.rules';
import { DEGREES_PER_HOUR } from '../../platform/astronomy.constants';
import type { Coordinates } from '../observer-location/observer-location.types';
import { toObserver } from '../observer-location/sky-position.rules';
import type { MoonPose } from './moon.types';

/** Converts J2000 equatorial vectors to the Moon's own frame, by the IAU's rotation model. */
function getMoonFrame(instant: Date): RotationMatrix {
  const { ra: poleHours, dec: poleDeclination, spin } = RotationAxis(Body.Moon, instant);
  const nodeFrame = Pivot(IdentityMatrix(), 2, -(poleHours * DEGREES_PER_HOUR + 90));
  const equatorFrame = Pivot(nodeFrame, 0, poleDeclination - 90);
  return Pivot(equatorFrame, 2, -spin);
}

/** The surface point that a ray traveling along `direction` hits squarely. */
function getIncidentPoint(moonFrame: RotationMatrix, direction: Vector): SurfacePoint {
  const { x, y, z } = RotateVector(moonFrame, direction);
  return toSurfacePoint([-x, -y, -z]);
}

/** The Moon's libration and lighting at `instant`, tilted as an upright observer sees it at `viewingInstant`. */
export function getMoonPose(instant: Date, viewingInstant: Date, coordinates: Coordinates): MoonPose {
  const moonFrame = getMoonFrame(instant);
  const facingPoint = getIncidentPoint(moonFrame, GeoMoon(instant));
  const subsolarPoint = getIncidentPoint(moonFrame, HelioVector(Body.Moon, instant));
  const lowestPoint = getIncidentPoint(moonFrame, ObserverVector(viewingInstant, toObserver(coordinates), false));
  const { x, y } = projectSurfacePoint(lowestPoint, { ...facingPoint, roll: 0, centerX: 0, centerY: 0, radius: 1 });
  return { facingPoint, subsolarPoint, roll: Math.atan2(x, y) / RADIANS_PER_DEGREE };
}
