import type { ReactElement } from 'react';
import { PALETTE } from '../core/palette';
import { Sphere, type BodyProps } from '../core/Sphere';
import { getBlobPath } from './shapes';
import { Crater, CraterField, Mottling } from './surface';

const CRATER_COLORS = { rim: '#B7B2C4', wall: '#625C7C', floor: '#7F7996' };

export function Ceres(props: BodyProps): ReactElement {
  return (
    <Sphere {...props} color="#9993AB">
      <Mottling seed={12} count={14} maxRadius={24} color="#857F9C" />
      <CraterField seed={11} count={38} maxRadius={11} colors={CRATER_COLORS} />
      <Crater x={4} y={-18} radius={18} colors={CRATER_COLORS} />
      <path
        d={getBlobPath({ seed: 2, x: 5, y: -16, radius: 5.5 })}
        fill={PALETTE.white}
        stroke={PALETTE.white}
        strokeOpacity={0.3}
        strokeWidth={5}
      />
      <path d="M15-20h.1M16-14h.1" stroke={PALETTE.white} strokeWidth={3.4} />
    </Sphere>
  );
}
