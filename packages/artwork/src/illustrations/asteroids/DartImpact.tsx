import type { ReactElement } from 'react';
import { Asteroid } from '../../parts/bodies/Asteroid';
import { SceneFrame } from '../../parts/core/frames';
import { Group, type TransformProps } from '../../parts/core/Group';
import { Glow, Gradient } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Space } from '../../parts/core/sky';
import { Arrow } from '../../parts/diagram/Arrow';
import { FoilBox, SolarWing } from '../../parts/spacecraft/hardware';
import { RubblePile } from './parts/RubblePile';

function Dart(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <Gradient colors={['#7CF3FF00', '#7CF3FFAA']} direction="horizontal">
        <path d="M-130-4-20-13V13L-130 4Z" />
      </Gradient>
      <SolarWing y={22} rotation={90} length={84} width={26} panelCount={4} />
      <SolarWing y={-22} rotation={-90} length={84} width={26} panelCount={4} />
      <FoilBox width={44} height={44} />
      <rect x={21} y={-8} width={10} height={16} rx={3} fill={PALETTE.lightMetal} />
      <circle cx={-5} cy={-4} r={10} fill={PALETTE.white} />
    </Group>
  );
}

export function DartImpact(): ReactElement {
  return (
    <SceneFrame>
      <Space seed={606} tone="magenta" />
      <Asteroid x={92} y={168} radius={58} seed={12} color="#9488B0" />
      <Glow x={286} y={246} radius={140} color={PALETTE.pink} opacity={0.4} />
      <RubblePile x={292} y={244} scale={0.88} />
      <Arrow from={{ x: 152, y: 308 }} to={{ x: 196, y: 288 }} color={PALETTE.gold} isDashed />
      <Group x={240} y={268}>
        <circle r={17} fill="none" stroke={PALETTE.gold} strokeWidth={3.5} />
        <path d="M-26 0h14M12 0h14M0-26v14M0 12v14" fill="none" stroke={PALETTE.gold} strokeWidth={3.5} />
      </Group>
      <Dart x={110} y={328} rotation={-25} scale={0.98} />
    </SceneFrame>
  );
}
