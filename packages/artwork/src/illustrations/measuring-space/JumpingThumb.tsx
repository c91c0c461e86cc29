import type { ReactElement } from 'react';
import { SKIN_COLORS } from '../../parts/characters/Head';
import { Person } from '../../parts/characters/Person';
import { SceneFrame } from '../../parts/core/frames';
import { Group, type TransformProps } from '../../parts/core/Group';
import { PALETTE } from '../../parts/core/palette';
import { Sky } from '../../parts/core/sky';
import { Arrow } from '../../parts/diagram/Arrow';
import { Inset } from '../../parts/diagram/Inset';
import { Cloud } from '../../parts/scenery/Cloud';
import { Bush, Tree } from '../../parts/scenery/plants';
import { ShadedShape } from '../../parts/scenery/ShadedShape';
import { Hills } from '../../parts/scenery/terrain';

function Thumb(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <rect x={-20} y={44} width={44} height={50} rx={6} fill={PALETTE.purple} />
      <ShadedShape
        path="M-24 14Q-18 2-18-22C-18-40 4-40 4-22V0H20Q32 2 30 16V36Q28 52 10 52H-8Q-28 46-24 14Z"
        color="#F0B588"
      />
      <rect x={-13} y={-30} width={11} height={13} rx={5} fill="#FFE2CE" />
      <path d="M10 14H28M10 26H28M10 38H26" stroke="#C98555" strokeWidth={2} />
    </Group>
  );
}

function EyeView({ x, thumbX }: { x: number; thumbX: number }): ReactElement {
  return (
    <g>
      <Inset x={x} y={208} radius={88} color="#8FD8FF" target={{ x: 200, y: 340 }}>
        <Cloud x={-44} y={-42} scale={0.45} />
        <Hills x={-100} y={42} width={200} height={20} depth={70} />
        <Tree y={36} scale={0.9} />
        <Thumb x={thumbX} y={16} />
      </Inset>
    </g>
  );
}

export function JumpingThumb(): ReactElement {
  return (
    <SceneFrame>
      <Sky colors={['#FF9A5C', '#FFD36B', '#FFEBB0']} />
      <Cloud x={50} y={90} opacity={0.5} />
      <Hills y={410} color="#5CCB8A" />
      <Bush x={40} y={430} />
      <Bush x={360} y={436} scale={1.2} />
      <EyeView x={102} thumbX={48} />
      <EyeView x={298} thumbX={-38} />
      <Person x={196} y={478} scale={1.8} pose="hold" hairStyle="bob" clothingColor={PALETTE.purple}>
        <path d="M2 0V-10" stroke={SKIN_COLORS.tan} strokeWidth={4} />
      </Person>
      <Arrow from={{ x: 166, y: 206 }} to={{ x: 234, y: 206 }} bend={16} color={PALETTE.purple} isDoubleHeaded />
    </SceneFrame>
  );
}
