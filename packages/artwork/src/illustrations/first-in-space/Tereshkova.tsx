import type { ReactElement } from 'react';
import { SceneFrame } from '../../parts/core/frames';
import { Group, type TransformProps } from '../../parts/core/Group';
import { PALETTE } from '../../parts/core/palette';
import { Sky } from '../../parts/core/sky';
import { Sphere } from '../../parts/core/Sphere';
import { House } from '../../parts/scenery/buildings';
import { Cloud } from '../../parts/scenery/Cloud';
import { Tree } from '../../parts/scenery/plants';
import { ShadedShape } from '../../parts/scenery/ShadedShape';
import { Hills } from '../../parts/scenery/terrain';
import { VostokHelmet } from './parts/VostokHelmet';

function Parachute(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <path d="M-90-90-8 0-45-90M0-90 0 0M45-90 8 0 90-90" fill="none" stroke={PALETTE.white} strokeWidth={1.3} />
      <ShadedShape
        path="M-90-88C-90-180 90-180 90-88Q72-102 54-88 36-102 18-88 0-102-18-88-36-102-54-88-72-102-90-88Z"
        color={PALETTE.coral}
      >
        <path d="M0-158Q-52-144-54-86H-18Q-18-134 0-158 52-144 54-86H18Q18-134 0-158Z" fill={PALETTE.cream} />
      </ShadedShape>
    </Group>
  );
}

function Cosmonaut(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <path
        d="M-14 36-34 22-33-4M14 36 34 22 33-4M-8 66-14 86-22 100M8 66 18 82 14 100"
        fill="none"
        stroke="#F07430"
        strokeWidth={14}
      />
      <path d="M-23 104h-7M14 105h8" stroke={PALETTE.indigo} strokeWidth={13} />
      <path d="M-33-9v-1M33-9v-1" stroke={PALETTE.white} strokeWidth={13} />
      <rect x={-18} y={26} width={36} height={48} rx={13} fill={PALETTE.orange} />
      <path d="M-11 30-7 62M11 30 7 62M-16 62H16M-9 44H9" stroke={PALETTE.cream} strokeWidth={3.4} />
      <VostokHelmet hairStyle="bob" />
    </Group>
  );
}

export function Tereshkova(): ReactElement {
  return (
    <SceneFrame>
      <Sky colors={['#2F6FE0', PALETTE.sky, '#FFF0C9']} />
      <Cloud x={40} y={290} />
      <Cloud x={360} y={170} scale={0.8} />
      <Hills y={380} seed={3} height={26} color="#9FD98A" />
      <Hills y={408} seed={9} height={26} color={PALETTE.gold} />
      <Hills y={440} seed={12} height={26} color="#F0A030" />
      <House x={52} y={398} scale={0.36} />
      <Tree x={86} y={400} scale={0.36} />
      <Parachute x={336} y={322} scale={0.45} rotation={6} />
      <Sphere x={335} y={334} radius={16} color="#8A7A9E">
        <circle r={36} fill={PALETTE.indigo} />
      </Sphere>
      <Group x={180} y={272} rotation={-7}>
        <Parachute y={22} scale={1.2} />
        <path d="M-33-10-65-84M33-10 65-84" stroke={PALETTE.white} strokeWidth={1.6} />
        <Cosmonaut />
      </Group>
      <path
        d="M284 218q10-12 20 0 10-12 20 0M36 212q7-8 14 0 7-8 14 0"
        fill="none"
        stroke={PALETTE.white}
        strokeWidth={3.5}
      />
    </SceneFrame>
  );
}
