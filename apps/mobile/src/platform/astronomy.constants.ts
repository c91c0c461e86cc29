export const KM_PER_AU = 149_597_870.7;
export const LIGHT_KM_PER_SECOND = 299_792.458;
export const MEAN_LUNAR_DISTANCE_KM = 384_400;
export const SIDEREAL_DAY_SECONDS = 86_164;
/** Of right ascension, sidereal time or longitude. */
export const DEGREES_PER_HOUR = 15;
