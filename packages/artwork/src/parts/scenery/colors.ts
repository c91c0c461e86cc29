import { PALETTE } from '../core/palette';

/** Both colors are `#RRGGBB`. `ratio` is the share of `secondColor`, from 0 to 1. */
export function mixColors(firstColor: string, secondColor: string, ratio: number): string {
  const channels = [1, 3, 5].map((offset) => {
    const first = parseInt(firstColor.slice(offset, offset + 2), 16);
    const second = parseInt(secondColor.slice(offset, offset + 2), 16);
    return Math.round(first + (second - first) * ratio)
      .toString(16)
      .padStart(2, '0');
  });
  return `#${channels.join('')}`;
}

export function darkenColor(color: string, ratio = 0.22): string {
  return mixColors(color, PALETTE.shadow, ratio);
}

export function lightenColor(color: string, ratio = 0.25): string {
  return mixColors(color, PALETTE.white, ratio);
}
