import type { ReactElement } from 'react';
import { Sun } from '../../parts/bodies/Sun';
import { SceneFrame } from '../../parts/core/frames';
import { getPolarPoint } from '../../parts/core/geometry';
import { Group } from '../../parts/core/Group';
import { Glow } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Space, Sparkle } from '../../parts/core/sky';
import { Sphere } from '../../parts/core/Sphere';
import { Arrow } from '../../parts/diagram/Arrow';
import { WedgeCutaway } from '../../parts/diagram/WedgeCutaway';

const LAYERS = [
  { radius: 112, color: '#F0502F' },
  { radius: 80, color: '#FF8A2E' },
  { radius: 56, color: '#FFC233' },
  { radius: 30, color: '#FFFFFF' },
];

type NucleonsProps = { x: number; spacing: number; colors: string[] };

function Nucleons({ x, spacing, colors }: NucleonsProps): ReactElement {
  return (
    <Group x={x} y={368}>
      {colors.map((color, index) => (
        <Sphere key={index} {...getPolarPoint(spacing, 30 + index * 90)} radius={11} color={color} />
      ))}
    </Group>
  );
}

export function SunCore(): ReactElement {
  return (
    <SceneFrame>
      <Space seed={43} tone="ember" />
      <Sun x={200} y={214} radius={112} hasProminences />
      <WedgeCutaway x={200} y={214} rotation={12} layers={LAYERS} />
      <Glow x={202} y={214} radius={66} color={PALETTE.white} opacity={1} />
      <path d="M204 226 290 326H110Z" fill={PALETTE.white} opacity={0.3} />
      <rect x={42} y={324} width={316} height={90} rx={45} fill={PALETTE.navy} stroke={PALETTE.cream} strokeWidth={3} />
      <Nucleons x={108} spacing={23} colors={[PALETTE.coral, PALETTE.coral, PALETTE.coral, PALETTE.coral]} />
      <Arrow from={{ x: 168, y: 368 }} to={{ x: 224, y: 368 }} width={6} />
      <Glow x={292} y={368} radius={58} color={PALETTE.gold} opacity={1} />
      <Sparkle x={292} y={368} radius={42} color="#FFF3B0" />
      <Group x={292} y={368} rotation={45}>
        <Sparkle x={0} y={0} radius={42} color={PALETTE.gold} />
      </Group>
      <Nucleons x={292} spacing={10} colors={[PALETTE.coral, PALETTE.sky, PALETTE.coral, PALETTE.sky]} />
    </SceneFrame>
  );
}
