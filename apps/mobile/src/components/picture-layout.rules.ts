import type { Size } from '@orbitling/ui';

/** The drawing units of a scene picture. Its top `backgroundHeight` units hold no subject. */
export const SCENE_UNITS = { width: 400, height: 440, backgroundHeight: 110 } as const;

/** The largest size at which a whole scene fits in `bounds`. */
export function fitScene(bounds: Size): Size {
  const scale = Math.min(bounds.width / SCENE_UNITS.width, bounds.height / SCENE_UNITS.height);
  return { width: SCENE_UNITS.width * scale, height: SCENE_UNITS.height * scale };
}

/** How much of a scene's top can be cut off while its subject still starts below `coveredHeight`. */
export function getTopCrop(pictureSize: Size, coveredHeight: number): number {
  return Math.max(0, (pictureSize.height * SCENE_UNITS.backgroundHeight) / SCENE_UNITS.height - coveredHeight);
}
