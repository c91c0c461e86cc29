import type { ReactElement, ReactNode } from 'react';
import { Earth } from '../../parts/bodies/Earth';
import { Sun } from '../../parts/bodies/Sun';
import { SceneFrame } from '../../parts/core/frames';
import { Group } from '../../parts/core/Group';
import { Glow } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Sky, Space, Starfield } from '../../parts/core/sky';
import { BlackHole } from '../../parts/deep-sky/BlackHole';
import { Arrow } from '../../parts/diagram/Arrow';
import { OrbitPath } from '../../parts/diagram/OrbitPath';

function EarthOrbit({ y, children }: { y: number; children: ReactNode }): ReactElement {
  return (
    <g>
      <Group x={200} y={y}>
        <OrbitPath x={0} y={0} radius={146} radiusY={48} color={PALETTE.cyan} opacity={0.8} width={2.5} />
        {children}
        <Arrow from={{ x: -60, y: 44 }} to={{ x: 30, y: 47 }} bend={-4} color={PALETTE.cyan} />
        <Earth x={126} y={22} radius={25} lightAngle={190} />
      </Group>
    </g>
  );
}

export function SafeOrbit(): ReactElement {
  return (
    <SceneFrame>
      <Space seed={52} tone="blue" />
      <Glow x={200} y={190} radius={200} color={PALETTE.orange} opacity={0.45} />
      <Group y={272}>
        <Sky colors={['#2B1577', '#4A24A0']} height={168} />
        <Starfield seed={53} height={168} starCount={40} />
      </Group>
      <path d="M0 272H400" stroke={PALETTE.cream} strokeWidth={3} />
      <EarthOrbit y={192}>
        <Sun radius={38} />
      </EarthOrbit>
      <EarthOrbit y={362}>
        <BlackHole radius={15} hasDisk={false} />
      </EarthOrbit>
      <circle cx={326} cy={384} r={25} fill={PALETTE.deepShadow} opacity={0.45} />
    </SceneFrame>
  );
}
