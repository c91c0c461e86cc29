import type { Size } from '@orbitling/ui';

type Point = { x: number; y: number };

/** `x` and `y` move the picture's center away from the viewport's center, in points. */
export type Zoom = Point & { scale: number };

/** `picture` is the size at scale 1. */
type ZoomFrame = { viewport: Size; picture: Size };

export const FITTED_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };
export const CLOSE_ZOOM: Zoom = { scale: 2.5, x: 0, y: 0 };

const MAX_SCALE = 4;

function clampOffset(offset: number, pictureLength: number, viewportLength: number): number {
  'worklet';
  const limit = (pictureLength - viewportLength) / 2;
  return limit > 0 ? Math.min(limit, Math.max(-limit, offset)) : 0;
}

/** Stops at the picture's edges. An axis on which the picture fits stays centered. */
export function panZoom({ scale, x, y }: Zoom, change: Point, { viewport, picture }: ZoomFrame): Zoom {
  'worklet';
  return {
    scale,
    x: clampOffset(x + change.x, picture.width * scale, viewport.width),
    y: clampOffset(y + change.y, picture.height * scale, viewport.height),
  };
}

/** Keeps the part of the picture under `focus` in place. `focus` is measured from the viewport's top left. */
export function scaleZoom(zoom: Zoom, factor: number, focus: Point, frame: ZoomFrame): Zoom {
  'worklet';
  const scale = Math.min(MAX_SCALE, Math.max(1, zoom.scale * factor));
  const growth = scale / zoom.scale - 1;
  const change = {
    x: (frame.viewport.width / 2 + zoom.x - focus.x) * growth,
    y: (frame.viewport.height / 2 + zoom.y - focus.y) * growth,
  };
  return panZoom({ ...zoom, scale }, change, frame);
}

export function toggleZoom(zoom: Zoom, focus: Point, frame: ZoomFrame): Zoom {
  'worklet';
  return zoom.scale > 1 ? FITTED_ZOOM : scaleZoom(zoom, CLOSE_ZOOM.scale, focus, frame);
}
