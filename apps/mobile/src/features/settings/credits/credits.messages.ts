export const creditMessages = {
  headline: 'Thank you, sky watchers',
  authorship:
    'Lessons and questions are written and checked by AI models, using facts from the sources below. If you spot a mistake, please tell us.',
};

/** The NOTICE file repeats every `source`. */
export const CREDIT_SECTIONS: { title: string; credits: { subject: string; source: string }[] }[] = [
  {
    title: 'Facts and dates',
    credits: [
      {
        subject: 'Lessons and questions',
        source:
          'OpenStax Astronomy 2e, NASA, ESA, Wikipedia, and articles by universities, museums and news publishers.',
      },
      {
        subject: 'Today in Space',
        source:
          "English Wikipedia's pages for each day, Launch Library 2 by The Space Devs, and NASA's Astronomy Picture of the Day.",
      },
    ],
  },
  {
    title: 'Pictures and maps',
    credits: [
      { subject: 'Moon color and elevation maps', source: "NASA's Scientific Visualization Studio. Public domain." },
      { subject: 'Earth by day and night', source: 'NASA Earth Observatory. Public domain.' },
      {
        subject: 'Milky Way panorama',
        source: 'ESO/S. Brunier. CC BY 3.0 (creativecommons.org/licenses/by/3.0). Resized and adapted.',
      },
      { subject: 'Coastlines and countries', source: 'Natural Earth, through world-atlas. Public domain.' },
      { subject: 'Time zone coordinates', source: 'IANA Time Zone Database. Public domain.' },
      { subject: 'Illustrations', source: 'Drawn in code for Orbitling by AI models.' },
    ],
  },
  {
    title: 'The sky',
    credits: [
      {
        subject: 'Stars',
        source: 'Yale Bright Star Catalogue, 5th edition (Hoffleit and Warren, 1991), through spacekit.js.',
      },
      {
        subject: 'Constellation lines and Latin names',
        source:
          'IAU and Sky & Telescope. CC BY 4.0 (creativecommons.org/licenses/by/4.0). Modified by Olaf Frohn for d3-celestial (BSD license).',
      },
      { subject: 'Sun, Moon and planet positions', source: 'Astronomy Engine by Don Cross. MIT license.' },
      { subject: 'Moon phases and seasons', source: 'US Naval Observatory.' },
      { subject: 'Eclipses', source: 'Fred Espenak, NASA Goddard Space Flight Center.' },
      {
        subject: 'Meteor showers',
        source: 'International Meteor Organization (imo.net) and the IAU Meteor Data Center.',
      },
      { subject: 'Sunspots', source: 'WDC-SILSO, Royal Observatory of Belgium.' },
      { subject: 'Exoplanets', source: 'NASA Exoplanet Archive.' },
      {
        subject: 'Planets and moons',
        source: 'NASA NSSDCA Planetary Fact Sheet, NASA Science and JPL Solar System Dynamics.',
      },
    ],
  },
  {
    title: 'Spaceflight',
    credits: [
      { subject: 'Spacecraft paths', source: 'NASA/JPL Horizons.' },
      {
        subject: 'Rockets and missions',
        source: 'NASA, ESA, the FAA, SpaceX, Rocket Lab, Encyclopedia Astronautica and Wikipedia.',
      },
      { subject: 'Rocket stages', source: 'Jonathan McDowell, GCAT (planet4589.org/space/gcat). CC BY 4.0.' },
      { subject: 'Saturn V and Apollo 11', source: 'NASA SP-4029 and the flight evaluation report MPR-SAT-FE-69-9.' },
      { subject: 'Air density', source: 'U.S. Standard Atmosphere 1976 (NOAA, NASA and the U.S. Air Force).' },
    ],
  },
  {
    title: 'Live data',
    credits: [
      { subject: 'Space station position', source: 'Where the ISS at? (wheretheiss.at).' },
      { subject: 'Space weather', source: 'NOAA Space Weather Prediction Center. Public domain.' },
      { subject: 'Asteroid close approaches', source: 'NASA/JPL Small-Body Database.' },
      {
        subject: 'Launches',
        source:
          'Launch Library 2 by The Space Devs. The built-in schedule is their data, by way of iqpslover-byte/Get_LAUNCHES on GitHub.',
      },
    ],
  },
  {
    title: 'Type, icons and sound',
    credits: [
      { subject: 'Fonts', source: 'Fredoka and Lexend, by their project authors. SIL Open Font License 1.1.' },
      { subject: 'Icons', source: 'Phosphor Icons. MIT license.' },
      { subject: 'Sound effects', source: 'uisfx. CC0.' },
      {
        subject: 'Open-source software',
        source:
          'React Native, Expo, React Navigation, Reanimated, React Native Skia, MMKV, Notifee, expo-key-event, date-fns, unicode-segmenter and more, each under its own license.',
      },
    ],
  },
];
