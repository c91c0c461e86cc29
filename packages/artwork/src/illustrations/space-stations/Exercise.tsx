import type { ReactElement } from 'react';
import { Person } from '../../parts/characters/Person';
import { SceneFrame } from '../../parts/core/frames';
import { Group, type TransformProps } from '../../parts/core/Group';
import { PALETTE } from '../../parts/core/palette';
import { StationInterior } from '../../parts/spacecraft/StationInterior';
import { EarthWindow } from './parts/EarthWindow';

function Treadmill(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <path d="M104-8 120-130H84" fill="none" stroke={PALETTE.lightMetal} strokeWidth={10} />
      <rect x={-124} y={-14} width={248} height={28} rx={14} fill={PALETTE.navy} />
      <path d="M-108 0H110" stroke={PALETTE.darkMetal} strokeWidth={14} strokeDasharray="0.1 26.9" />
      <rect x={88} y={-184} width={72} height={54} rx={10} fill={PALETTE.lightMetal} />
      <rect x={94} y={-178} width={60} height={42} rx={6} fill={PALETTE.navy} />
      <path d="M100-156h12l6-14 9 27 6-13h15" fill="none" stroke={PALETTE.pink} strokeWidth={3} />
    </Group>
  );
}

export function Exercise(): ReactElement {
  return (
    <SceneFrame>
      <StationInterior colors={['#0F5F80', '#3FD0B0']} />
      <EarthWindow x={62} y={178} radius={40} />
      <Treadmill x={196} y={390} />
      <Person
        x={184}
        y={377}
        scale={1.85}
        age="adult"
        pose="walk"
        skinTone="light"
        hairStyle="ponytail"
        clothingColor={PALETTE.coral}
        pantsColor={PALETTE.indigo}
      />
      <path
        d="M160 272 92 380M208 272 276 380M158 270H210M168 200V268M200 200V268"
        fill="none"
        stroke={PALETTE.gold}
        strokeWidth={6.5}
      />
      <path d="M92 380h0M276 380h0M160 271h0M208 271h0" stroke={PALETTE.white} strokeWidth={12} />
      <path d="M240 150h0M252 172h0M258 136h0" stroke={PALETTE.cyan} strokeWidth={7} />
    </SceneFrame>
  );
}
