import type { ReactElement } from 'react';
import { Earth } from '../../parts/bodies/Earth';
import { Moon } from '../../parts/bodies/Moon';
import { Sun } from '../../parts/bodies/Sun';
import { SceneFrame } from '../../parts/core/frames';
import { Group } from '../../parts/core/Group';
import { Glow, Gradient } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Space } from '../../parts/core/sky';
import { Arrow } from '../../parts/diagram/Arrow';

function CopperMoon(): ReactElement {
  return (
    <Group x={336} y={262}>
      <Glow radius={76} color={PALETTE.coral} opacity={0.7} />
      <Moon radius={35} phase={0.5} />
      <Gradient direction="diagonal" colors={['#FF6A2BB8', '#8E1230D8']}>
        <circle r={35.4} />
      </Gradient>
    </Group>
  );
}

export function LunarEclipse(): ReactElement {
  return (
    <SceneFrame>
      <Space seed={45} tone="magenta" />
      <Gradient direction="horizontal" colors={['#FFC83D77', '#FFC83D11']}>
        <path d="M0 150L400 170V354L0 374Z" />
      </Gradient>
      <path d="M184 198L400 212V312L184 326Z" fill={PALETTE.night} opacity={0.92} />
      <Sun x={-40} y={262} radius={108} />
      <circle cx={184} cy={262} r={68} fill={PALETTE.coral} opacity={0.7} />
      <Earth x={184} y={262} radius={62} lightAngle={180} shading="half" longitude={70} />
      <path d="M62 195H184M62 329H184" fill="none" stroke={PALETTE.gold} strokeWidth={4} />
      <Arrow from={{ x: 184, y: 195 }} to={{ x: 300, y: 236 }} bend={10} color={PALETTE.coral} />
      <Arrow from={{ x: 184, y: 329 }} to={{ x: 300, y: 288 }} bend={-10} color={PALETTE.coral} />
      <CopperMoon />
    </SceneFrame>
  );
}
