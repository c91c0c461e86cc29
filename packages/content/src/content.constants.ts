export const CATEGORIES = [
  'earth-moon',
  'sun',
  'planets',
  'small-worlds',
  'rockets',
  'missions',
  'satellites',
  'probes',
  'stars',
  'deep-space',
] as const;

/** Indexed by `rankIndex`. */
export const RANK_TITLES = [
  'Stargazer',
  'Space Cadet',
  'Sun Spotter',
  'Moon Scout',
  'Rover Driver',
  'Ring Navigator',
  'Comet Chaser',
  'Rocket Engineer',
  'Astronaut',
  'Star Commander',
  'Cosmic Admiral',
] as const;

/** The interactive scenes that a lesson page can show in place of its picture. */
export const HANDS_ON_IDS = [
  'tilt-earth',
  'solar-storm',
  'moon-phases',
  'weigh-yourself',
  'fill-jupiter',
  'swing-comet',
  'newtons-cannon',
  'raise-orbit',
  'send-signal',
  'measure-parallax',
  'stretch-universe',
] as const;

/** Sets of distinct items that a learner collects by exploring. */
export const DISCOVERY_TOPICS = [
  'hands-on-pages',
  'glossary-terms',
  'daily-pictures',
  'solar-system-bodies',
  'moon-features',
  'constellations-traced',
  'meteor-showers',
  'universe-objects',
  'probes',
  'launch-vehicles',
  'space-weather-days',
  'asteroids',
  'rocket-missions',
  'worlds-walked',
  'surface-objects',
] as const;

/** Totals that are computed from a learner's progress. */
export const PROGRESS_METRICS = [
  'lessons-read',
  'exams-passed',
  'perfect-exams',
  'quizzes-finished',
  'perfect-quizzes',
  'correct-answers',
  'categories-played',
  'daily-challenges',
  'best-streak',
  'xp',
  'star-cards',
  'mistakes-fixed',
  'games-hosted',
  'games-joined',
  'games-won',
] as const;

export const CATEGORY_TITLES: Record<(typeof CATEGORIES)[number] | 'mixed', string> = {
  mixed: 'A bit of everything',
  'earth-moon': 'Earth and Moon',
  sun: 'The Sun',
  planets: 'Planets',
  'small-worlds': 'Small worlds',
  rockets: 'Rockets',
  missions: 'Missions',
  satellites: 'Satellites',
  probes: 'Probes',
  stars: 'Stars',
  'deep-space': 'Deep space',
};
