import type { ReactElement } from 'react';
import { Earth } from '../../parts/bodies/Earth';
import { Astronaut } from '../../parts/characters/Astronaut';
import { SceneFrame } from '../../parts/core/frames';
import { Group, type TransformProps } from '../../parts/core/Group';
import { Gradient } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Space } from '../../parts/core/sky';
import { IceCrater } from '../../parts/landers/sites/IceCrater';
import { RadioDish } from '../../parts/scenery/instruments';
import { ShadedShape } from '../../parts/scenery/ShadedShape';
import { CrateredGround } from '../../parts/scenery/terrain';
import { SolarWing } from '../../parts/spacecraft/hardware';

function Habitat(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <ShadedShape path="M-52 0a52 52 0 0 1 104 0Z" color={PALETTE.white} depth={9} />
      <path d="M-44-26Q0-36 44-26" fill="none" stroke={PALETTE.orange} strokeWidth={4} />
      <path d="M-10 0V-12a10 10 0 0 1 20 0V0Z" fill={PALETTE.indigo} />
      <path d="M-32-13h6M26-13h6" fill="none" stroke={PALETTE.gold} strokeWidth={10} />
    </Group>
  );
}

function SolarTower(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <path d="M-12 0 0-14 12 0M0-14V-112" fill="none" stroke={PALETTE.lightMetal} strokeWidth={3} />
      <SolarWing y={-34} rotation={-90} length={74} width={30} panelCount={4} />
    </Group>
  );
}

export function MoonBase(): ReactElement {
  return (
    <SceneFrame>
      <Space seed={58} tone="magenta" />
      <Earth x={294} y={176} radius={22} tilt={180} />
      <CrateredGround y={226} depth={214} seed={4} craterCount={0} />
      <SolarTower x={118} y={248} />
      <SolarTower x={368} y={252} scale={0.9} />
      <rect x={230} y={236} width={60} height={18} rx={4} fill={PALETTE.darkMetal} />
      <Habitat x={204} y={258} scale={1.2} />
      <Habitat x={310} y={260} scale={0.78} />
      <RadioDish x={204} y={198} scale={0.36} elevation={15} isMirrored />
      <IceCrater y={296} color={PALETTE.metal} />
      <Gradient direction="diagonal" colors={['#FFF3D6CC', '#FFF3D600']}>
        <path d="M72 266L270 380 168 418Z" />
      </Gradient>
      <Astronaut x={54} y={304} scale={0.72} visor="clear" skinTone="dark" expression="wonder" />
      <path d="M70 266l7 7" fill="none" stroke={PALETTE.gold} strokeWidth={7} />
    </SceneFrame>
  );
}
