import type { ReactElement } from 'react';
import { Sphere, type BodyProps } from '../core/Sphere';
import { getBlobPath } from './shapes';
import { Mottling } from './surface';

export function Io(props: BodyProps): ReactElement {
  return (
    <Sphere {...props} color="#F9DD5C">
      <path d="M-90-62Q-50-52-24-68T30-66 90-60V-104H-90ZM-90 70Q-40 62-10 78T90 66V104H-90Z" fill="#DDA544" />
      <Mottling seed={3} count={10} maxRadius={26} color="#FFF8CF" opacity={0.8} />
      <Mottling seed={14} count={9} maxRadius={15} color="#C5C34A" />
      <Mottling seed={21} count={22} maxRadius={10} color="#F58E35" opacity={0.85} />
      <Mottling seed={21} count={22} maxRadius={4.6} color="#5E2B3A" opacity={1} />
      <ellipse cx={-20} cy={30} rx={26} ry={22} fill="#FBD067" stroke="#EE5F38" strokeWidth={8} />
      <path d={getBlobPath({ seed: 5, x: -20, y: 30, radius: 8, roughness: 1 })} fill="#5E2B3A" />
    </Sphere>
  );
}
