export const moonMapMessages = {
  title: 'Moon map',
  hint: 'Drag to spin, pinch to zoom, tap a marker',
  scene: 'A globe of the Moon with markers on its seas, craters and landing sites',
  sides: { near: 'Near side', far: 'Far side' },
  shortSides: { near: 'Near', far: 'Far' },
  places: 'Places on the Moon',
  placeKind: 'Kind of place',
  nextPlace: 'Next place',
  nearby: 'Nearby',
  visited: 'Visited',
  kinds: { sea: 'Seas', crater: 'Craters', 'landing-site': 'Landing sites' },
  visitedCount: (count: number, total: number): string => `${count} of ${total} visited`,
};
