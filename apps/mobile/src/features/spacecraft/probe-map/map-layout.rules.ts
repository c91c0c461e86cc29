import { areBoxesOverlapping, type Box } from '../../../components/scene/box.rules';
import { LABEL_HEIGHT } from '../../../components/scene/canvas-label.constants';
import { RADIANS_PER_DEGREE } from '../../../platform/angle.rules';
import { clampValue } from '../../../platform/interpolation.rules';
import { getPolarPoint, type Point } from '../../../platform/point.rules';
import { getBodyPoint, MAP_UNITS_PER_AU } from './map-projection.rules';
import {
  getSquareBox,
  isBoxFree,
  placeBadge,
  placeFixedBadge,
  placeLabel,
  placeNearestBadge,
  type BadgePlacement,
  type PlacementArea,
} from './placement.rules';
import { probeMapMessages } from './probe-map.messages';
import type { JourneyMapPin, MapBody, MapCamera, MapModel, MapPin, MapViewport } from './probe-map.types';

/** Both Voyagers crossed the heliopause near 120 au. */
const HELIOSPHERE_RADIUS = 120 * MAP_UNITS_PER_AU;
const HELIOSPHERE_NAME = probeMapMessages.heliosphere;
const HELIOSPHERE_LABEL_DIRECTIONS = [-135, -45, 180].map((degrees) => degrees * RADIANS_PER_DEGREE);
/** In camera radii. */
const MIN_PIN_SUN_DISTANCE = 0.27;
/** In a smaller camera, a probe keeps its pin however close to the Sun it is. */
const CLOSE_UP_CAMERA_RADIUS = 3.5 * MAP_UNITS_PER_AU;
const MAX_BADGE_COUNT = 6;
const SUN_GLOW_RATIO = 1.6;
/** The remaining lengths are in points. */
const MIN_BODY_ORBIT_RADIUS = 24;
const MIN_LABEL_ORBIT_RADIUS = 48;
const SUN_SIZE = 38;
export const PIN_DOT_SIZE = 7;

type MapView = {
  camera: MapCamera;
  viewport: MapViewport;
  timeMs: number;
  pins: readonly MapPin[];
  journeyPin?: JourneyMapPin;
};

/** `focus` is the body that it orbits. */
type BodyPicture = Box & { name: string; scale: number; isVisible: boolean; focus: Point; orbitRadius: number };

/** The point is the center of the badge, and `anchor` is the probe's position. */
type PinLayout = BadgePlacement & { anchor: Point; hasDot: boolean; isVisible: boolean };

type JourneyPinLayout = BadgePlacement & { anchor: Point; name: string };

export type MapLayout = {
  /** Points per map unit. */
  scale: number;
  sun: Point & { size: number };
  heliosphere: { radius: number; label: Box | null };
  /** In the order of the model's bodies. */
  bodies: (BodyPicture & { label: Box | null })[];
  pins: PinLayout[];
  journeyPin: JourneyPinLayout | null;
};

export function toScenePoint(mapPoint: Point, origin: Point, scale: number): Point {
  'worklet';
  return { x: origin.x + mapPoint.x * scale, y: origin.y + mapPoint.y * scale };
}

/** Pictures grow far more slowly than the map, so that they stay visible at every zoom. */
function getPictureScale(orbitRadius: number): number {
  'worklet';
  return clampValue((orbitRadius / 100) ** 0.25, 0.4, 1.4);
}

function layOutPicture({ name, size, orbit }: MapBody, point: Point, focus: Point, mapScale: number): BodyPicture {
  'worklet';
  const orbitRadius = orbit.semiMajorAxisAu * MAP_UNITS_PER_AU * mapScale;
  const scale = getPictureScale(orbitRadius);
  const isVisible = orbitRadius >= MIN_BODY_ORBIT_RADIUS;
  return { ...getSquareBox(point, size * scale), name, scale, isVisible, focus, orbitRadius };
}

/** A probe whose badge finds no free position keeps only its dot. */
function layOutPins(area: PlacementArea, view: MapView, sun: Point, scale: number): PinLayout[] {
  'worklet';
  const { camera, viewport, pins } = view;
  const minSunDistance = camera.radius < CLOSE_UP_CAMERA_RADIUS ? 0 : camera.radius * MIN_PIN_SUN_DISTANCE;
  const dots = pins.map((pin) => {
    const anchor = getSquareBox(toScenePoint(pin, sun, scale), PIN_DOT_SIZE);
    const isInView = areBoxesOverlapping(anchor, viewport.bounds) && !areBoxesOverlapping(anchor, viewport.scaleBar);
    return { name: pin.name, anchor, hasDot: isInView && Math.hypot(pin.x, pin.y) >= minSunDistance };
  });
  for (const { anchor, hasDot } of dots) {
    if (hasDot && isBoxFree(area, anchor)) area.occupiedBoxes.push(anchor);
  }

  let badgeCount = 0;
  return dots.map(({ name, anchor, hasDot }) => {
    const badge = hasDot && badgeCount < MAX_BADGE_COUNT ? placeBadge(area, name, anchor, sun) : null;
    if (badge) badgeCount += 1;
    return { ...(badge ?? { ...anchor, label: anchor }), anchor, hasDot, isVisible: badge !== null };
  });
}

/** The badge keeps to one side while the probe moves, so that a replay is steady. At rest it avoids the pictures. */
function layOutJourneyPin(area: PlacementArea, pin: JourneyMapPin, sun: Point, scale: number): JourneyPinLayout {
  'worklet';
  const { name, isMoving } = pin;
  const anchor = toScenePoint(pin, sun, scale);
  area.occupiedBoxes.push(getSquareBox(anchor, PIN_DOT_SIZE));
  const freeBadge = isMoving ? null : placeNearestBadge(area, name, anchor);
  return { ...(freeBadge ?? placeFixedBadge(area, name, anchor)), anchor, name };
}

function placeBodyLabel(area: PlacementArea, { name, x, y, height, orbitRadius }: BodyPicture): Box | null {
  'worklet';
  if (orbitRadius < MIN_LABEL_ORBIT_RADIUS) return null;
  const distance = Math.ceil((height + LABEL_HEIGHT * area.labelScale) / 2) + 1;
  const centers = [distance, -distance].map((offset) => ({ x, y: y + offset }));
  return placeLabel(area, name, centers);
}

/** Pictures are fixed. Free space goes to the selected probe, the first body's label, badges, then other labels. */
export function layOutMap({ ephemeris, bodies }: MapModel, view: MapView): MapLayout {
  'worklet';
  const { camera, viewport, timeMs } = view;
  const { bounds, labelScale } = viewport;
  const scale = viewport.radius / camera.radius;
  const sun = { x: bounds.x - camera.x * scale, y: bounds.y - camera.y * scale };
  const sunSize = SUN_SIZE * getPictureScale(MAP_UNITS_PER_AU * scale);
  const earth = toScenePoint(getBodyPoint(ephemeris, 'earth', timeMs), sun, scale);
  const pictures = bodies.map((body) => {
    const point = toScenePoint(getBodyPoint(ephemeris, body.id, timeMs), sun, scale);
    return layOutPicture(body, point, body.id === 'moon' ? earth : sun, scale);
  });

  const visiblePictures = pictures.filter(({ isVisible }) => isVisible);
  const sunGlow = getSquareBox(sun, sunSize * SUN_GLOW_RATIO);
  const area = { bounds, labelScale, occupiedBoxes: [viewport.scaleBar, sunGlow, ...visiblePictures] };
  const journeyPin = view.journeyPin ? layOutJourneyPin(area, view.journeyPin, sun, scale) : null;
  const firstLabel = pictures[0] ? placeBodyLabel(area, pictures[0]) : null;
  const pins = layOutPins(area, view, sun, scale);
  const labeledBodies = pictures.map((picture, index) => ({
    ...picture,
    label: index === 0 ? firstLabel : placeBodyLabel(area, picture),
  }));
  const radius = HELIOSPHERE_RADIUS * scale;
  const edgePoints = HELIOSPHERE_LABEL_DIRECTIONS.map((direction) => getPolarPoint(sun, radius, direction));
  const heliosphere = { radius, label: placeLabel(area, HELIOSPHERE_NAME, edgePoints) };

  return { scale, sun: { ...sun, size: sunSize }, heliosphere, bodies: labeledBodies, pins, journeyPin };
}
