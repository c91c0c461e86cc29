import { getCityKey, getDefaultLocation, searchCities } from './cities.rules';

function searchCityNames(query, deviceTimeZone = 'UTC') {
  return searchCities(query, deviceTimeZone).map(({ cityName }) => cityName);
}

test.each([
  ['Australia/Sydney', 'Sydney'],
  ['Europe/Oslo', 'Oslo'],
  ['Asia/Calcutta', 'Kolkata'],
  ['UTC', 'London'],
])('the time zone %s defaults to %s', (timeZone, expectedCityName) => {
  expect(getDefaultLocation(timeZone).cityName).toBe(expectedCityName);
});

test('southern and western coordinates are negative, minutes included', () => {
  expect(getDefaultLocation('America/Sao_Paulo')).toMatchObject({ latitude: -23.53, longitude: -46.62 });
});

test.each(['Tromsø', 'tromso', ' TROMSØ '])('"%s" finds Tromsø', (query) => {
  expect(searchCityNames(query)).toEqual(['Tromsø']);
});

test('a country finds its cities in alphabetical order', () => {
  expect(searchCityNames('norway')).toEqual(['Bergen', 'Oslo', 'Tromsø', 'Trondheim']);
});

test('a name that starts with the query precedes one that contains it', () => {
  expect(searchCityNames('lon')[0]).toBe('London');
});

test('without a query, the cities of the device time zone come first', () => {
  expect(searchCityNames('', 'Australia/Sydney').slice(0, 2)).toEqual(['Canberra', 'Sydney']);
});

test('every city has a unique key', () => {
  const keys = searchCities('', 'UTC').map(getCityKey);
  expect(new Set(keys).size).toBe(keys.length);
});
