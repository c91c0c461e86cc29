/** `minor` to `extreme` are NOAA's G1 to G5. */
export type StormLevel = 'calm' | 'unsettled' | 'minor' | 'moderate' | 'strong' | 'severe' | 'extreme';

export type AuroraChance = 'good' | 'possible' | 'low' | 'none' | 'too-bright' | 'unknown';

export type Hemisphere = 'north' | 'south';
