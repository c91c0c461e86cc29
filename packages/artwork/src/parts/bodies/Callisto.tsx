import type { ReactElement } from 'react';
import { Sphere, type BodyProps } from '../core/Sphere';
import { CraterField, Mottling, RayCrater, SurfacePatch } from './surface';

const CRATER_COLORS = { rim: '#BCAEB0', wall: '#4A3E56', floor: '#70626F' };

export function Callisto(props: BodyProps): ReactElement {
  return (
    <Sphere {...props} color="#73636C" haloColor="#B3A2B5">
      <Mottling seed={5} count={16} maxRadius={24} color="#927D78" />
      <CraterField seed={13} count={44} maxRadius={7} colors={CRATER_COLORS} />
      <Mottling seed={19} count={110} maxRadius={2.3} color="#FFF6EC" opacity={0.85} />
      <SurfacePatch x={-30} y={-24}>
        <circle r={13} fill="#E8DACF" />
        {[20, 29, 38].map((radius) => (
          <circle key={radius} r={radius} fill="none" stroke="#E8DACF" strokeWidth={2.4} strokeOpacity={12 / radius} />
        ))}
      </SurfacePatch>
      <RayCrater x={38} y={36} radius={4} rayLength={22} />
    </Sphere>
  );
}
