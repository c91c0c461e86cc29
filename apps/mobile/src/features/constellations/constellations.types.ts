import type { GlobeVector } from '../../components/scene/globe-projection.rules';

export type Point = { x: number; y: number };

/** A unit vector in J2000 equatorial coordinates: x points to 0 h, y to 6 h and z to the north celestial pole. */
export type Direction = GlobeVector;

/** The x, y and z axes of another coordinate system. Those of the horizon are north, east and the zenith. */
export type Axes = [Direction, Direction, Direction];

/** A stereographic view. A star at the angle θ from `forward` is drawn `scale × tan(θ / 2)` points from `center`. */
export type SkyView = { right: Direction; up: Direction; forward: Direction; scale: number; center: Point };

/** What one frame of the sky depends on. */
export type SkyState = { view: SkyView; horizon: Axes; sunDirection: Direction };

/** The square of sky that holds a constellation upright, in degrees. `rotation` turns north clockwise from up. */
export type SkyFrame = { rightAscension: number; declination: number; width: number; rotation: number };

export type Star = { direction: Direction; magnitude: number; temperatureKelvin: number };

/** Two indexes into `STARS`. */
export type StarLine = [number, number];

type TargetText = { id: string; name: string; meaning: string; story: string };

export type Constellation = TargetText & {
  kind: 'constellation';
  brightestStarIndex: number;
  isZodiac: boolean;
  hasFigure: boolean;
  frame: SkyFrame;
  center: Direction;
  labelDirection: Direction;
  starIndexes: number[];
  lines: StarLine[];
};

/** The Sun, the Moon or a planet. */
export type SkyBody = TargetText & {
  kind: 'body';
  imageAsset: string;
  lessonId: string;
  /** The side of its picture on the chart, in points. */
  markerSize: number;
  /** Its directions at evenly spaced times, from the start of the night to its end. */
  track: Direction[];
};

export type SkyTarget = Constellation | SkyBody;

/** One night at one place. Times within it are `minute`s, counted from `startMs`. */
export type Night = {
  startMs: number;
  durationMinutes: number;
  defaultMinute: number;
  isDark: boolean;
  latitude: number;
  /** The axes of the true equator of date, which account for precession. */
  equatorAxes: Axes;
  /** The local sidereal time at `startMs`, in degrees. */
  startSiderealAngle: number;
  sun: SkyBody;
  /** The Moon and the planets. */
  bodies: SkyBody[];
};

/** Where to look, in degrees, and when. A target that cannot be seen keeps the requested `minute`. */
export type Sighting = {
  status: 'up' | 'up-another-time' | 'out-of-season' | 'never-up';
  minute: number;
  altitude: number;
  azimuth: number;
};
