import type { ReactElement } from 'react';
import { Asteroid } from '../../parts/bodies/Asteroid';
import { SceneFrame } from '../../parts/core/frames';
import { Group, type TransformProps } from '../../parts/core/Group';
import { PALETTE } from '../../parts/core/palette';
import { Space, Sparkle } from '../../parts/core/sky';
import { HuygensLander } from '../../parts/landers/HuygensLander';
import { VeneraLander } from '../../parts/landers/VeneraLander';
import { CrateredGround, Hills } from '../../parts/scenery/terrain';
import { DottedTrail } from '../../parts/spacecraft/effects';
import { SolarWing } from '../../parts/spacecraft/hardware';
import { Porthole } from '../../parts/spacecraft/Porthole';
import { SolarRover } from './parts/SolarRover';

function Hopper(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <path d="M-28-18V18M0-22V22M28-18V18" stroke={PALETTE.gold} strokeWidth={3} />
      <SolarWing x={-33} length={64} width={26} panelCount={4} />
      <ellipse cy={-13} rx={32} ry={6} fill={PALETTE.lightMetal} />
    </Group>
  );
}

export function ManyWorlds(): ReactElement {
  return (
    <SceneFrame>
      <Space seed={50} />
      <Porthole x={108} y={184} radius={66} colors={['#E8A020', '#FFEE9A']}>
        <Hills x={-100} y={44} width={200} depth={60} height={26} seed={2} color="#B5652F" />
        <VeneraLander y={66} scale={1.15} />
      </Porthole>
      <Porthole x={292} y={184} radius={66}>
        <Sparkle x={-50} y={-46} radius={8} />
        <Sparkle x={64} y={-24} />
        <CrateredGround x={-100} y={24} width={200} depth={80} seed={3} />
        <SolarRover y={58} scale={1.05} />
      </Porthole>
      <Porthole x={108} y={344} radius={66}>
        <Asteroid y={84} radius={84} seed={3} />
        <DottedTrail path="M-60 24Q-50-40-20-44" color={PALETTE.white} />
        <Hopper x={20} y={-40} rotation={20} />
      </Porthole>
      <Porthole x={292} y={344} radius={66} colors={['#B5502F', '#FFB050']}>
        <Hills x={-100} y={24} width={200} depth={80} height={20} seed={6} color="#7A3F38" />
        <HuygensLander y={46} />
        <path d="M-66 54h10M52 58h12M-26 68h8" stroke="#E8B890" strokeWidth={13} />
      </Porthole>
    </SceneFrame>
  );
}
