export const KEYFRAME_SECONDS = 0.1;
export const IGNITION_SECONDS = 3;
export const LIFTOFF_SECONDS = 4.5;

/** Seconds after the first separation. */
export const BOOSTER_SECONDS = { appearance: 2.5, touchdown: 6, disappearance: 8.5 };

/** Drawing units. x is 0 at the center. */
export const FLIGHT_UNITS = { width: 800, height: 640 };
/** Where the nozzles end on the pad. */
export const PAD_Y = 500;
