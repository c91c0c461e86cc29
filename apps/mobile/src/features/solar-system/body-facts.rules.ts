import { formatNumber } from '../../platform/number-format.rules';
import { formatDistance, formatTemperature, type UnitSystem } from '../settings/units.rules';
import { MAJOR_MOONS } from './major-moons.constants';
import { formatPeriod, solarSystemMessages as messages } from './solar-system.messages';
import type { Body, BodyId, Fact, MajorMoon } from './solar-system.types';

const EARTH_DIAMETER_KM = 12_756;
const EARTH_GRAVITY = 9.8;

export function getMajorMoons(bodyId: BodyId): MajorMoon[] {
  return MAJOR_MOONS.filter(({ planetId }) => planetId === bodyId);
}

/** The body from which the distance of `bodyId` is given. */
export function getDistanceOrigin(bodyId: BodyId): 'sun' | 'earth' {
  return bodyId === 'sun' || bodyId === 'moon' ? 'earth' : 'sun';
}

/** The three figures under a body's name. */
export function getHighlights(body: Body, unitSystem: UnitSystem): Fact[] {
  if ('highlights' in body) return body.highlights;
  const { diameterKm, orbitDays, dayHours } = body.measurements;
  const earthCount = diameterKm / EARTH_DIAMETER_KM;
  const width = earthCount >= 2 ? messages.earthCount(earthCount) : formatDistance(diameterKm, unitSystem);
  return [
    { value: width, label: messages.wide },
    { value: formatPeriod(orbitDays * 24), label: messages.orbitPeriod },
    { value: formatPeriod(dayHours), label: dayHours < 48 ? messages.dayLength : messages.longDayLength },
  ];
}

function createOptionalFact(
  label: string,
  quantity: number | undefined,
  formatValue: (quantity: number) => string,
): Fact[] {
  return quantity === undefined ? [] : [{ label, value: formatValue(quantity) }];
}

export function getFacts(body: Body, unitSystem: UnitSystem): Fact[] {
  if ('highlights' in body) {
    return [
      ...createOptionalFact(messages.width, body.diameterKm, (kilometers) => formatDistance(kilometers, unitSystem)),
      ...createOptionalFact(messages.surfaceTemperature, body.surfaceCelsius, (celsius) =>
        formatTemperature(celsius, unitSystem),
      ),
    ];
  }
  const { diameterKm, meanCelsius, gravity, moonCount } = body.measurements;
  return [
    { label: messages.width, value: formatDistance(diameterKm, unitSystem) },
    { label: messages.meanTemperature, value: formatTemperature(meanCelsius, unitSystem) },
    ...createOptionalFact(
      messages.gravity,
      body.id === 'earth' ? undefined : gravity / EARTH_GRAVITY,
      messages.gravityRatio,
    ),
    ...createOptionalFact(messages.moonCount, moonCount, formatNumber),
  ];
}
