import { formatNumber } from '../../platform/number-format.rules';
import { formatLength, formatQuantity, type UnitSystem } from '../settings/units.rules';
import { EARTH_GRAVITY, getJumpHeight, getJumpSeconds } from './jump.rules';
import type { World } from './surface-walk.types';

export function formatJumpHeight(gravity: number, unitSystem: UnitSystem): string {
  return formatLength(getJumpHeight(gravity), unitSystem);
}

export const surfaceWalkMessages = {
  title: 'Walk on Worlds',
  introduction: 'Pick a world, find its three secrets and see how high you can jump.',
  foundCount: (count: number, total: number): string => `${count} of ${total} found`,
  jupiterTitle: 'Why not Jupiter?',
  jupiterExplanation:
    'Jupiter has no ground to stand on. You would sink through its clouds while the gas grew thicker and hotter, until it crushed even a spaceship. Saturn, Uranus and Neptune have no ground either.',
  hint: 'Drag to look, use the pad to walk',
  padLabel: 'Walking pad. The compass button also walks for you',
  jump: 'Jump',
  earth: 'Earth',
  jumpSummary: ({ name, gravity }: World, unitSystem: UnitSystem): string =>
    `${name}: you jump ${formatJumpHeight(gravity, unitSystem)} high. On Earth, the same jump is ${formatJumpHeight(EARTH_GRAVITY, unitSystem)}.`,
  stepToward: (objectName: string): string => `Step toward ${objectName}`,
  distance: 'Distance',
  distanceAhead: (objectName: string, distance: string): string => `${objectName} is ${distance} ahead`,
  allFound: 'All found',
  guide: 'Field guide',
  thingsToFind: 'Things to find',
  found: 'Found',
  foundObject: (objectName: string): string => `Found: ${objectName}`,
  isTarget: 'Your compass points here',
  setTarget: 'Point the compass here',
  jumpHeight: 'your jump',
  jumpTime: 'until you land',
  jumpSeconds: (gravity: number): string => `${formatQuantity(getJumpSeconds(gravity))} s`,
  temperature: 'on average',
  gravityShare: (gravity: number): string =>
    `Gravity here is ${formatNumber((100 * gravity) / EARTH_GRAVITY)}% of Earth’s.`,
  controlsTitle: 'Other ways to move',
  controls:
    'Tap the compass to travel one step at a time. On a keyboard, walk with the arrows or W, A, S and D, look up and down with E and Q, and jump with the space bar.',
  illustrationNote:
    'This is an illustration and is not to scale. The real places are far apart, and the Sun and planets are drawn larger.',
  keepWalking: 'Keep walking',
  anotherWorld: 'Pick another world',
  loading: 'Coming in to land',
  loadFailedTitle: 'We missed the landing',
  loadFailedText: 'This world didn’t load. Everything you found is still saved.',
};
