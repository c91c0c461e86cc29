import type { ReactElement } from 'react';
import { Sphere, type BodyProps } from '../core/Sphere';
import { getBlobPath } from './shapes';
import { CraterField, Mottling, RayCrater } from './surface';

const CRATER_COLORS = { rim: '#D8CBC4', wall: '#7F7182', floor: '#9E9098' };

export function Mercury(props: BodyProps): ReactElement {
  return (
    <Sphere {...props} color="#B8AAA8">
      <Mottling seed={4} count={11} maxRadius={30} color="#948898" />
      <path d={getBlobPath({ seed: 3, x: 26, y: -40, radius: 31, roughness: 0.2 })} fill="#DCC3A3" />
      <path d={getBlobPath({ seed: 6, x: 27, y: -39, radius: 24, roughness: 0.2 })} fill="#CFB08E" />
      <CraterField seed={7} count={44} maxRadius={12} colors={CRATER_COLORS} />
      <RayCrater x={-34} y={26} radius={4.5} rayLength={44} />
    </Sphere>
  );
}
