import type { GlobeView } from '../../../components/scene/globe-projection.rules';
import { clampValue } from '../../../platform/interpolation.rules';
import { getPolarPoint, type Point } from '../../../platform/point.rules';
import { getBodyPoint, MAP_UNITS_PER_AU } from './map-projection.rules';
import type { MapCamera, MapModel } from './probe-map.types';

/** Lengths are in points. */
export const PIN_LENGTH = 42;
const PIN_SPACING = { x: 48, y: 30 };
const BODY_SPACING = { x: 28, y: 16 };
const LABEL_SPACING = { x: 50, y: 24 };
const PIN_LABEL_OFFSET = 30;
const UPWARD_PIN_SINE = -0.3;
/** In camera radii. */
const MIN_PIN_SUN_DISTANCE = 0.27;
/** In a smaller camera, a probe keeps its pin however close to the Sun it is. */
const CLOSE_UP_CAMERA_RADIUS = 3.5 * MAP_UNITS_PER_AU;
const MIN_BODY_ORBIT_RADIUS = 24;
const MIN_LABEL_ORBIT_RADIUS = 48;
const SUN_SIZE = 38;

/** A probe's point on the map, and the direction of its pin in radians. */
export type MapPin = Point & { direction: number };

type MapView = {
  camera: MapCamera;
  /** The part of the scene that the camera's circle fills. */
  disc: Pick<GlobeView, 'centerX' | 'centerY' | 'radius'>;
  timeMs: number;
  pins: readonly MapPin[];
};

/** `focus` is the body that it orbits. */
type UnlabeledBody = Point & { scale: number; isVisible: boolean; label: Point; focus: Point; orbitRadius: number };
type BodyLayout = UnlabeledBody & { hasLabel: boolean };

/** The point is the center of the pin's picture, and `anchor` is the probe's position. */
type PinLayout = Point & { anchor: Point; label: Point; hasDot: boolean; isVisible: boolean };

export type MapLayout = {
  /** Points per map unit. */
  scale: number;
  sun: Point & { size: number };
  /** In the order of the model's bodies. */
  bodies: BodyLayout[];
  pins: PinLayout[];
};

function isClear(point: Point, others: readonly Point[], spacing: Point): boolean {
  'worklet';
  return others.every(({ x, y }) => Math.abs(x - point.x) >= spacing.x || Math.abs(y - point.y) >= spacing.y);
}

export function toScenePoint(mapPoint: Point, origin: Point, scale: number): Point {
  'worklet';
  return { x: origin.x + mapPoint.x * scale, y: origin.y + mapPoint.y * scale };
}

/** Pictures grow far more slowly than the map, so that they stay visible at every zoom. */
function getPictureScale(orbitRadius: number): number {
  'worklet';
  return clampValue((orbitRadius / 100) ** 0.25, 0.4, 1.4);
}

/** From the center of a pin's picture down to the center of its label, which stays clear of the pin's line. */
export function getPinLabelOffset(direction: number): number {
  'worklet';
  return Math.sin(direction) < UPWARD_PIN_SINE ? -PIN_LABEL_OFFSET : PIN_LABEL_OFFSET;
}

/** A pin is hidden under the scene's top controls, and where it would cover an earlier pin. */
function layOutPins({ camera, disc, pins }: MapView, sun: Point, scale: number): PinLayout[] {
  'worklet';
  const minSunDistance = camera.radius < CLOSE_UP_CAMERA_RADIUS ? 0 : camera.radius * MIN_PIN_SUN_DISTANCE;
  const shownPoints: Point[] = [];
  return pins.map((pin) => {
    const anchor = toScenePoint(pin, sun, scale);
    const point = getPolarPoint(anchor, PIN_LENGTH, pin.direction);
    const label = { x: point.x, y: point.y + getPinLabelOffset(pin.direction) };
    const hasDot = Math.hypot(pin.x, pin.y) >= minSunDistance;
    const isBelowControls = point.y >= disc.centerY - disc.radius;
    const isVisible =
      hasDot && isBelowControls && [point, label].every((part) => isClear(part, shownPoints, PIN_SPACING));
    if (isVisible) shownPoints.push(point, label);
    return { ...point, anchor, label, hasDot, isVisible };
  });
}

/** A body has a label where it covers no pin, no other body and no earlier label. */
function addLabels(bodies: readonly UnlabeledBody[], pins: readonly PinLayout[], sun: Point): BodyLayout[] {
  'worklet';
  const occupiedPoints = [sun, ...pins.flatMap((pin) => (pin.isVisible ? [pin, pin.label] : []))];
  return bodies.map((body) => {
    const otherBodies = bodies.filter((other) => other !== body && other.isVisible);
    const hasLabel =
      body.orbitRadius >= MIN_LABEL_ORBIT_RADIUS &&
      isClear(body.label, occupiedPoints, LABEL_SPACING) &&
      isClear(body.label, otherBodies, BODY_SPACING);
    if (hasLabel) occupiedPoints.push(body.label);
    return { ...body, hasLabel };
  });
}

export function layOutMap({ ephemeris, bodies }: MapModel, view: MapView): MapLayout {
  'worklet';
  const { camera, disc, timeMs } = view;
  const scale = disc.radius / camera.radius;
  const sun = { x: disc.centerX - camera.x * scale, y: disc.centerY - camera.y * scale };
  const earth = toScenePoint(getBodyPoint(ephemeris, 'earth', timeMs), sun, scale);
  const pins = layOutPins(view, sun, scale);

  const unlabeledBodies = bodies.map(({ id, size, orbit }) => {
    const { x, y } = toScenePoint(getBodyPoint(ephemeris, id, timeMs), sun, scale);
    const orbitRadius = orbit.semiMajorAxisAu * MAP_UNITS_PER_AU * scale;
    const pictureScale = getPictureScale(orbitRadius);
    return {
      x,
      y,
      orbitRadius,
      scale: pictureScale,
      focus: id === 'moon' ? earth : sun,
      label: { x, y: y + (size * pictureScale + LABEL_SPACING.y) / 2 },
      isVisible: orbitRadius >= MIN_BODY_ORBIT_RADIUS,
    };
  });

  const sunSize = SUN_SIZE * getPictureScale(MAP_UNITS_PER_AU * scale);
  return { scale, sun: { ...sun, size: sunSize }, bodies: addLabels(unlabeledBodies, pins, sun), pins };
}
