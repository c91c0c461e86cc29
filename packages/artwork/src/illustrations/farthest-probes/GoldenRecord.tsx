import type { ReactElement } from 'react';
import { Person } from '../../parts/characters/Person';
import { SceneFrame } from '../../parts/core/frames';
import { createRange } from '../../parts/core/geometry';
import { Group, type TransformProps } from '../../parts/core/Group';
import { Glow, Gradient } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Space } from '../../parts/core/sky';
import { Tree } from '../../parts/scenery/plants';
import { ShadedShape } from '../../parts/scenery/ShadedShape';

function RecordDisc(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <Glow radius={170} color={PALETTE.gold} opacity={0.55} />
      <Gradient colors={['#FFE88A', PALETTE.gold, '#E0862A']} direction="diagonal">
        <circle r={100} />
      </Gradient>
      {createRange(7).map((index) => (
        <circle key={index} r={44 + index * 8} fill="none" stroke="#C9782A" strokeOpacity={0.5} />
      ))}
      <path d="M0 0-82-57A100 100 0 0 1-50-87ZM0 0 82 57A100 100 0 0 1 50 87Z" fill={PALETTE.white} opacity={0.35} />
      <circle r={33} fill={PALETTE.cream} />
      <circle r={26} fill="none" stroke={PALETTE.gold} strokeWidth={2} />
      <circle r={5} fill={PALETTE.shadow} />
    </Group>
  );
}

function Whale(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <ShadedShape
        path="M44 4C44-30-6-28-20-4Q-30 4-36-10L-28-24-42-18-56-24-48-8Q-42 26 6 26 44 26 44 4Z"
        color={PALETTE.sky}
      >
        <path d="M-10 26Q10 6 46 10V30Z" fill={PALETTE.lightMetal} />
      </ShadedShape>
      <circle cx={24} cy={-1} r={2.8} fill={PALETTE.night} />
      <path d="M16-26q0-12-9-12M18-26q2-12 11-12" fill="none" stroke={PALETTE.cyan} strokeWidth={3} />
      <path d="M4 12Q0 30-12 30-12 18-6 10Z" fill={PALETTE.blue} />
    </Group>
  );
}

function MusicNotes(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <path d="M-10 14V-18L18-24V8M-10-11 18-17" fill="none" stroke={PALETTE.pink} strokeWidth={4.5} />
      <circle cx={-16} cy={15} r={8} fill={PALETTE.pink} />
      <circle cx={12} cy={9} r={8} fill={PALETTE.pink} />
    </Group>
  );
}

function Photograph(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <rect x={-32} y={-34} width={64} height={72} rx={5} fill={PALETTE.white} />
      <rect x={-26} y={-28} width={52} height={52} fill={PALETTE.sky} />
      <circle cx={-14} cy={-16} r={6} fill={PALETTE.gold} />
      <path d="M-26 24V14Q0 6 26 16V24Z" fill={PALETTE.green} />
      <Tree x={8} y={18} scale={0.38} />
    </Group>
  );
}

export function GoldenRecord(): ReactElement {
  return (
    <SceneFrame>
      <Space seed={55} />
      <RecordDisc x={200} y={264} scale={1.05} />
      <Whale x={72} y={168} rotation={-12} />
      <MusicNotes x={330} y={166} rotation={10} scale={1.2} />
      <MusicNotes x={362} y={232} scale={0.6} />
      <Photograph x={62} y={366} rotation={-12} />
      <Person
        x={338}
        y={420}
        scale={1.2}
        pose="wave"
        isMirrored
        hairStyle="puffs"
        skinTone="dark"
        clothingColor={PALETTE.green}
      />
    </SceneFrame>
  );
}
