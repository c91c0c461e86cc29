/** sRGB channels, 0 to 255. Values outside that range are clamped on output. */
export type Color = { red: number; green: number; blue: number };

export const SPACE_COLOR: Color = { red: 4, green: 5, blue: 18 };

export function scaleColor({ red, green, blue }: Color, factor: number): Color {
  return { red: red * factor, green: green * factor, blue: blue * factor };
}

export function mixColors(start: Color, end: Color, fraction: number): Color {
  return {
    red: start.red + (end.red - start.red) * fraction,
    green: start.green + (end.green - start.green) * fraction,
    blue: start.blue + (end.blue - start.blue) * fraction,
  };
}

/** Rises smoothly from 0 at `start` to 1 at `end`. */
export function getSmoothstep(start: number, end: number, value: number): number {
  const fraction = Math.min(1, Math.max(0, (value - start) / (end - start)));
  return fraction * fraction * (3 - 2 * fraction);
}
