import type { ReactElement } from 'react';
import { Sphere, type BodyProps } from '../core/Sphere';
import { getBlobPath } from './shapes';
import { CraterField, Mottling, SurfacePatch } from './surface';

const CRATER_COLORS = { rim: '#FF9B6E', wall: '#B94534', floor: '#D95F40' };
const THARSIS_VOLCANOES = [
  { x: -62, y: -38, radius: 14 },
  { x: -40, y: -19, radius: 6.5 },
  { x: -53, y: -3, radius: 6.5 },
  { x: -65, y: 13, radius: 6.5 },
];
const VALLES_MARINERIS_PATH = 'M-34 6Q-20 0-4 5T24 7Q38 4 52 12 40 12 34 16T8 15-14 11-34 6Z';

export function Mars(props: BodyProps): ReactElement {
  return (
    <Sphere {...props} color="#F4764A" haloColor="#FF8A5C">
      <Mottling seed={9} count={14} maxRadius={24} color="#FF9762" />
      <path d="M-104 40Q-78 24-56 38T-14 34 28 34 62 14 104 6V52Q80 46 60 60T12 64-40 66-104 62Z" fill="#CB5038" />
      <path d="M-24 48Q-6 40 14 46T58 34Q72 26 80 32T56 48 14 55-24 48Z" fill="#AE4235" />
      <path d={getBlobPath({ seed: 4, x: 38, y: -46, radius: 23, roughness: 0.8 })} fill="#D6593B" />
      <CraterField seed={3} count={20} maxRadius={6} colors={CRATER_COLORS} />
      <path d={VALLES_MARINERIS_PATH} transform="translate(1 2)" fill="#FFB083" />
      <path d={VALLES_MARINERIS_PATH} fill="#9C3633" />
      <path d="M-4 6 4-2 18-1M24 9 34 0M-24 6-32 14" fill="none" stroke="#9C3633" strokeWidth={2} />
      {THARSIS_VOLCANOES.map(({ x, y, radius }) => (
        <SurfacePatch key={x} x={x} y={y}>
          <circle cx={1.4} cy={1.4} r={radius} fill="#CB5038" />
          <circle r={radius} fill="#FFA574" />
          <circle r={radius * 0.6} fill="#FFBB8E" />
          <circle r={radius * 0.24} fill="#B94534" />
        </SurfacePatch>
      ))}
      <path d="M-52-92q4 18 22 16t26 4 26-4 28-14l-48-20Z" fill="#FFF3EC" stroke="#FFC4A6" strokeWidth={3} />
      <path d="M-28 100q8-12 22-9t20 0 16 9Z" fill="#FFF3EC" />
    </Sphere>
  );
}
