import type { ReactElement } from 'react';
import { Earth } from '../../parts/bodies/Earth';
import { Moon } from '../../parts/bodies/Moon';
import { SceneFrame } from '../../parts/core/frames';
import { Group, type TransformProps } from '../../parts/core/Group';
import { PALETTE } from '../../parts/core/palette';
import { Space } from '../../parts/core/sky';
import { OrbitPath } from '../../parts/diagram/OrbitPath';
import { Hubble } from '../../parts/spacecraft/Hubble';
import { Satellite } from '../../parts/spacecraft/Satellite';

function CubeSat(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <path d="M0-14-16-40M0-14 20-38" stroke={PALETTE.lightMetal} strokeWidth={1.6} />
      <path d="M0-20 18-11 0-2-18-11Z" fill={PALETTE.gold} />
      <path d="M-18-11 0-2V20L-18 11Z" fill={PALETTE.sky} />
      <path d="M18-11 0-2V20L18 11Z" fill={PALETTE.blue} />
      <path d="M-18 0 0 9 18 0M0-2V20" fill="none" stroke={PALETTE.white} strokeWidth={1.4} />
    </Group>
  );
}

export function Helpers(): ReactElement {
  return (
    <SceneFrame>
      <Space seed={8} />
      <Moon x={350} y={142} radius={24} />
      {[-28, 32].map((tilt) => (
        <OrbitPath key={tilt} x={196} y={280} radius={164} radiusY={92} tilt={tilt} color={PALETTE.cyan} />
      ))}
      <Earth x={196} y={280} radius={86} longitude={15} />
      <Satellite x={92} y={186} rotation={-42} scale={0.78} />
      <Hubble x={322} y={360} rotation={-30} scale={0.55} />
      <CubeSat x={66} y={356} rotation={-14} />
      <Satellite x={326} y={224} rotation={62} scale={0.36} />
    </SceneFrame>
  );
}
