// U.S. Standard Atmosphere 1976, every 5 km from sea level.
const ROW_SPACING = 5000;
const SEA_LEVEL_PRESSURE = 101_325;
/** kg/m³. */
const DENSITIES = [
  1.225, 0.736, 0.414, 0.195, 0.089, 0.0401, 0.0184, 8.46e-3, 4e-3, 1.97e-3, 1.03e-3, 5.68e-4, 3.1e-4, 1.63e-4, 8.28e-5,
  3.99e-5, 1.85e-5, 8.22e-6, 3.44e-6, 1.39e-6, 5.6e-7, 2.33e-7, 9.67e-8, 4.28e-8, 2.22e-8,
];
/** Pa. */
const PRESSURES = [
  SEA_LEVEL_PRESSURE,
  54048,
  26499,
  12111,
  5529,
  2550,
  1200,
  575,
  287,
  149,
  79.8,
  42.5,
  22,
  10.9,
  5.22,
  2.39,
  1.05,
  0.446,
  0.184,
  0.0758,
  0.032,
  0.0144,
  7.15e-3,
  4e-3,
  2.54e-3,
];

/** The model is a vacuum from this altitude up. */
export const ATMOSPHERE_HEIGHT = (DENSITIES.length - 1) * ROW_SPACING;

function interpolateExponentially(table: readonly number[], altitude: number): number {
  const position = Math.max(0, altitude) / ROW_SPACING;
  const rowIndex = Math.floor(position);
  const lowerValue = table[rowIndex];
  const upperValue = table[rowIndex + 1];
  if (lowerValue === undefined || upperValue === undefined) return 0;
  return lowerValue * (upperValue / lowerValue) ** (position - rowIndex);
}

export function getAirDensity(altitude: number): number {
  return interpolateExponentially(DENSITIES, altitude);
}

/** 1 at sea level and 0 in a vacuum. */
export function getPressureRatio(altitude: number): number {
  return interpolateExponentially(PRESSURES, altitude) / SEA_LEVEL_PRESSURE;
}
