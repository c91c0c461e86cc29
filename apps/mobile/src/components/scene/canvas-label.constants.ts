/** Of a `CanvasLabel`, in points. */
export const LABEL_HEIGHT = 20;
