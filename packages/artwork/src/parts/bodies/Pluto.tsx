import type { ReactElement } from 'react';
import { Sphere, type BodyProps } from '../core/Sphere';
import { CraterField, Mottling } from './surface';

const CRATER_COLORS = { rim: '#EBCDAA', wall: '#9A6650', floor: '#C0916E' };

export function Pluto(props: BodyProps): ReactElement {
  return (
    <Sphere {...props} color="#DDB48C">
      <path d="M-90-58Q-60-44-34-56T20-54 90-60V-104H-90Z" fill="#EBD5AE" />
      <Mottling seed={6} count={26} maxRadius={14} color="#C4926C" />
      <path
        d="M-104 14Q-80 4-60 18T-24 30 0 74Q-26 88-52 76T-104 66ZM66 42Q80 24 104 28V70H58Q50 56 66 42Z"
        fill="#833F3A"
        stroke="#B06E4E"
        strokeWidth={6}
      />
      <CraterField seed={2} count={16} maxRadius={6} colors={CRATER_COLORS} />
      <path d="M16 0C4-26-34-20-32 12-30 38-4 52 10 74 30 58 66 44 68 16 70-14 32-22 16 0Z" fill="#FBEBD8" />
      <path d="M16 0C4-26-34-20-32 12-30 38-4 52 10 74 8 48 24 28 16 0Z" fill="#FFFAF0" />
      <path
        d="M-20 4-10 10 0 4 8 10M-10 10-11 22 0 28 9 22M0 28V40M0 4-2-6"
        fill="none"
        stroke="#F0DEC9"
        strokeWidth={1.3}
      />
    </Sphere>
  );
}
