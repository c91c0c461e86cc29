export type BodyId =
  | 'sun'
  | 'mercury'
  | 'venus'
  | 'earth'
  | 'moon'
  | 'mars'
  | 'asteroid-belt'
  | 'jupiter'
  | 'saturn'
  | 'uranus'
  | 'neptune'
  | 'pluto'
  | 'halley';

export type Fact = { value: string; label: string };

type Measurements = {
  diameterKm: number;
  orbitDays: number;
  /** From one noon to the next. */
  dayHours: number;
  meanCelsius: number;
  /** m/s². */
  gravity: number;
  moonCount?: number;
};

export type Body = {
  id: BodyId;
  name: string;
  /** Follows "Read about", where `name` does not fit. */
  lessonTopic?: string;
  kind: string;
  story: string;
  imageAsset: string;
  lessonId: string;
} & ({ measurements: Measurements } | { highlights: Fact[]; diameterKm?: number; surfaceCelsius?: number });

export type MajorMoon = {
  planetId: BodyId;
  name: string;
  fact: string;
  imageAsset: string;
  diameterKm: number;
  orbitRadiusKm: number;
  /** Negative for a retrograde orbit. */
  orbitDays: number;
};
