import type { Point } from '../../../platform/point.rules';
import type { Vector } from '../../../platform/vector.rules';
import type { Orbit } from '../ephemeris/orbit.rules';
import type { Ephemeris, OrbitingBodyId } from '../ephemeris/position.rules';
import type { BodyId, MajorMoon } from '../solar-system.types';

/** Map lengths are in units of Neptune's orbit radius, which at zoom 1 spans `Viewport.radius` points. */
export type MapScale = {
  /** 0 is the schematic scale and 1 the true scale. */
  trueScaleFraction: number;
  zoom: number;
};

/** In planet radii. */
type Ring = { radius: number; width: number; color: string };

export type SpriteStyle = {
  imageAsset: string;
  /** A `shaded` image gets a night side. A `rotated` image has one already, and is turned to face the Sun. */
  lighting: 'emissive' | 'shaded' | 'rotated';
  rings?: Ring[];
  /** Degrees clockwise on the screen, for the plane of the rings and the major moons. */
  equatorTilt?: number;
};

export type Appearance = {
  style: SpriteStyle;
  color: string;
  /** In map units, at zoom 1. */
  schematicRadius: number;
  /** The camera's zoom on the selected body, at the schematic scale. */
  schematicZoom: number;
  /** The radius that the camera frames around the selected body, at the true scale. */
  framedRadiusKm: number;
};

export type SceneBody = Appearance & { id: BodyId; name: string; radiusKm: number; moons: MajorMoon[] };

/** A distance from the Sun at both scales, in map units. */
export type MapDistances = { schematicDistance: number; trueDistance: number };

export type OrbitPath = {
  bodyId: OrbitingBodyId;
  color: string;
  orbit: Orbit;
  vertices: (MapDistances & { trueAnomaly: number; cosine: number; sine: number })[];
};

/** `slope` is the height above the ecliptic over the distance from the Sun. */
export type Asteroid = MapDistances & { startAngle: number; radiansPerDay: number; slope: number };

/** Everything that does not change between frames. */
export type SceneModel = { ephemeris: Ephemeris; bodies: SceneBody[]; orbitPaths: OrbitPath[]; asteroids: Asteroid[] };

/** In points. `top` and `bottom` bound the part of the scene that no control covers. */
export type Viewport = {
  width: number;
  top: number;
  bottom: number;
  center: Point;
  radius: number;
  labelScale: number;
};

/** `center` is the map position at the center of the viewport. */
export type Framing = { center: Vector; zoom: number };

export type CameraState = {
  selectedId: BodyId | null;
  /** The ecliptic longitude and latitude from which the camera looks, in degrees. */
  longitude: number;
  latitude: number;
  /** Points by which the selected body, or else the Sun, is moved from the center of the viewport. */
  pan: Point;
  /** Multiplies the zoom that frames the selection. */
  zoomFactor: number;
  /** Where the last transition began. `offset` is from the body selected then, so that it moves with that body. */
  origin: { selectedId: BodyId | null; offset: Vector; zoom: number };
};

/** Everything that can change between frames. */
export type FrameState = {
  day: number;
  /** Seconds of playback, which move the major moons. */
  playSeconds: number;
  trueScaleFraction: number;
  /** From 0 at `camera.origin` to 1 at the selection. */
  transitionFraction: number;
  camera: CameraState;
  viewport: Viewport;
};

export type View = Framing &
  MapScale & { right: Vector; up: Vector; front: Vector; pointsPerUnit: number; viewport: Viewport };

/** `depth` grows toward the viewer. */
export type ScreenPosition = Point & { depth: number };

export type Sprite = ScreenPosition & {
  /** What a tap selects: for a major moon, its planet. */
  bodyId: BodyId;
  name: string;
  style: SpriteStyle;
  radius: number;
  opacity: number;
  isSelected: boolean;
  /** The unit vector toward the Sun. */
  sunDirection: ScreenPosition;
};

export type Polyline = { points: Point[]; color: string; opacity: number };

export type Label = Point & { text: string };

export type SceneLayout = {
  viewport: Viewport;
  orbits: Polyline[];
  /** Each starts at its body and runs back along the orbit. */
  trails: Polyline[];
  asteroids: Point[];
  isBeltSelected: boolean;
  /** Farthest first. */
  sprites: Sprite[];
  labels: Label[];
  /** The minor axis of the rings over their major axis. */
  ringOpening: number;
  /** From 0 while the comet is frozen to 1 near its perihelion. */
  cometActivity: number;
};
