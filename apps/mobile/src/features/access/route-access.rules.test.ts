import { SCREENS, TAB_SCREENS } from '../../bootstrap/screens';
import { getRouteContent } from './route-access.rules';

const ROUTE_NAMES = [...TAB_SCREENS, ...SCREENS].map(({ name }) => name);
const ALWAYS_OPEN_ROUTE_NAMES = [
  'Backup',
  'Certificate',
  'Certificates',
  'Classroom',
  'Credits',
  'LearnerReport',
  'Paywall',
  'Privacy',
  'ProfileEditor',
  'Profiles',
  'Reminders',
  'RewardReveal',
  'Settings',
  'Terms',
];

function getOpenRouteNames(access) {
  return ROUTE_NAMES.filter((routeName) => getRouteContent({ routeName, ...access }) === 'screen');
}

test('every route is open while the app is unlocked', () => {
  expect(getOpenRouteNames({ isLocked: false, isAwaitingPurchase: false })).toEqual(ROUTE_NAMES);
});

test.each(ALWAYS_OPEN_ROUTE_NAMES)('%s opens while the app is locked', (routeName) => {
  expect(getRouteContent({ routeName, isLocked: true, isAwaitingPurchase: true })).toBe('screen');
});

test('no other route opens while the app is locked', () => {
  const openRouteNames = getOpenRouteNames({ isLocked: true, isAwaitingPurchase: true });

  expect(openRouteNames.filter((name) => !ALWAYS_OPEN_ROUTE_NAMES.includes(name))).toEqual([]);
});

test('a new route is locked by default', () => {
  expect(getRouteContent({ routeName: 'NewScreen', isLocked: true, isAwaitingPurchase: true })).toBe('paywall');
});

test.each(['Lesson', 'Quiz', 'Exam', 'DailyChallenge', 'HostGame', 'JoinGame', 'OneDeviceGame'])(
  '%s may finish when the app locks',
  (routeName) => {
    expect(getOpenRouteNames({ isLocked: true, isAwaitingPurchase: false })).toContain(routeName);
  },
);

test('another open screen gives way to the notice when the app locks', () => {
  expect(getRouteContent({ routeName: 'Course', isLocked: true, isAwaitingPurchase: false })).toBe('notice');
});
