import type { Painter, ShapeStyle } from '../../../components/scene/painter.types';
import { getDirection, getPolarPoint, sampleCurve, type Point } from '../../../platform/point.rules';
import { getOrbitPoint, type Ellipse } from '../geometry.rules';
import { getNightOutline, type Lighting } from '../physics/phases.rules';
import { BODY_SPRITE_RADII, PALETTE, SUN_ASSET, SUN_SPRITE_RADII } from './scenes.constants';

const ARROWHEAD = { length: 9, halfAngle: 0.7 };

/** `asset` is a planet or moon whose disc fills 80% of its image. */
export function drawBody(painter: Painter, asset: string, center: Point, radius: number, rotation: number = 0): void {
  'worklet';
  painter.drawSprite(asset, center, { width: radius * BODY_SPRITE_RADII, rotation });
}

export function drawSun(painter: Painter, center: Point, radius: number): void {
  'worklet';
  painter.drawSprite(SUN_ASSET, center, { width: radius * SUN_SPRITE_RADII });
}

export function drawNightSide(
  painter: Painter,
  center: Point,
  radius: number,
  lighting: Lighting,
  opacity: number,
): void {
  'worklet';
  painter.drawPath(getNightOutline(center, radius + 0.5, lighting), { color: PALETTE.shadow, opacity });
}

export function drawOrbit(painter: Painter, orbit: Ellipse): void {
  'worklet';
  const points = sampleCurve(64, (fraction) => getOrbitPoint(orbit, fraction));
  painter.drawPath(points, { color: PALETTE.white, opacity: 0.45, strokeWidth: 2, isDashed: true });
}

export function drawArrow(painter: Painter, from: Point, to: Point, style: ShapeStyle): void {
  'worklet';
  const backward = getDirection(to, from);
  const leftBarb = getPolarPoint(to, ARROWHEAD.length, backward - ARROWHEAD.halfAngle);
  const rightBarb = getPolarPoint(to, ARROWHEAD.length, backward + ARROWHEAD.halfAngle);
  painter.drawPath([from, to, leftBarb, to, rightBarb], { strokeWidth: 3.5, ...style });
}

/** A gold ring marks whatever can be dragged, in every scene. */
export function drawDragRing(painter: Painter, center: Point, radius: number): void {
  'worklet';
  painter.drawCircle(center, radius + 2, { color: PALETTE.gold, opacity: 0.22, strokeWidth: 8 });
  painter.drawCircle(center, radius, { color: PALETTE.gold, strokeWidth: 2.5 });
}

export function drawKnob(painter: Painter, center: Point, color: string): void {
  'worklet';
  painter.drawCircle(center, 8, { color });
  drawDragRing(painter, center, 13);
}
