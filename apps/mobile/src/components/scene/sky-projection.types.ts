import type { Point } from '../../platform/point.rules';
import type { Vector } from '../../platform/vector.rules';

/** A unit vector in J2000 equatorial coordinates: x points to 0 h, y to 6 h and z to the north celestial pole. */
export type Direction = Vector;

/** The x, y and z axes of another coordinate system. Those of the horizon are north, east and the zenith. */
export type Axes = [Direction, Direction, Direction];

/** A stereographic view. A star at the angle θ from `forward` is drawn `scale × tan(θ / 2)` points from `center`. */
export type SkyView = { right: Direction; up: Direction; forward: Direction; scale: number; center: Point };

export type SkyProjection = (direction: Direction) => Point;

/** The square of sky that holds a constellation upright, in degrees. `rotation` turns north clockwise from up. */
export type SkyFrame = { rightAscension: number; declination: number; width: number; rotation: number };

/** Degrees. `altitude` is geometric, without refraction; `azimuth` runs from north through east. */
export type SkyPosition = { altitude: number; azimuth: number };
