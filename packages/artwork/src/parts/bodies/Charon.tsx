import type { ReactElement } from 'react';
import { Sphere, type BodyProps } from '../core/Sphere';
import { getBlobPath } from './shapes';
import { CraterField, Mottling, SurfacePatch } from './surface';

const CRATER_COLORS = { rim: '#DAD6E2', wall: '#7B7591', floor: '#9D97AE' };
const CANYON_PATH = 'M-100 38-62 22-40 24-8 8M-24 28 4 16 22 15 52-6M44 10 70-6 100-20';

export function Charon(props: BodyProps): ReactElement {
  return (
    <Sphere {...props} color="#B8B3C4">
      <Mottling seed={15} count={16} maxRadius={20} color="#A09AB2" />
      <CraterField seed={4} count={22} maxRadius={8} colors={CRATER_COLORS} />
      <SurfacePatch x={-4} y={-84}>
        <path
          d={getBlobPath({ seed: 3, radius: 62, roughness: 0.4, pointCount: 22 })}
          fill="#B07F72"
          fillOpacity={0.7}
        />
        <path d={getBlobPath({ seed: 8, radius: 40, pointCount: 18 })} fill="#86483F" />
      </SurfacePatch>
      <path d={CANYON_PATH} transform="translate(0 4)" fill="none" stroke="#E4E0EC" strokeWidth={4} />
      <path d={CANYON_PATH} fill="none" stroke="#7B7591" strokeWidth={3.5} />
    </Sphere>
  );
}
