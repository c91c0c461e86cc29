import { formatNumber } from '../../platform/number-format.rules';

export type UnitSystem = 'metric' | 'imperial';

const KILOMETERS_PER_MILE = 1.609344;
const METERS_PER_FOOT = 0.3048;
const KILOGRAMS_PER_POUND = 0.45359237;

/** "4.5", "384,400", "150 million", "25.9 billion". */
export function formatQuantity(value: number): string {
  'worklet';
  const formatRounded = (scaled: number, limit: number): string =>
    formatNumber(scaled, scaled < limit ? 1 : 0).replace(/\.0$/, '');
  if (value >= 1e12) return `${formatRounded(value / 1e12, 100)} trillion`;
  if (value >= 1e9) return `${formatRounded(value / 1e9, 100)} billion`;
  if (value >= 1e6) return `${formatRounded(value / 1e6, 100)} million`;
  return formatRounded(value, 10);
}

export function formatDistance(kilometers: number, unitSystem: UnitSystem): string {
  'worklet';
  return unitSystem === 'metric'
    ? `${formatQuantity(kilometers)} km`
    : `${formatQuantity(kilometers / KILOMETERS_PER_MILE)} mi`;
}

/** Every digit, for a distance that ticks. */
export function formatExactDistance(kilometers: number, unitSystem: UnitSystem): string {
  return unitSystem === 'metric'
    ? `${formatNumber(kilometers)} km`
    : `${formatNumber(kilometers / KILOMETERS_PER_MILE)} mi`;
}

export function formatLength(meters: number, unitSystem: UnitSystem): string {
  'worklet';
  return unitSystem === 'metric' ? `${formatQuantity(meters)} m` : `${formatQuantity(meters / METERS_PER_FOOT)} ft`;
}

export function formatSpeed(kilometersPerSecond: number, unitSystem: UnitSystem): string {
  'worklet';
  const kilometersPerHour = kilometersPerSecond * 3600;
  return unitSystem === 'metric'
    ? `${formatQuantity(kilometersPerHour)} km/h`
    : `${formatQuantity(kilometersPerHour / KILOMETERS_PER_MILE)} mph`;
}

export function formatMass(kilograms: number, unitSystem: UnitSystem): string {
  'worklet';
  return unitSystem === 'metric'
    ? `${formatQuantity(kilograms)} kg`
    : `${formatQuantity(kilograms / KILOGRAMS_PER_POUND)} lb`;
}

export function formatTemperature(celsius: number, unitSystem: UnitSystem): string {
  return unitSystem === 'metric' ? `${formatNumber(celsius)} °C` : `${formatNumber(celsius * 1.8 + 32)} °F`;
}
