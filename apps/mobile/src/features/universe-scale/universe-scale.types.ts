import type { z } from 'zod/v3';
import type { Box } from '../../components/scene/box.rules';
import type { Point } from '../../platform/point.rules';
import type { objectRowSchema, regionSchema } from './universe-scale.schema';

export type ObjectRow = z.infer<typeof objectRowSchema>;

/** A named range of sizes. */
export type Region = z.infer<typeof regionSchema>;

/** `box` holds the drawing, in meters from the point that the zoom converges on. */
export type ScaleObject = ObjectRow & { box: Box };

/** The focus square spans 10^zoom meters. The offsets move the camera, in sides of that square. */
export type Camera = { zoom: number; offsetX: number; offsetY: number };

/** In points. The focus square lies around `center`, clear of the floating controls. */
export type Viewport = { width: number; height: number; topInset: number; center: Point; focusSize: number };

/** `box` is in points. */
export type Sprite = { object: ScaleObject; box: Box; opacity: number };

/** Toward smaller or larger sizes. */
export type ZoomDirection = -1 | 1;
