import type { Axes, Direction, SkyFrame, SkyView } from '../../components/scene/sky-projection.types';

/** What one frame of the sky depends on. */
export type SkyState = { view: SkyView; horizon: Axes; sunDirection: Direction };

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
