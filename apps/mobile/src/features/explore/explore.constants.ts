import { MODULE_MESSAGES } from './explore.messages';

export type ExploreModule = {
  route: keyof typeof MODULE_MESSAGES;
  title: string;
  detail: string;
  imageAsset: string;
  /** The lessons that link to the module. */
  lessonIds: string[];
};

function defineModule(route: ExploreModule['route'], imageName: string, lessonIds: string[]): ExploreModule {
  return { route, ...MODULE_MESSAGES[route], imageAsset: `explore/${imageName}`, lessonIds };
}

export const FEATURED_MODULE = defineModule('SolarSystem', 'solar-system', [
  'planet-earth',
  'day-night-seasons',
  'solar-system-tour',
  'our-star',
  'meet-the-moon',
  'mercury',
  'venus',
  'mars',
  'jupiter',
  'saturn',
  'uranus-and-neptune',
  'asteroids',
  'comets-and-meteors',
  'dwarf-planets',
]);

export const GRID_MODULES = [
  defineModule('RocketLab', 'rocket-lab', ['how-rockets-work', 'gravity-and-orbits', 'reusable-boosters']),
  defineModule('Worlds', 'surface-walk', [
    'apollo-to-artemis',
    'mercury',
    'venus',
    'mars',
    'amazing-moons',
    'dwarf-planets',
    'rovers-and-landers',
  ]),
  defineModule('Spacecraft', 'spacecraft', ['space-stations', 'satellites', 'farthest-probes', 'space-telescopes']),
  defineModule('Constellations', 'constellations', ['constellations', 'life-of-a-star']),
  defineModule('Moon', 'moon', ['meet-the-moon', 'phases-and-eclipses', 'apollo-to-artemis']),
  defineModule('UniverseScale', 'universe-scale', ['measuring-space', 'black-holes', 'galaxies', 'big-bang']),
  defineModule('Launches', 'launches', ['todays-rockets', 'reusable-boosters']),
  defineModule('MeteorShowers', 'meteor-showers', ['comets-and-meteors']),
  defineModule('SpaceWeather', 'space-weather', ['solar-storms', 'auroras']),
  defineModule('Asteroids', 'asteroids', ['asteroids']),
];

export function getModulesForLesson(lessonId: string): ExploreModule[] {
  return [FEATURED_MODULE, ...GRID_MODULES].filter(({ lessonIds }) => lessonIds.includes(lessonId));
}
