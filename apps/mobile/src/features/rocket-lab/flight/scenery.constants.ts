import { MOON_DISTANCE } from '../simulation/simulation.constants';

/** Something that the rocket climbs past. It is drawn at (`x`, `y`) when the rocket is at `altitude`. */
export type PassingObject = {
  altitude: number;
  x: number;
  y: number;
  width: number;
  /** The drawing units that it sinks while the altitude grows by a factor of e: more for nearer things. */
  parallax: number;
};

export const PAD_PUFF_COUNT = 26;
export const TRAIL_PUFF_COUNT = 13;

export const FAR_CLOUDS: readonly PassingObject[] = [
  { altitude: 1200, x: 130, y: 440, width: 110, parallax: 130 },
  { altitude: 1200, x: -270, y: 430, width: 130, parallax: 120 },
  { altitude: 1800, x: -150, y: 440, width: 120, parallax: 170 },
  { altitude: 2500, x: 280, y: 440, width: 120, parallax: 140 },
  { altitude: 3500, x: -160, y: 520, width: 70, parallax: 100 },
  { altitude: 4500, x: 150, y: 560, width: 60, parallax: 85 },
  { altitude: 5000, x: 90, y: 300, width: 170, parallax: 320 },
  { altitude: 3000, x: -110, y: 250, width: 190, parallax: 380 },
];

export const NEAR_CLOUDS: readonly PassingObject[] = [
  { altitude: 1400, x: -170, y: 300, width: 320, parallax: 1000 },
  { altitude: 2200, x: 170, y: 300, width: 360, parallax: 1100 },
  { altitude: 3200, x: -140, y: 300, width: 380, parallax: 1200 },
  { altitude: 4400, x: 190, y: 300, width: 320, parallax: 1100 },
];

/** One with a `missionId` appears in that mission only. */
export const LANDMARKS: readonly (PassingObject & { asset: string; missionId?: string })[] = [
  { asset: 'rocket-lab/coast', altitude: 0, x: 0, y: 520, width: 800, parallax: 130 },
  { asset: 'size-references/airliner', altitude: 11_000, x: -118, y: 250, width: 110, parallax: 620 },
  { asset: 'rocket-lab/weather-balloon', altitude: 35_000, x: -125, y: 200, width: 100, parallax: 700 },
  { asset: 'rocket-lab/aurora', missionId: 'aurora', altitude: 300_000, x: 0, y: 230, width: 460, parallax: 260 },
  { asset: 'spacecraft/iss', altitude: 400_000, x: 95, y: 175, width: 160, parallax: 1400 },
  { asset: 'spacecraft/satellite', altitude: 20_200_000, x: -110, y: 180, width: 90, parallax: 1000 },
  { asset: 'objects/moon', altitude: MOON_DISTANCE, x: 90, y: 180, width: 250, parallax: 900 },
];
