import type { RootParamList } from '../../platform/navigation.types';

/** Every other route needs a trial or a purchase. `Tabs` is only the container: each tab is checked by its own name. */
const OPEN_ROUTES: ReadonlySet<string> = new Set<keyof RootParamList>([
  'Tabs',
  'Profiles',
  'ProfileEditor',
  'Certificates',
  'Certificate',
  'RewardReveal',
  'Paywall',
  'Settings',
  'Reminders',
  'Privacy',
  'Terms',
  'Credits',
  'Backup',
  'Classroom',
  'LearnerReport',
]);

const FINISHABLE_ROUTES: ReadonlySet<string> = new Set<keyof RootParamList>([
  'Lesson',
  'Quiz',
  'Exam',
  'DailyChallenge',
  'HostGame',
  'JoinGame',
  'OneDeviceGame',
]);

type RouteAccess = {
  routeName: string;
  isLocked: boolean;
  /** The route was opened while the app was locked, and the user has not yet continued from the Paywall. */
  isAwaitingPurchase: boolean;
};

export function getRouteContent({
  routeName,
  isLocked,
  isAwaitingPurchase,
}: RouteAccess): 'screen' | 'paywall' | 'notice' {
  if (OPEN_ROUTES.has(routeName)) return 'screen';
  if (isAwaitingPurchase) return 'paywall';
  return isLocked && !FINISHABLE_ROUTES.has(routeName) ? 'notice' : 'screen';
}
