import type { ReactElement } from 'react';
import { Sphere, type BodyProps } from '../core/Sphere';
import { getBlobPath } from './shapes';
import { CraterField, RayCrater } from './surface';

const CRATER_COLORS = { rim: '#E6DDD8', wall: '#7C6C72', floor: '#AA9B98' };
const DARK_REGIONS = [
  { x: 30, y: -38, radius: 42 },
  { x: -62, y: -12, radius: 28 },
  { x: 58, y: 46, radius: 23 },
  { x: -44, y: 62, radius: 18 },
  { x: -44, y: -66, radius: 14 },
];

export function Ganymede(props: BodyProps): ReactElement {
  return (
    <Sphere {...props} color="#C9BCB4">
      <path
        d={DARK_REGIONS.map((region, seed) => getBlobPath({ ...region, seed })).join('')}
        fill="#8C7873"
        stroke="#AB9A93"
        strokeWidth={5}
      />
      <path
        d="M-26-70Q-30-10 6 22M-21-62Q-23-14 10 17M-80 30Q-20 36 84 8M-76 36Q-20 42 84 14M18 36Q24 66 10 92M24 38Q30 66 17 90"
        fill="none"
        stroke="#E8DFD8"
        strokeWidth={1.7}
      />
      <CraterField seed={9} count={26} maxRadius={5.5} colors={CRATER_COLORS} />
      <RayCrater x={-8} y={54} radius={5} rayLength={36} />
      <RayCrater x={-56} y={-22} radius={3} rayLength={20} />
    </Sphere>
  );
}
