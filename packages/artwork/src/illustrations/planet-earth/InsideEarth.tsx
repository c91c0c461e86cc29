import type { ReactElement } from 'react';
import { Earth } from '../../parts/bodies/Earth';
import { SceneFrame } from '../../parts/core/frames';
import { Group, type TransformProps } from '../../parts/core/Group';
import { Glow } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Space } from '../../parts/core/sky';
import { WedgeCutaway } from '../../parts/diagram/WedgeCutaway';

const LAYERS = [
  { radius: 138, color: '#8A5240' },
  { radius: 131, color: '#E8484F' },
  { radius: 112, color: '#F7623F' },
  { radius: 76, color: '#FFA52E' },
  { radius: 56, color: '#FFC83D' },
  { radius: 29, color: '#FFF8D0' },
];

function PeachHalf(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <path d="M0-32Q6-58 34-52 26-30 0-32Z" fill={PALETTE.green} />
      <path d="M0-30C40-48 56 20 0 40-56 20-40-48 0-30Z" fill="#FFC56B" stroke={PALETTE.coral} strokeWidth={5} />
      <path d="M0-15C18-14 17 12 0 21-17 12-18-14 0-15Z" fill="#A34A3A" stroke="#FF9A4D" strokeWidth={4} />
      <path d="M-4-6Q-7 2-3 9M4-5Q7 1 3 7" fill="none" stroke="#6E2A35" strokeWidth={2} />
    </Group>
  );
}

export function InsideEarth(): ReactElement {
  return (
    <SceneFrame>
      <Space seed={14} tone="magenta" />
      <Earth x={200} y={262} radius={138} longitude={62} latitude={8} />
      <WedgeCutaway x={200} y={262} rotation={14} layers={LAYERS} />
      <Glow x={206} y={262} radius={74} color="#FFF3B0" opacity={0.7} />
      <PeachHalf x={52} y={390} rotation={-14} scale={0.9} />
    </SceneFrame>
  );
}
