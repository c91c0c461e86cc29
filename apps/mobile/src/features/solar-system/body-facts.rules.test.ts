import { getLessonSummary } from '@orbitling/content';
import { BODIES } from './bodies.constants';
import { getFacts, getHighlights } from './body-facts.rules';

const SATURN = BODIES.find(({ id }) => id === 'saturn');
const MARS = BODIES.find(({ id }) => id === 'mars');

test('a giant planet is measured in Earths and years', () => {
  expect(getHighlights(SATURN, 'metric').map(({ value }) => value)).toEqual(['9 Earths', '29 years', '10.7 hours']);
});

test('a rocky planet is measured in kilometers and days', () => {
  expect(getHighlights(MARS, 'metric').map(({ value }) => value)).toEqual(['6,792 km', '687 days', '24.7 hours']);
});

test('imperial facts are in miles and degrees Fahrenheit', () => {
  expect(getFacts(MARS, 'imperial').map(({ value }) => value)).toEqual(['4,220 mi', '−85 °F', '38% of Earth’s', '2']);
});

test.each(BODIES)('$name links to an existing lesson', ({ lessonId }) => {
  expect(getLessonSummary(lessonId).id).toBe(lessonId);
});
