import type { Random } from '../../platform/random-source.types';
import { pickItem } from '../../platform/random.rules';

const FACTORS = [12, 13, 14, 15, 16, 17, 18, 19];
const MISSES_BEFORE_DELAY = 3;
const DELAY_MS = 30_000;
const PASS_DURATION_MS = 120_000;

/** Times are on the monotonic clock. */
export type GateState = {
  factors: [number, number];
  missCount: number;
  delayEndsAtMs: number;
  passEndsAtMs: number;
};

/** The first factor always differs from the previous one, so that the problem visibly changes. */
function createFactors(random: Random, previousFactor?: number): [number, number] {
  const firstFactors = FACTORS.filter((factor) => factor !== previousFactor);
  return [pickItem(firstFactors, random), pickItem(FACTORS, random)];
}

export function createGateState(random: Random): GateState {
  return { factors: createFactors(random), missCount: 0, delayEndsAtMs: 0, passEndsAtMs: 0 };
}

/** Accepts the full-width, Arabic and Persian digits that some keyboards type. Returns null for anything but a number. */
export function parseAnswer(input: string): number | null {
  const digits = input
    .normalize('NFKC')
    .replace(/\s/g, '')
    .replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16));
  return /^\d+$/.test(digits) ? Number(digits) : null;
}

export function submitAnswer(
  state: GateState,
  answer: number,
  nowMs: number,
  random: Random,
): { state: GateState; isCorrect: boolean } {
  if (nowMs < state.delayEndsAtMs) return { state, isCorrect: false };
  const [firstFactor, secondFactor] = state.factors;
  const factors = createFactors(random, firstFactor);
  if (answer === firstFactor * secondFactor) {
    return { state: { ...state, factors, missCount: 0, passEndsAtMs: nowMs + PASS_DURATION_MS }, isCorrect: true };
  }
  const missCount = state.missCount + 1;
  const delayEndsAtMs = missCount % MISSES_BEFORE_DELAY === 0 ? nowMs + DELAY_MS : 0;
  return { state: { ...state, factors, missCount, delayEndsAtMs }, isCorrect: false };
}

export function hasValidPass({ passEndsAtMs }: GateState, nowMs: number): boolean {
  return nowMs < passEndsAtMs;
}

export function getDelaySeconds({ delayEndsAtMs }: GateState, nowMs: number): number {
  return Math.max(0, Math.ceil((delayEndsAtMs - nowMs) / 1000));
}
