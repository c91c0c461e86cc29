import { getLessonSummary } from '@orbitling/content';
import { countLaunchesByRocket, getVehicleImageAsset, ROCKETS } from './rockets.rules';

test.each([
  ['Falcon 9 Block 5', 'rockets/falcon-9'],
  ['Ariane 62', 'rockets/ariane-62'],
  ['Ariane 64 Block 2', 'rockets/ariane-6'],
  ['H3-24', 'rockets/h-3'],
  ['GSLV Mk. II', 'rockets/gslv'],
  ['LVM-3 (GSLV Mk III)', 'rockets/lvm-3'],
  ['Long March 10A', 'rockets/generic'],
  ['A New Rocket', 'rockets/generic'],
])('%s is drawn as %s', (vehicleName, expected) => {
  expect(getVehicleImageAsset(vehicleName)).toBe(expected);
});

test('the filter offers the rockets that have launches, the most frequent first', () => {
  const launches = ['vulcan', 'electron', 'electron'].map((id) => ({ vehicleImageAsset: `rockets/${id}` }));

  expect(countLaunchesByRocket(launches)).toMatchObject([
    { rocket: { id: 'electron' }, launchCount: 2 },
    { rocket: { id: 'vulcan' }, launchCount: 1 },
  ]);
});

test('every rocket links to a lesson that exists', () => {
  const lessonIds = ROCKETS.map(({ lessonId }) => lessonId);

  expect(lessonIds.map((lessonId) => getLessonSummary(lessonId).id)).toEqual(lessonIds);
});
