/** The limits of `SkyView.scale`. */
export const MINIMUM_SCALE = 380;
export const MAXIMUM_SCALE = 6000;

/** The side of a figure's image, in pixels. */
export const FIGURE_IMAGE_SIZE = 800;
