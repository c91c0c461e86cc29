import type { GlobeView } from '../../../components/scene/globe-projection.rules';
import { clampValue, getDistance, getPolarPoint, type Point } from '../../hands-on/geometry.rules';
import { getBodyPoint, MAP_UNITS_PER_AU } from './map-projection.rules';
import type { MapCamera, MapModel } from './probe-map.types';

/** Lengths are in points. */
export const PIN_LENGTH = 42;
const PIN_SPACING = { x: 64, y: 50 };
const LABEL_SPACING = { x: 50, y: 24 };
const PIN_LABEL_OFFSET = 30;
const MIN_PIN_SUN_DISTANCE = 24;
/** Once Earth's orbit is this large, a probe keeps its pin however close to the Sun it is. */
const CLOSE_UP_EARTH_ORBIT_RADIUS = 50;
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

type BodyLayout = Point & { scale: number; isVisible: boolean; hasLabel: boolean; focus: Point; orbitRadius: number };

/** The point is the center of the pin's picture, and `anchor` is the probe's position. */
type PinLayout = Point & { anchor: Point; hasDot: boolean; isVisible: boolean; hasLabel: boolean };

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
  return clampValue((orbitRadius / 100) ** 0.25, 0.4, 2.4);
}

function layOutPins(pins: readonly MapPin[], sun: Point, scale: number): PinLayout[] {
  'worklet';
  const isCloseUp = MAP_UNITS_PER_AU * scale >= CLOSE_UP_EARTH_ORBIT_RADIUS;
  const shownPoints: Point[] = [];
  return pins.map((pin) => {
    const anchor = toScenePoint(pin, sun, scale);
    const point = getPolarPoint(anchor, PIN_LENGTH, pin.direction);
    const hasDot = isCloseUp || getDistance(anchor, sun) >= MIN_PIN_SUN_DISTANCE;
    const isVisible = hasDot && isClear(point, shownPoints, PIN_SPACING);
    if (isVisible) shownPoints.push(point);
    return { ...point, anchor, hasDot, isVisible, hasLabel: isVisible };
  });
}

/** Earlier `pins` hide later ones that they would cover. A body's label gives way to every pin. */
export function layOutMap(model: MapModel, { camera, disc, timeMs, pins }: MapView): MapLayout {
  'worklet';
  const scale = disc.radius / camera.radius;
  const sun = { x: disc.centerX - camera.x * scale, y: disc.centerY - camera.y * scale };
  const earth = toScenePoint(getBodyPoint(model.ephemeris, 'earth', timeMs), sun, scale);
  const pinLayouts = layOutPins(pins, sun, scale);
  const occupiedPoints = pinLayouts
    .filter(({ isVisible }) => isVisible)
    .flatMap(({ x, y }) => [
      { x, y },
      { x, y: y + PIN_LABEL_OFFSET },
    ])
    .concat(sun);

  const bodies = model.bodies.map((body) => {
    const focus = body.id === 'moon' ? earth : sun;
    const { x, y } = toScenePoint(getBodyPoint(model.ephemeris, body.id, timeMs), sun, scale);
    const orbitRadius = body.orbit.semiMajorAxisAu * MAP_UNITS_PER_AU * scale;
    const pictureScale = getPictureScale(orbitRadius);
    const labelPoint = { x, y: y + (body.size * pictureScale + LABEL_SPACING.y) / 2 };
    const hasLabel = orbitRadius >= MIN_LABEL_ORBIT_RADIUS && isClear(labelPoint, occupiedPoints, LABEL_SPACING);
    if (hasLabel) occupiedPoints.push(labelPoint);
    return { x, y, scale: pictureScale, isVisible: orbitRadius >= MIN_BODY_ORBIT_RADIUS, hasLabel, focus, orbitRadius };
  });

  const sunSize = SUN_SIZE * getPictureScale(MAP_UNITS_PER_AU * scale);
  return { scale, sun: { ...sun, size: sunSize }, bodies, pins: pinLayouts };
}
