import { PALETTE } from '../core/palette';

/** J2000 coordinates in degrees, and visual magnitude. */
type CatalogStar = [rightAscension: number, declination: number, magnitude: number, color?: string];

/** Each entry of `lines` is a polyline of indexes into `stars`. */
type StarPattern = { center: [rightAscension: number, declination: number]; stars: CatalogStar[]; lines: number[][] };

export type StarPatternName = 'orion' | 'leo' | 'big-dipper' | 'southern-cross' | 'cassiopeia' | 'scorpius';

export const STAR_PATTERNS: Record<StarPatternName, StarPattern> = {
  orion: {
    center: [83.5, 0],
    stars: [
      [88.79, 7.41, 0.5, PALETTE.coral],
      [83.78, 9.93, 3.4],
      [81.28, 6.35, 1.6],
      [83, -0.3, 2.2],
      [84.05, -1.2, 1.7],
      [85.19, -1.94, 1.8],
      [86.94, -9.67, 2.1],
      [78.63, -8.2, 0.1, PALETTE.sky],
    ],
    lines: [
      [0, 1, 2, 3, 4, 5, 0],
      [5, 6],
      [3, 7],
    ],
  },
  leo: {
    center: [162, 18],
    stars: [
      [146.46, 23.77, 3],
      [148.19, 26.01, 3.9],
      [154.17, 23.42, 3.4],
      [154.99, 19.84, 2],
      [151.83, 16.76, 3.5],
      [152.09, 11.97, 1.4],
      [168.56, 15.43, 3.3],
      [177.26, 14.57, 2.1],
      [168.53, 20.52, 2.6],
    ],
    lines: [[0, 1, 2, 3, 4, 5, 6, 7, 8, 3]],
  },
  'big-dipper': {
    center: [186, 56],
    stars: [
      [206.89, 49.31, 1.9],
      [200.98, 54.93, 2.2],
      [193.51, 55.96, 1.8],
      [183.86, 57.03, 3.3],
      [178.46, 53.69, 2.4],
      [165.46, 56.38, 2.4],
      [165.93, 61.75, 1.8],
    ],
    lines: [[0, 1, 2, 3, 4, 5, 6, 3]],
  },
  'southern-cross': {
    center: [187.6, -60.1],
    stars: [
      [186.65, -63.1, 0.8],
      [187.79, -57.11, 1.6, PALETTE.orange],
      [191.93, -59.69, 1.3],
      [183.79, -58.75, 2.8],
      [185.34, -60.4, 3.6],
    ],
    lines: [
      [0, 1],
      [2, 3],
    ],
  },
  cassiopeia: {
    center: [14.5, 60.5],
    stars: [
      [2.29, 59.15, 2.3],
      [10.13, 56.54, 2.2],
      [14.18, 60.72, 2.2],
      [21.45, 60.24, 2.7],
      [28.6, 63.67, 3.4],
    ],
    lines: [[0, 1, 2, 3, 4]],
  },
  scorpius: {
    center: [252, -32],
    stars: [
      [241.36, -19.81, 2.6],
      [239.71, -26.11, 2.9],
      [240.08, -22.62, 2.3],
      [247.35, -26.43, 1, PALETTE.coral],
      [248.97, -28.22, 2.8],
      [252.54, -34.29, 2.3],
      [252.97, -38.05, 3],
      [253.65, -42.36, 3.6],
      [258.04, -43.24, 3.3],
      [264.33, -43, 1.9],
      [266.9, -40.13, 3],
      [263.4, -37.1, 1.6],
    ],
    lines: [
      [0, 3, 1],
      [2, 3, 4, 5, 6, 7, 8, 9, 10, 11],
    ],
  },
};
