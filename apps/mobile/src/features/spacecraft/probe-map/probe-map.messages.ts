import { formatLocalDate } from '../../../platform/local-date.rules';

export const probeMapMessages = {
  title: (probeCount: number): string => `${probeCount} space probes`,
  introduction: 'These robots explore space for us. Tap one to follow its journey.',
  note: 'Positions are calculated. Pictures are illustrations, not to scale.',
  overviewScene: 'A map of the Solar System with the space probes. They are also in the list.',
  journeyScene: (name: string): string => `A map of the journey of ${name}. Its stops are also in the list.`,
  heliosphere: "The Sun's bubble",
  zoom: 'Zoom',
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
  mapWidth: (distance: string): string => `${distance} across`,
  listDistance: (distance: string): string => `${distance} from Earth`,
  listPathEnd: (date: string): string => `Known path ends ${date}`,
  visited: 'Visited',
  allProbes: 'All probes',
  nextProbe: 'Next probe',
  distance: 'From Earth right now, calculated',
  speed: 'Speed vs. the Sun',
  signalTime: 'Signal to Earth',
  journey: 'Journey',
  year: 'Year of the journey',
  play: 'Replay the journey',
  pause: 'Pause',
  today: 'Today',
  pathEnd: 'End of the known path',
  planned: (month: string): string => `Planned for ${month}`,
  unknownTitle: 'No position for today',
  unknownText: (date: string, distance: string): string =>
    `Our calculated path ends on ${date}, ${distance} from Earth. The mission may go on after that.`,
};

export function formatUtcDate(timeMs: number): string {
  return formatLocalDate(new Date(timeMs).toISOString().slice(0, 10));
}
