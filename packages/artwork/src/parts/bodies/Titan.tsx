import type { ReactElement } from 'react';
import { Gradient } from '../core/paint';
import { Sphere, type BodyProps } from '../core/Sphere';
import { getBlobPath } from './shapes';
import { Mottling } from './surface';

const NORTHERN_SEAS = [
  { x: -16, y: -66, radius: 15 },
  { x: 16, y: -74, radius: 9 },
  { x: 32, y: -62, radius: 5 },
];

export function Titan(props: BodyProps): ReactElement {
  return (
    <Sphere {...props} color="#F2A93F" haloColor="#FFC56B">
      <Mottling seed={8} count={12} maxRadius={26} color="#FAC25C" />
      <path
        d="M-104-14Q-70-26-46-12T-6-10 40-12 104-18V22Q70 36 36 24T-14 28-58 22-104 26Z"
        fill="#DD8B33"
        fillOpacity={0.6}
      />
      <path d="M-84 2H-40M-56 11H-8M4 0H48M30 10H82" stroke="#C97C35" strokeWidth={3} strokeOpacity={0.6} />
      <path
        d={NORTHERN_SEAS.map((sea, seed) => getBlobPath({ ...sea, seed, roughness: 0.9 })).join('')}
        fill="#A9703F"
      />
      <path
        d="M-66-38H-26M-40-30H4M10 48H56M-40 60H20M40-38H66"
        stroke="#FFDD94"
        strokeWidth={5}
        strokeOpacity={0.65}
      />
      <Gradient colors={['#FFCE7000', '#FFCE7000', '#FFCE7022', '#FFCE70DD']} direction="radial">
        <circle r={100} />
      </Gradient>
    </Sphere>
  );
}
