import { formatLocalDate, type LocalDate } from '../../platform/local-date.rules';
import { formatNumber } from '../../platform/number-format.rules';
import { formatDirection } from '../observer-location/observer-location.messages';
import type { ObserverLocation } from '../observer-location/observer-location.types';
import { formatObserverDate, formatObserverTime } from '../observer-location/observer-time.rules';
import type { Eclipse, MoonDay, PhaseName, Viewing } from './moon.types';

export const PHASE_MESSAGES: Record<PhaseName, { title: string; story: string }> = {
  new: { title: 'New Moon', story: 'The Moon is between Earth and the Sun, so its sunny side faces away from us.' },
  'waxing-crescent': {
    title: 'Waxing crescent',
    story: 'Waxing means growing. Each evening we see a little more of the Moon’s sunny side.',
  },
  'first-quarter': {
    title: 'First quarter',
    story: 'It looks like half a Moon, but it is a quarter of the way through its trip around Earth.',
  },
  'waxing-gibbous': {
    title: 'Waxing gibbous',
    story: 'Gibbous means bulging. The Moon is more than half lit and still growing.',
  },
  full: { title: 'Full Moon', story: 'The Moon is opposite the Sun, so we see all of its sunny side.' },
  'waning-gibbous': {
    title: 'Waning gibbous',
    story: 'Waning means shrinking. Each night we see a little less of the Moon’s sunny side.',
  },
  'last-quarter': {
    title: 'Last quarter',
    story: 'The Moon looks half lit again. One quarter of its trip around Earth is left.',
  },
  'waning-crescent': {
    title: 'Waning crescent',
    story: 'Only a slice is left. Soon the Moon will be new, and its shapes will start all over.',
  },
};

const ECLIPSE_KIND_NAMES = { penumbral: 'Faint', partial: 'Partial', annular: 'Ring-shaped', total: 'Total' };

const ECLIPSE_STORIES: Record<Eclipse['body'], Partial<Record<Eclipse['kind'], string>>> = {
  moon: {
    penumbral: 'The Moon brushes the pale edge of Earth’s shadow. It only looks a little dimmer than usual.',
    partial: 'Earth’s shadow covers part of the Moon, as if something took a bite out of it.',
    total: 'Earth’s shadow covers the whole Moon and turns it coppery red.',
  },
  sun: {
    partial: 'The Moon slides in front of the Sun and hides part of it.',
    annular: 'The Moon hides the middle of the Sun and leaves a bright ring.',
    total: 'The Moon hides the whole Sun, and day turns to dusk for a few moments.',
  },
};

function formatPercent(fraction: number): string {
  const percent = fraction * 100;
  return `${formatNumber(percent, percent < 1 ? 1 : 0)}%`;
}

function formatIllumination({ illuminatedFraction }: MoonDay): string {
  return `${formatPercent(illuminatedFraction)} lit`;
}

function formatViewing(
  { kind, instant, azimuth }: Viewing,
  location: ObserverLocation,
): { title: string; text: string } {
  const direction = formatDirection(azimuth);
  const advice = `Look ${direction} at about ${formatObserverTime(instant, location)}`;
  return {
    now: { title: 'Up right now', text: `Look ${direction} to find it.` },
    evening: { title: 'Where to look', text: `${advice}.` },
    morning: { title: 'One for early risers', text: `${advice} on ${formatObserverDate(instant, location, 'EEEE')}.` },
    'too-thin': { title: 'Too thin to spot', text: 'The Moon is hiding in the Sun’s glare. Try again in a few days.' },
    'below-horizon': { title: 'Out of sight', text: `It is too low to see from ${location.cityName}.` },
  }[kind];
}

export const moonMessages = {
  backToToday: 'Back to today',
  daySlider: 'Day',
  shownDay: 'Day shown',
  shownPhase: 'Phase shown',
  calendar: 'Moon calendar',
  previousMonth: 'Previous month',
  nextMonth: 'Next month',
  weekdayInitials: ['S', 'M', 'T', 'W', 'T', 'F', 'S'],
  exploreSurface: 'Explore the surface',
  moonrise: 'Moonrise',
  moonset: 'Moonset',
  distance: 'From Earth',
  noEvent: 'None',
  alwaysUp: 'The Moon stays up all day and all night.',
  alwaysDown: 'The Moon stays below the horizon all day.',
  noRise: 'The Moon rises later each day, and it skips this one.',
  noSet: 'The Moon sets later each day, and it skips this one.',
  comingUp: 'Coming up',
  nextLunarEclipse: 'Next lunar eclipse',
  nextSolarEclipse: 'Next solar eclipse',
  eyeSafetyTitle: 'Never look straight at the Sun',
  eyeSafetyText: 'It can hurt your eyes, even during an eclipse. Watch with a grown-up and wear eclipse glasses.',
  learnMore: 'Learn more',
  viewing: formatViewing,
  illumination: formatIllumination,
  dayLabel: (date: LocalDate, today: LocalDate): string => (date === today ? 'Today' : formatLocalDate(date, 'd MMM')),
  daySummary: (day: MoonDay): string => `${formatIllumination(day)} · ${formatLocalDate(day.date, 'EEEE d MMMM')}`,
  calendarDay: (date: LocalDate, name: PhaseName): string =>
    `${formatLocalDate(date, 'EEE d MMMM')}, ${PHASE_MESSAGES[name].title}`,
  scene: (day: MoonDay, cityName: string): string =>
    `${PHASE_MESSAGES[day.name].title}, ${formatIllumination(day)}, as seen from ${cityName}`,
  solarEclipseHint: (cityName: string): string => `Find out when one comes to ${cityName}`,
  eclipseTitle: ({ body, kind }: Eclipse): string =>
    `${ECLIPSE_KIND_NAMES[kind]} ${body === 'moon' ? 'lunar' : 'solar'} eclipse`,
  eclipseStory: ({ body, kind, isVisible }: Eclipse, cityName: string): string =>
    `${ECLIPSE_STORIES[body][kind]} You ${isVisible ? 'can' : 'can’t'} see this one from ${cityName}.`,
  credit: (cityName: string): string => `Calculated for ${cityName}. Moon map: NASA’s Scientific Visualization Studio.`,
};
