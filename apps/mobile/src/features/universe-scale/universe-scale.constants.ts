/** The ruler reads 10^-15 m at the minimum and 10^26 m at the maximum. */
export const MINIMUM_ZOOM = -14.5;
export const MAXIMUM_ZOOM = 27.2;
export const INITIAL_ZOOM = 0.48;

/** An object is prominent when the focus square is this many powers of ten larger. */
export const PROMINENT_ZOOM_OFFSET = 0.42;

/** The side of the square that a picture fits in, in picture units. */
export const PICTURE_SIZE = 200;

/** A label's font size as a fraction of its object's longer side. */
export const LABEL_FONT_RATIO = 0.14;
