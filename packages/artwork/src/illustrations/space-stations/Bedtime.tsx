import type { ReactElement } from 'react';
import { DEFAULT_HAIR_COLOR, SKIN_COLORS } from '../../parts/characters/Head';
import { SceneFrame } from '../../parts/core/frames';
import { Group, type TransformProps } from '../../parts/core/Group';
import { Glow } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { TeddyBear } from '../../parts/everyday/TeddyBear';
import { ShadedShape } from '../../parts/scenery/ShadedShape';
import { StationInterior } from '../../parts/spacecraft/StationInterior';
import { EarthWindow } from './parts/EarthWindow';

function SleepingFace(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <circle r={34} fill={SKIN_COLORS.brown} />
      <path d="M-35 0C-42-48 42-48 35 0Q24-8 18-20-8-8-35 0Z" fill={DEFAULT_HAIR_COLOR} />
      <path d="M-20 5q7 7 14 0M6 5q7 7 14 0M-5 21q5 4 10 0" fill="none" stroke={PALETTE.night} strokeWidth={2.4} />
      <path d="M-23 16h3M20 16h3" stroke={PALETTE.coral} strokeWidth={7} opacity={0.5} />
    </Group>
  );
}

function SleepingBag(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <path d="M-82 90H82M-74 170H74" stroke={PALETTE.metal} strokeWidth={16} />
      <ShadedShape
        path="M-50 0C-50-66 50-66 50 0Q70 60 56 160 50 214 0 214T-56 160Q-70 60-50 0Z"
        color="#2FC79A"
        depth={10}
      >
        <path d="M-70 60Q0 76 70 60M-70 126Q0 142 70 126" fill="none" stroke="#1E9A86" strokeWidth={3} />
        <path d="M0 36V214" stroke={PALETTE.cream} strokeWidth={3} strokeDasharray="2 5" />
      </ShadedShape>
      <path d="M-80 90Q0 106 80 90M-72 170Q0 182 72 170" fill="none" stroke={PALETTE.gold} strokeWidth={9} />
      <circle r={41} fill={PALETTE.cream} />
      <SleepingFace rotation={8} />
      <path d="M-50 58-78 44-74 16M50 58 80 48 84 22" fill="none" stroke={SKIN_COLORS.brown} strokeWidth={15} />
      <path d="M-74 14v-3M84 20v-3" stroke={SKIN_COLORS.brown} strokeWidth={18} />
      <path d="M-70 18l9-5M80 24l-9-7" stroke={SKIN_COLORS.brown} strokeWidth={7} />
      <path d="M-48 59-66 50M48 59 66 53" stroke={PALETTE.pink} strokeWidth={21} />
    </Group>
  );
}

export function Bedtime(): ReactElement {
  return (
    <SceneFrame>
      <StationInterior colors={[PALETTE.night, '#35278F']} />
      <Glow x={300} y={200} radius={140} color={PALETTE.orange} opacity={0.4} />
      <EarthWindow x={304} y={196} radius={64} />
      <SleepingBag x={118} y={176} />
      <TeddyBear x={298} y={344} rotation={-28} scale={0.5} />
    </SceneFrame>
  );
}
