import type { SurfacePoint } from '../../components/scene/globe-projection.rules';
import type { SkyPosition } from '../../components/scene/sky-projection.types';
import type { LocalDate } from '../../platform/local-date.rules';

export type PrincipalPhase = 'new' | 'first-quarter' | 'full' | 'last-quarter';

export type PhaseName = PrincipalPhase | 'waxing-crescent' | 'waxing-gibbous' | 'waning-gibbous' | 'waning-crescent';

export type MoonPhase = {
  illuminatedFraction: number;
  /** Degrees through the cycle: 0 is new, 90 first quarter, 180 full and 270 last quarter. */
  cycleAngle: number;
  distanceKm: number;
};

export type PhaseEvent = { name: PrincipalPhase; instant: Date; cycleAngle: number };

/** How the disc is turned and lit for an observer whose zenith is straight up. */
export type MoonPose = {
  facingPoint: SurfacePoint;
  subsolarPoint: SurfacePoint;
  /** Degrees by which the north pole is turned clockwise. */
  roll: number;
};

/** When and where to look. For `too-thin` and `below-horizon`, `instant` only orients the picture. */
export type Viewing = SkyPosition & {
  kind: 'now' | 'evening' | 'morning' | 'too-thin' | 'below-horizon';
  instant: Date;
};

export type MoonDay = MoonPhase & { date: LocalDate; name: PhaseName; viewing: Viewing; pose: MoonPose };

export type Eclipse = {
  body: 'moon' | 'sun';
  kind: 'penumbral' | 'partial' | 'annular' | 'total';
  instant: Date;
  isVisible: boolean;
};
