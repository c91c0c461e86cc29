import { matchesQuery } from '../../platform/text-search.rules';
import CITIES from './data/cities.json';
import timeZoneAliases from './data/time-zone-aliases.json';
import type { City, ObserverLocation } from './observer-location.types';

const TIME_ZONE_ALIASES: Partial<Record<string, string>> = timeZoneAliases;

/** For zones that name no city, such as `UTC`. */
const FALLBACK_LOCATION: ObserverLocation = {
  cityName: 'London',
  latitude: 51.51,
  longitude: -0.13,
  timeZone: 'Europe/London',
};

/** The city that `timeZone` is named after, which precedes the zone's other cities in the table. */
export function getDefaultLocation(timeZone: string): ObserverLocation {
  const canonicalZone = TIME_ZONE_ALIASES[timeZone] ?? timeZone;
  return CITIES.find((city) => city.timeZone === canonicalZone) ?? FALLBACK_LOCATION;
}

export function getCityKey({ cityName, timeZone }: ObserverLocation): string {
  return `${timeZone}:${cityName}`;
}

/** Unicode normalization does not decompose ø. */
function toUnaccentedLowerCase(text: string): string {
  return text.toLowerCase().normalize('NFD').replace(/\p{M}/gu, '').replace(/ø/g, 'o');
}

/** Matches by city or country. Names that start with `query` come first, then the cities of `deviceTimeZone`. */
export function searchCities(query: string, deviceTimeZone: string): City[] {
  const searchText = toUnaccentedLowerCase(query.trim());
  return CITIES.map((city) => ({ city, name: toUnaccentedLowerCase(city.cityName) }))
    .filter(({ city, name }) => matchesQuery(`${name} ${city.country}`, searchText))
    .sort(
      (first, second) =>
        Number(second.name.startsWith(searchText)) - Number(first.name.startsWith(searchText)) ||
        Number(second.city.timeZone === deviceTimeZone) - Number(first.city.timeZone === deviceTimeZone) ||
        (first.name < second.name ? -1 : 1),
    )
    .map(({ city }) => city);
}
