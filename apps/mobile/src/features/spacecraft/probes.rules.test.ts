import { getLessonSummary } from '@orbitling/content';
import { PROBES } from './probes.repository';
import { getProbePosition, getProbeReading } from './probes.rules';

const NOW = new Date('2027-01-08T10:00Z');

test('all 13 probes have a position in January 2027', () => {
  expect(PROBES.filter(({ id }) => getProbePosition(id, NOW))).toHaveLength(13);
});

test('every probe links to an existing lesson', () => {
  for (const { lessonId } of PROBES) expect(getLessonSummary(lessonId).id).toBe(lessonId);
});

test('Voyager 1 reaches one light-day from Earth at about 10:16 UTC on 2026-11-18', () => {
  expect(getProbeReading('voyager-1', new Date('2026-11-18T10:11Z')).signalSeconds).toBeLessThan(86_400);
  expect(getProbeReading('voyager-1', new Date('2026-11-18T10:21Z')).signalSeconds).toBeGreaterThan(86_400);
});

test('Voyager 1 leaves the Sun at 16.9 km/s', () => {
  expect(getProbeReading('voyager-1', NOW).speedKmPerSecond).toBeCloseTo(16.9, 1);
});

test("Webb's geocentric table gives a heliocentric position", () => {
  const { xAu, yAu, zAu } = getProbePosition('jwst', NOW);

  expect(Math.hypot(xAu, yAu, zAu)).toBeCloseTo(0.993, 2);
});

test('a probe has no position past the end of its table', () => {
  expect(getProbePosition('bepicolombo', new Date('2027-04-11'))).toBeNull();
});

test('a probe has no position before its launch', () => {
  expect(getProbePosition('europa-clipper', new Date('2024-01-01'))).toBeNull();
});

test('Juno has no speed where its orbit is undersampled', () => {
  expect(getProbeReading('juno', new Date('2028-01-01')).speedKmPerSecond).toBeNull();
});
