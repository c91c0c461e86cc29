import { formatCount } from '../../platform/number-format.rules';

export const asteroidsMessages = {
  title: 'Near-Earth Asteroids',
  scaleNote: 'Not to scale',
  visitorCount: (count: number): string => `${formatCount(count, 'visitor')} this week`,
  pastVisitorCount: (count: number): string => `${formatCount(count, 'visitor')} that week`,
  introduction: 'Asteroids sail past Earth all the time. Space is big, so there is lots of room.',
  emptyTitle: 'A quiet week',
  emptyText: 'No known asteroid is passing close by. Telescopes find new ones almost every night.',
  moon: 'Moon',
  gridDistance: (lunarDistances: number): string => `${lunarDistances}× as far`,
  today: 'Today',
  passes: (date: string): string => `Passes on ${date}`,
  passed: (date: string): string => `Passed on ${date}`,
  closerThanMoon: 'Closer than the Moon',
  asFarAsMoon: 'About as far as the Moon',
  fartherThanMoon: (factor: string): string => `${factor} times as far as the Moon`,
  sizeRelations: { smaller: 'Smaller than', similar: 'About as big as', bigger: 'Bigger than' },
  unknownSize: 'Nobody knows its size yet',
  /** The no-break space, U+00A0, keeps the unit on the line of its number. */
  approximately: (length: string): string => `About ${length.replace(' ', '\u00A0')}`,
  distance: 'Closest distance',
  speed: 'Speed',
  estimateNote: 'Illustration. The size is calculated from how bright the asteroid looks.',
  measurementNote: 'Illustration. Astronomers have measured its size.',
  credit: 'Data from NASA/JPL',
  creditWithScaleNote: 'Data from NASA/JPL. The picture is not to scale.',
};
