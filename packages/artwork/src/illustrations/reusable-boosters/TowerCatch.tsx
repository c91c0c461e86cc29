import type { ReactElement } from 'react';
import { SceneFrame } from '../../parts/core/frames';
import { Group, type TransformProps } from '../../parts/core/Group';
import { Glow } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Sky } from '../../parts/core/sky';
import { ExhaustFlame } from '../../parts/rockets/ExhaustFlame';
import { LaunchTower } from '../../parts/rockets/LaunchTower';
import { LIVERY } from '../../parts/rockets/livery';
import { SmokeCloud } from '../../parts/rockets/SmokeCloud';
import { SuperHeavy } from '../../parts/rockets/SuperHeavy';
import { Cloud } from '../../parts/scenery/Cloud';
import { Hills, Sea } from '../../parts/scenery/terrain';

function CatchArm({ color, ...transform }: TransformProps & { color: string }): ReactElement {
  return (
    <Group {...transform}>
      <path
        d="M0 0H164V8L0 28ZM0 0 20 25 38 0 56 21 74 0 92 16 110 0 126 12 142 0"
        fill="none"
        stroke={color}
        strokeWidth={4.5}
      />
    </Group>
  );
}

export function TowerCatch(): ReactElement {
  return (
    <SceneFrame>
      <Sky colors={['#4A6AD8', '#B5A0E8', '#FFC4A8', '#FFE9A8']} />
      <Glow x={30} y={370} radius={190} color={PALETTE.gold} />
      <Cloud x={60} y={290} scale={0.75} color="#FFE9DC" />
      <Cloud x={376} y={240} scale={0.55} color="#FFE0DC" />
      <Sea y={378} depth={62} color="#7A8AE0" />
      <Hills y={412} height={16} color="#6A4C9E" />
      <LaunchTower x={290} y={424} scale={1.9} levelCount={8} color={PALETTE.indigo} />
      <CatchArm x={280} y={152} rotation={4} color={LIVERY.nozzle} isMirrored />
      <Group x={176} y={352} scale={3.2}>
        <ExhaustFlame width={6} length={26} />
        <SuperHeavy />
      </Group>
      <CatchArm x={280} y={156} rotation={-4} color={PALETTE.navy} isMirrored />
      <rect x={264} y={146} width={52} height={42} rx={6} fill={PALETTE.navy} />
      <path d="M274 167H308" stroke={PALETTE.gold} strokeWidth={5} strokeDasharray="0.1 10.6" />
      <SmokeCloud x={180} y={444} scale={1.05} color="#FFEBDC" shadowColor="#E3A5C0" />
    </SceneFrame>
  );
}
