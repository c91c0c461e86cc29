// The listed landforms compose the first view, which faces north. The rest are scattered.
import { scatterLandforms } from './landforms';

export const MOON_CRATERS = scatterLandforms(
  [
    { x: -9, z: 38, radius: 10, height: 3.2 },
    { x: 14, z: 68, radius: 17, height: 4 },
    { x: -22, z: 108, radius: 26, height: 7 },
  ],
  { seed: 1, attemptCount: 170, radiusRange: [8, 24], steepness: 0.2, clearance: 30 },
);
export const MOON_HILLS = scatterLandforms(
  [
    { x: -70, z: 205, radius: 80, height: 44 },
    { x: 78, z: 180, radius: 62, height: 30 },
  ],
  { seed: 2, attemptCount: 40, radiusRange: [45, 80], steepness: 0.48, clearance: 70 },
);

export const MARS_MESAS = scatterLandforms(
  [
    { x: -56, z: 150, radius: 42, height: 32 },
    { x: 76, z: 190, radius: 50, height: 40 },
    { x: 6, z: 250, radius: 26, height: 28 },
  ],
  { seed: 3, attemptCount: 50, radiusRange: [28, 56], steepness: 0.75, clearance: 95 },
);

export const MERCURY_CRATERS = scatterLandforms(
  [
    { x: 9, z: 58, radius: 21, height: 5.5 },
    { x: -30, z: 136, radius: 22, height: 7 },
  ],
  { seed: 4, attemptCount: 260, radiusRange: [8, 34], steepness: 0.26, clearance: 30 },
);
export const MERCURY_PEAKS = scatterLandforms(
  [
    { x: 9, z: 58, radius: 9, height: 8 },
    { x: 74, z: 215, radius: 55, height: 30 },
  ],
  { seed: 5, attemptCount: 24, radiusRange: [40, 60], steepness: 0.5, clearance: 120 },
);

export const VENUS_VOLCANOES = scatterLandforms([{ x: 34, z: 190, radius: 115, height: 56 }], {
  seed: 6,
  attemptCount: 60,
  radiusRange: [55, 90],
  steepness: 0.5,
  clearance: 80,
});
export const VENUS_DOMES = scatterLandforms([{ x: -46, z: 128, radius: 34, height: 10 }], {
  seed: 7,
  attemptCount: 16,
  radiusRange: [26, 40],
  steepness: 0.25,
  clearance: 190,
});

export const IO_VOLCANOES = scatterLandforms(
  [
    { x: 56, z: 175, radius: 62, height: 42 },
    { x: -72, z: 215, radius: 60, height: 34 },
  ],
  { seed: 8, attemptCount: 40, radiusRange: [42, 70], steepness: 0.62, clearance: 90 },
);
export const IO_LAKES = scatterLandforms(
  [
    { x: 17, z: 46, radius: 22, height: 7 },
    { x: -2, z: 92, radius: 36, height: 7 },
  ],
  { seed: 9, attemptCount: 30, radiusRange: [20, 36], steepness: 0.26, clearance: 75 },
);

export const EUROPA_RAFTS = scatterLandforms(
  [
    { x: -52, z: 150, radius: 24, height: 17 },
    { x: 70, z: 190, radius: 28, height: 20 },
  ],
  { seed: 10, attemptCount: 44, radiusRange: [18, 28], steepness: 0.62, clearance: 120 },
);

export const TITAN_LAKES = scatterLandforms([{ x: 16, z: 74, radius: 54, height: 9 }], {
  seed: 11,
  attemptCount: 12,
  radiusRange: [36, 60],
  steepness: 0.2,
  clearance: 90,
});
export const TITAN_HILLS = scatterLandforms(
  [
    { x: -52, z: 160, radius: 52, height: 26 },
    { x: 60, z: 205, radius: 70, height: 36 },
  ],
  { seed: 12, attemptCount: 24, radiusRange: [40, 70], steepness: 0.42, clearance: 100 },
);

export const PLUTO_PEAKS = scatterLandforms(
  [
    { x: -56, z: 150, radius: 44, height: 44 },
    { x: -8, z: 215, radius: 46, height: 42 },
    { x: 72, z: 190, radius: 50, height: 54 },
  ],
  { seed: 13, attemptCount: 110, radiusRange: [24, 50], steepness: 0.95, clearance: 110 },
);
