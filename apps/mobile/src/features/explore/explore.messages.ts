export const exploreMessages = { title: 'Explore' };

export const MODULE_MESSAGES = {
  SolarSystem: { title: 'Solar System', detail: 'Where the planets are today' },
  RocketLab: { title: 'Rocket Lab', detail: 'Build it and fly it' },
  Worlds: { title: 'Walk on Worlds', detail: 'Jump on 8 worlds' },
  Spacecraft: { title: 'Spacecraft Tracker', detail: 'Find Voyager 1' },
  Constellations: { title: 'Constellations', detail: 'What is up tonight' },
  Moon: { title: 'Moon Tonight', detail: 'See its shape today' },
  UniverseScale: { title: 'Scale of the Universe', detail: 'From atoms to galaxies' },
  Launches: { title: 'Upcoming Launches', detail: 'Who flies next' },
  MeteorShowers: { title: 'Meteor Showers', detail: 'Catch a shooting star' },
  SpaceWeather: { title: 'Space Weather', detail: 'Will the sky glow?' },
  Asteroids: { title: 'Near-Earth Asteroids', detail: "This week's visitors" },
};
