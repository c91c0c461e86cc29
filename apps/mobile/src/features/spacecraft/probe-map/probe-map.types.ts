import type { Box } from '../../../components/scene/box.rules';
import type { Point } from '../../../platform/point.rules';
import type { Ephemeris } from '../../solar-system/ephemeris/position.rules';
import type { BodyId } from '../../solar-system/solar-system.types';
import type { Probe, Trajectory } from '../spacecraft.types';

/** The circle of the map that fits the scene. A map unit is one million kilometers. */
export type MapCamera = Point & { radius: number };

/** In points. */
export type MapViewport = {
  /** The part of the scene between its floating controls. */
  bounds: Box;
  /** Of the disc at the center of `bounds` that the camera's circle fills. */
  radius: number;
  scaleBar: Box;
  /** The factor on the size of every label. */
  labelScale: number;
};

/** A probe's point on the map, and the text of its label. */
export type MapPin = Point & { name: string };

/** The selected probe. `name` is the title of the nearby stop, and is empty between stops. */
export type JourneyMapPin = MapPin & { isMoving: boolean };

export type MapBody = {
  id: Exclude<BodyId, 'sun'>;
  name: string;
  /** The picture's width in points when the orbit's radius is 100 points. */
  size: number;
  /** `periapsisDirection` is in radians. */
  orbit: { semiMajorAxisAu: number; eccentricity: number; periapsisDirection: number };
};

export type MapModel = { ephemeris: Ephemeris; bodies: MapBody[] };

export type JourneySample = Point & {
  timeMs: number;
  /** Along the trail from the first sample. */
  trailLength: number;
  /** Frames the trail up to this sample. */
  camera: MapCamera;
};

export type JourneyFrame = JourneySample & { trailOrigin: Point };

/** A named moment of a journey. `index` is that of its sample. */
export type JourneyStop = { index: number; title: string; detail: string; imageAsset: string };

export type Journey = {
  probe: Probe;
  /** The body to which the samples are relative. */
  origin: Trajectory['origin'];
  samples: JourneySample[];
  stops: JourneyStop[];
  /** Today's sample, or the last one when the table does not cover today. */
  initialIndex: number;
};
