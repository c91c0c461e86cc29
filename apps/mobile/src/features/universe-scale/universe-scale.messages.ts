export const universeScaleMessages = {
  scene: (subject: string): string => `Things side by side at their true sizes. Now showing: ${subject}`,
  hint: 'Pinch to zoom. Tap anything',
  slider: 'Zoom',
  smaller: 'Next smaller thing',
  bigger: 'Next bigger thing',
  startTour: 'Zoom by itself',
  stopTour: 'Stop zooming',
  allSizes: 'All sizes',
  found: 'Found',
  foundCount: (foundCount: number, totalCount: number): string => `${foundCount} of ${totalCount} found`,
  meterSymbol: 'm',
};
