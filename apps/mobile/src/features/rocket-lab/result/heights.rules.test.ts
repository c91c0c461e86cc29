import { rankHeight } from './heights.rules';

test.each([
  [0, ['Mount Everest', 'Burj Khalifa', 'Eiffel Tower', 'Rocket']],
  [200_000, ['Space station', 'Rocket', 'Edge of space', 'Weather balloon']],
  [Infinity, ['Rocket', 'Webb telescope', 'The Moon', 'GPS satellite']],
])('an apogee of %d m is ranked among three familiar heights', (altitude, expectedNames) => {
  expect(rankHeight({ name: 'Rocket', altitude }).map(({ name }) => name)).toEqual(expectedNames);
});
