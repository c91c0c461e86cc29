import { secondsInDay, secondsInHour, secondsInMinute, secondsInYear } from 'date-fns/constants';
import { LIGHT_KM_PER_SECOND } from '../../platform/astronomy.constants';
import { formatQuantity, type UnitSystem } from '../settings/units.rules';
import type { ObjectRow } from './universe-scale.types';

type Dimension = ObjectRow['dimension'];
type Unit = { minimumMeters: number; meters: number; singular: string; plural?: string };
type Comparison = { referenceMeters: number; describe: (count: number, dimension: Dimension) => string };

const LIGHT_METERS_PER_SECOND = LIGHT_KM_PER_SECOND * 1000;
const CAR_METERS_PER_SECOND = 100_000 / secondsInHour;
const METERS_PER_LIGHT_YEAR = LIGHT_METERS_PER_SECOND * secondsInYear;

const DIMENSION_WORDS: Record<Dimension, { suffix: string; adjective: string }> = {
  wide: { suffix: 'wide', adjective: 'wide' },
  long: { suffix: 'long', adjective: 'long' },
  tall: { suffix: 'tall', adjective: 'tall' },
  'north-south': { suffix: 'long', adjective: 'long' },
  wavelength: { suffix: 'per wave', adjective: 'long' },
  distance: { suffix: 'one way', adjective: 'long' },
};

export function formatUnitCount(count: number, singular: string, plural: string = `${singular}s`): string {
  const quantity = formatQuantity(count);
  return `${quantity} ${quantity === '1' ? singular : plural}`;
}

export function formatMeasurement(size: string, dimension: Dimension): string {
  return `About ${size} ${DIMENSION_WORDS[dimension].suffix}`;
}

function defineUnit(meters: number, singular: string, plural?: string): Unit {
  return { minimumMeters: meters, meters, singular, plural };
}

const SMALL_UNITS = [
  defineUnit(1e-15, 'femtometer'),
  defineUnit(1e-12, 'picometer'),
  defineUnit(1e-9, 'nanometer'),
  defineUnit(1e-6, 'micrometer'),
  defineUnit(1e-3, 'millimeter'),
];
const LIGHT_YEAR = { ...defineUnit(METERS_PER_LIGHT_YEAR, 'light-year'), minimumMeters: 2e15 };

/** In ascending order. */
export const LENGTH_UNITS: Record<UnitSystem, Unit[]> = {
  metric: [
    ...SMALL_UNITS,
    defineUnit(0.01, 'centimeter'),
    defineUnit(1, 'meter'),
    defineUnit(1000, 'kilometer'),
    LIGHT_YEAR,
  ],
  imperial: [
    ...SMALL_UNITS,
    { ...defineUnit(0.0254, 'inch', 'inches'), minimumMeters: 0.005 },
    defineUnit(0.3048, 'foot', 'feet'),
    defineUnit(1609.344, 'mile'),
    LIGHT_YEAR,
  ],
};

function defineFraction(referenceMeters: number, reference: string): Comparison {
  return { referenceMeters, describe: (count) => `${formatQuantity(count)} would fit ${reference}` };
}

function defineMultiple(referenceMeters: number, plural: string): Comparison {
  return {
    referenceMeters,
    describe: (count, dimension) => `As ${DIMENSION_WORDS[dimension].adjective} as ${formatQuantity(count)} ${plural}`,
  };
}

function defineTravelTime(referenceMeters: number, traveler: string, timeUnit: string): Comparison {
  return {
    referenceMeters,
    describe: (count) => `${traveler} needs ${formatUnitCount(count, timeUnit)} to go this far`,
  };
}

/** In ascending order. `count` is the ratio of the larger to the smaller of the size and `referenceMeters`. */
export const SIZE_COMPARISONS: (Comparison & { minimumMeters: number })[] = [
  { minimumMeters: 0, ...defineFraction(1.06e-10, 'across one atom') },
  { minimumMeters: 5e-11, ...defineFraction(8e-5, 'across one hair') },
  { minimumMeters: 5e-5, ...defineFraction(0.01, 'across your fingernail') },
  { minimumMeters: 0.006, ...defineFraction(0.14, 'along your hand') },
  { minimumMeters: 0.08, ...defineFraction(0.5, 'along your arm') },
  { minimumMeters: 0.5, referenceMeters: 0.7, describe: () => 'About as long as your leg' },
  { minimumMeters: 1, referenceMeters: 1.3, describe: () => 'As tall as an eight-year-old' },
  { minimumMeters: 2, ...defineMultiple(1.3, 'children') },
  { minimumMeters: 20, ...defineMultiple(12, 'school buses') },
  { minimumMeters: 400, ...defineMultiple(105, 'soccer fields') },
  { minimumMeters: 5000, ...defineMultiple(330, 'Eiffel Towers') },
  { minimumMeters: 1e4, ...defineTravelTime(CAR_METERS_PER_SECOND * secondsInMinute, 'A car', 'minute') },
  { minimumMeters: 2e5, ...defineTravelTime(CAR_METERS_PER_SECOND * secondsInHour, 'A car', 'hour') },
  { minimumMeters: 4e6, ...defineTravelTime(CAR_METERS_PER_SECOND * secondsInDay, 'A car', 'day') },
  { minimumMeters: 2e7, ...defineMultiple(1.2756e7, 'Earths') },
  { minimumMeters: 2.2e9, ...defineMultiple(1.391e9, 'Suns') },
  { minimumMeters: 2e12, ...defineTravelTime(LIGHT_METERS_PER_SECOND * secondsInHour, 'Light', 'hour') },
  { minimumMeters: 5e13, ...defineTravelTime(LIGHT_METERS_PER_SECOND * secondsInDay, 'Light', 'day') },
  { minimumMeters: 9e15, ...defineTravelTime(METERS_PER_LIGHT_YEAR, 'Light', 'year') },
  { minimumMeters: 1.5e21, ...defineMultiple(1e5 * METERS_PER_LIGHT_YEAR, 'Milky Ways') },
];
