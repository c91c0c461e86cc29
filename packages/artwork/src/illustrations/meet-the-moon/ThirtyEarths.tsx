import type { ReactElement } from 'react';
import { Earth } from '../../parts/bodies/Earth';
import { Moon } from '../../parts/bodies/Moon';
import { SceneFrame } from '../../parts/core/frames';
import { createRange } from '../../parts/core/geometry';
import { Group } from '../../parts/core/Group';
import { PALETTE } from '../../parts/core/palette';
import { Space } from '../../parts/core/sky';

const EARTH_DIAMETER = 11.2;

function DistanceRow(): ReactElement {
  return (
    <Group x={28} y={372}>
      <rect x={-16} y={-17} width={376} height={34} rx={17} fill={PALETTE.night} opacity={0.6} />
      {createRange(30).map((index) => (
        <Group key={index} x={(index + 1) * EARTH_DIAMETER}>
          <circle r={5.3} fill={PALETTE.blue} />
          <path d="M-3-3H1L0 0 3 1 1 4-1 0Z" fill={PALETTE.green} />
        </Group>
      ))}
      <Earth radius={EARTH_DIAMETER / 2} hasClouds={false} />
      <circle r={8} fill="none" stroke={PALETTE.gold} strokeWidth={1.6} />
      <Moon x={346} radius={1.8} phase={0.5} />
      <circle cx={346} r={5} fill="none" stroke={PALETTE.gold} strokeWidth={1.6} />
    </Group>
  );
}

export function ThirtyEarths(): ReactElement {
  return (
    <SceneFrame>
      <Space seed={32} tone="blue" />
      <path
        d="M28 364L70 300M374 366L326 258"
        fill="none"
        stroke={PALETTE.gold}
        strokeWidth={2}
        strokeDasharray="1 7"
      />
      <Earth x={140} y={224} radius={100} longitude={15} />
      <Moon x={314} y={224} radius={27} />
      <DistanceRow />
    </SceneFrame>
  );
}
