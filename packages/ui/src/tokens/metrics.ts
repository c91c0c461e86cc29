/** Points. `x1` is 4. */
export const spacing = {
  x0_5: 2,
  x1: 4,
  x1_5: 6,
  x2: 8,
  x3: 12,
  x4: 16,
  x5: 20,
  x6: 24,
  x8: 32,
  x10: 40,
  screenEdge: 20,
} as const;

export const radii = { small: 10, medium: 14, button: 18, card: 24, sheet: 32, pill: 999 } as const;

export const sizes = {
  touchTarget: 48,
  button: 56,
  /** The widest that a single column of content grows on a tablet. */
  column: 600,
  /** The widest that a layout of several columns grows. */
  page: 1080,
} as const;

export const durationsMs = { press: 150, transition: 250, doubleTap: 300, emphasis: 600, toast: 4000 } as const;
