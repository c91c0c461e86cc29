import { addMonths } from 'date-fns/addMonths';
import { groupLaunches, searchLaunches, sortLaunches } from './launch-list.rules';
import { BUNDLED_SCHEDULE } from './launches.repository';

const NOW = new Date('2027-01-08T10:00Z');

function createLaunch(net, precision, changes) {
  return {
    net,
    precision,
    status: 'planned',
    mission: 'Demo',
    vehicleName: 'Electron',
    site: '',
    destination: null,
    ...changes,
  };
}

function getTitles(launches) {
  return groupLaunches(sortLaunches(launches), NOW).map(({ title }) => title);
}

test('sections run from the nearest date to the least known', () => {
  const launches = [
    createLaunch('2029-12-31T00:00Z', 'decade'),
    createLaunch('2027-01-01T00:00Z', 'year'),
    createLaunch('2027-01-31T00:00Z', 'quarter'),
    createLaunch('2027-03-31T00:00Z', 'month'),
    createLaunch('2027-03-04T00:00Z', 'day'),
    createLaunch('2027-01-09T01:00Z', 'time'),
    createLaunch('2027-01-08T23:00Z', 'time'),
  ];

  expect(getTitles(launches)).toEqual([
    'Today',
    'Tomorrow',
    'March 2027',
    'January to March 2027',
    'Sometime in 2027',
    'No date yet',
  ]);
});

test('an exact time is grouped by the local day', () => {
  setTimeZone('America/Los_Angeles');

  expect(getTitles([createLaunch('2027-01-09T01:00Z', 'time')])).toEqual(['Today']);
});

test('a flown launch is not upcoming', () => {
  expect(getTitles([createLaunch('2027-01-08T04:00Z', 'time', { status: 'launched' })])).toEqual(['Already launched']);
});

test('a past date moves under "Was planned for", after the upcoming ones', () => {
  const launches = [createLaunch('2027-01-08T09:59Z', 'time'), createLaunch('2027-01-08T10:01Z', 'time')];

  expect(getTitles(launches)).toEqual(['Today', 'Was planned for']);
});

test('a launch known only by its month is upcoming until that month ends', () => {
  expect(getTitles([createLaunch('2027-01-01T00:00Z', 'month')])).toEqual(['January 2027']);
});

test('18 months after the bundled schedule, every launch is still listed', () => {
  const { launches, updatedAt } = BUNDLED_SCHEDULE;

  const sections = groupLaunches(sortLaunches(launches), addMonths(updatedAt, 18));

  expect(sections.flatMap(({ data }) => data)).toHaveLength(launches.length);
  expect(sections.at(-1).title).toBe('Was planned for');
});

test.each(['plato', 'ariane 62', 'guiana', 'deep space'])('the search "%s" finds its launch', (query) => {
  const expected = createLaunch('2027-04-30T00:00Z', 'month', {
    mission: 'PLATO',
    vehicleName: 'Ariane 62',
    site: 'Guiana Space Centre',
    destination: 'deep-space',
  });

  expect(searchLaunches([createLaunch('2027-04-30T00:00Z', 'month'), expected], query)).toEqual([expected]);
});
