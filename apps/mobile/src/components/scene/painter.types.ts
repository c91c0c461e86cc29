import type { Point } from '../../platform/point.rules';

/** A shape is filled unless it has a `strokeWidth`. */
export type ShapeStyle = { color: string; opacity?: number; strokeWidth?: number; isDashed?: boolean };

type SpriteStyle = {
  width: number;
  /** Defaults to the height that keeps the image's proportions. */
  height?: number;
  /** Radians clockwise. */
  rotation?: number;
  opacity?: number;
};

/** What a scene draws with. Sprites, circles and labels are positioned by their centers. */
export type Painter = {
  drawBackground: (asset: string, opacity?: number) => void;
  drawSprite: (asset: string, center: Point, style: SpriteStyle) => void;
  drawCircle: (center: Point, radius: number, style: ShapeStyle) => void;
  drawGlow: (center: Point, radius: number, style: ShapeStyle) => void;
  drawPath: (points: Point[], style: ShapeStyle) => void;
  drawLabel: (text: string, center: Point, scale?: number) => void;
};
