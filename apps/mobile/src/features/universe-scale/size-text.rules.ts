import type { UnitSystem } from '../settings/units.rules';
import { formatMeasurement, formatUnitCount, LENGTH_UNITS, SIZE_COMPARISONS } from './size-text.messages';
import { MAXIMUM_ZOOM, MINIMUM_ZOOM } from './universe-scale.constants';
import type { ObjectRow } from './universe-scale.types';

type Measurement = Pick<ObjectRow, 'sizeMeters' | 'dimension'>;

const SIGNIFICANT_DIGITS = 3;

/** A larger ratio is rounded to two digits. */
const EXACT_RATIO_LIMIT = 150;

/** A rounded size may fall just short of the unit that it stands for. */
const ROUNDING_TOLERANCE = 1.002;

/** The last of the ascending `ranges` that `sizeMeters` reaches. */
function getRange<Range extends { minimumMeters: number }>(ranges: readonly Range[], sizeMeters: number): Range {
  const range = ranges.filter(({ minimumMeters }) => minimumMeters <= sizeMeters * ROUNDING_TOLERANCE).at(-1);
  if (!range) throw new Error(`sizeMeters ${sizeMeters} is below every range`);
  return range;
}

/** "8 micrometers", "4.3 feet", "2.5 million light-years". */
export function formatSize(sizeMeters: number, unitSystem: UnitSystem): string {
  const { meters, singular, plural } = getRange(LENGTH_UNITS[unitSystem], sizeMeters);
  return formatUnitCount(Number((sizeMeters / meters).toPrecision(SIGNIFICANT_DIGITS)), singular, plural);
}

/** "About 330 meters tall". */
export function describeSize({ sizeMeters, dimension }: Measurement, unitSystem: UnitSystem): string {
  return formatMeasurement(formatSize(sizeMeters, unitSystem), dimension);
}

/** The size in a child's words: "As wide as 11 Earths". */
export function compareSize({ sizeMeters, dimension }: Measurement): string {
  const { referenceMeters, describe } = getRange(SIZE_COMPARISONS, sizeMeters);
  const ratio = Math.max(sizeMeters / referenceMeters, referenceMeters / sizeMeters);
  return describe(Math.round(Number(ratio.toPrecision(ratio < EXACT_RATIO_LIMIT ? SIGNIFICANT_DIGITS : 2))), dimension);
}

/** Every power of ten that the ruler shows, in words, by exponent. */
export function getRulerLabels(unitSystem: UnitSystem): Record<number, string> {
  const labels: Record<number, string> = {};
  for (let exponent = Math.floor(MINIMUM_ZOOM); exponent < Math.floor(MAXIMUM_ZOOM); exponent += 1) {
    labels[exponent] = formatSize(10 ** exponent, unitSystem);
  }
  return labels;
}
