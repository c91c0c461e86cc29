import { radii, sizes, spacing, type Size } from '@orbitling/ui';
import type { GlobeView } from './globe-projection.rules';
import { useSceneTopInset } from './useSceneTopInset';

const CONTROL_ROW_HEIGHT = sizes.touchTarget + spacing.x4;

/** The largest disc that fits between a `SceneScreen`'s floating controls. */
export function useSceneDisc({ width, height }: Size): Pick<GlobeView, 'centerX' | 'centerY' | 'radius'> {
  const top = useSceneTopInset() + spacing.x2;
  const bottom = height - radii.sheet - CONTROL_ROW_HEIGHT;
  return {
    centerX: width / 2,
    centerY: (top + bottom) / 2,
    radius: Math.min(width - 2 * spacing.x8, (bottom - top) * 0.96) / 2,
  };
}
