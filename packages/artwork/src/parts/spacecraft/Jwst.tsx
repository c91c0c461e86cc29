import type { ReactElement } from 'react';
import { createRange, getPolarPoint } from '../core/geometry';
import { Group, type TransformProps } from '../core/Group';
import { PALETTE } from '../core/palette';
import { FoilBox } from './hardware';

const SEGMENT_PITCH = 19;
const SEGMENT_COLORS = ['#FFD95E', PALETTE.gold, '#F5AC32', '#FFE596'];
const SEGMENT_CENTERS = createRange(6).flatMap((index) => [
  getPolarPoint(SEGMENT_PITCH, 30 + index * 60),
  getPolarPoint(SEGMENT_PITCH * 2, 30 + index * 60),
  getPolarPoint(SEGMENT_PITCH * Math.sqrt(3), index * 60),
]);
const SUNSHIELD_COLORS = ['#E06FC0', '#A673E0', '#D6A6F2', '#A99BE8', '#E9E2FF'];

/** The 18 segments of the primary mirror, 95 units across. */
export function JwstMirror(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      {SEGMENT_CENTERS.map((center, index) => (
        <Group key={index} {...center}>
          <path
            d="M-10.3 0-5.15-8.9H5.15L10.3 0 5.15 8.9H-5.15Z"
            fill={SEGMENT_COLORS[index % SEGMENT_COLORS.length]}
          />
        </Group>
      ))}
    </Group>
  );
}

/** 190 × 145 units around the origin. The Sun belongs below the sunshield. */
export function Jwst(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <FoilBox y={66} width={32} height={16} />
      {SUNSHIELD_COLORS.map((color, index) => (
        <Group key={color} y={50 - index * 4.5}>
          <path d="M-95-6Q-50-8-22-19H26Q54-8 95-6Q50 4 24 19H-28Q-52 4-95-6Z" fill={color} />
        </Group>
      ))}
      <path d="M-12 34-7 10H7L12 34Z" fill={PALETTE.indigo} />
      <circle cy={-24} r={40} fill={PALETTE.shadow} />
      <JwstMirror y={-24} />
      <path d="M0-71-20-26-26 10M-20-26 26 10" fill="none" stroke="#4A4690" strokeWidth={2.2} />
      <circle cx={-20} cy={-26} r={4.6} fill={PALETTE.lightMetal} />
    </Group>
  );
}
