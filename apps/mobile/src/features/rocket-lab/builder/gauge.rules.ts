import { MAX_DELTA_V } from '../design.constants';
import type { Mission } from '../mission.types';

/** A dial from 0 to `maximum`, with a green zone. */
export type GaugeScale = { goodMinimum: number; goodMaximum: number; maximum: number };

/** Thrust divided by weight. */
export const LIFT_SCALE: GaugeScale = { goodMinimum: 1, goodMaximum: Infinity, maximum: 4 };

export function getSpeedScale({ deltaVRange: [goodMinimum, goodMaximum] }: Mission): GaugeScale {
  return { goodMinimum, goodMaximum, maximum: Math.min(MAX_DELTA_V, goodMinimum + goodMaximum) };
}

export function getGaugeZone(value: number, { goodMinimum, goodMaximum }: GaugeScale): 'low' | 'good' | 'high' {
  'worklet';
  if (value <= goodMinimum) return 'low';
  return value <= goodMaximum ? 'good' : 'high';
}
