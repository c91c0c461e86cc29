import type { DiscoveryTopic } from '@orbitling/content';
import { formatCount } from '../../platform/number-format.rules';

/** `WORLDS.length`, repeated so that the tab evaluates no module of a scene. A test compares the two. */
const WORLD_COUNT = 8;

export const exploreMessages = { title: 'Explore' };

export const MODULE_MESSAGES = {
  SolarSystem: { title: 'Solar System', detail: 'Where the planets are today' },
  RocketLab: { title: 'Rocket Lab', detail: 'Build it and fly it' },
  Worlds: { title: 'Walk on Worlds', detail: `Jump on ${WORLD_COUNT} worlds` },
  Spacecraft: { title: 'Spacecraft Tracker', detail: 'Find Voyager 1' },
  Constellations: { title: 'Constellations', detail: 'What is up tonight' },
  Moon: { title: 'Moon Tonight', detail: 'See its shape today' },
  UniverseScale: { title: 'Scale of the Universe', detail: 'From atoms to galaxies' },
  Launches: { title: 'Upcoming Launches', detail: 'Who flies next' },
  MeteorShowers: { title: 'Meteor Showers', detail: 'Catch a shooting star' },
  SpaceWeather: { title: 'Space Weather', detail: 'Will the sky glow?' },
  Asteroids: { title: 'Near-Earth Asteroids', detail: "This week's visitors" },
};

type DiscoverySummary = { topic: DiscoveryTopic; formatText: (itemCount: number) => string };

export const DISCOVERY_SUMMARIES: Partial<Record<keyof typeof MODULE_MESSAGES, DiscoverySummary>> = {
  RocketLab: { topic: 'rocket-missions', formatText: (count) => `${formatCount(count, 'mission')} done` },
  Worlds: { topic: 'worlds-walked', formatText: (count) => `${count} of ${WORLD_COUNT} visited` },
  Spacecraft: { topic: 'probes', formatText: (count) => `${formatCount(count, 'probe')} found` },
  Constellations: { topic: 'constellations-traced', formatText: (count) => `${formatCount(count, 'puzzle')} solved` },
  UniverseScale: { topic: 'universe-objects', formatText: (count) => `${formatCount(count, 'object')} found` },
};
