import type { ReactElement } from 'react';
import { Person } from '../../parts/characters/Person';
import { HANA } from '../../parts/characters/person-presets';
import { SceneFrame } from '../../parts/core/frames';
import { Group, type TransformProps } from '../../parts/core/Group';
import { Clip, Glow, Gradient } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Sky } from '../../parts/core/sky';
import { Arrow } from '../../parts/diagram/Arrow';
import { Cloud } from '../../parts/scenery/Cloud';
import { BirdFlock } from '../../parts/scenery/daylight';
import { Bush } from '../../parts/scenery/plants';
import { Sailboat } from '../../parts/scenery/Sailboat';
import { ShadedShape } from '../../parts/scenery/ShadedShape';
import { Rock, Sea } from '../../parts/scenery/terrain';

const SEA_PATH = 'M0 246Q220 214 400 292V440H0Z';

function Lighthouse(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <Glow y={-132} radius={50} color="#FFF0A8" />
      <ShadedShape path="M-26 0-15-118H15L26 0Z" color={PALETTE.white} depth={8}>
        <path d="M-30-98H30V-76H-30ZM-30-52H30V-30H-30Z" fill={PALETTE.coral} />
      </ShadedShape>
      <rect x={-12} y={-142} width={24} height={24} fill="#FFE483" />
      <path d="M-18-141 0-160 18-141Z" fill={PALETTE.coral} />
      <path d="M-20-118H20M0-140V-120" fill="none" stroke={PALETTE.indigo} strokeWidth={4} />
      <path d="M-7 0V-14a7 7 0 0 1 14 0V0Z" fill={PALETTE.indigo} />
    </Group>
  );
}

export function OverTheHorizon(): ReactElement {
  return (
    <SceneFrame>
      <Sky colors={['#4E9BF5', '#9BDCFF', '#FFE9C7', '#FFC9A8']} height={320} />
      <Cloud x={320} y={150} scale={0.8} />
      <Cloud x={120} y={104} scale={0.6} opacity={0.8} />
      <BirdFlock x={190} y={150} />
      <Sailboat x={276} y={268} scale={0.62} rotation={10} />
      <Sailboat x={352} y={296} scale={0.5} rotation={18} />
      <Clip shape={<path d={SEA_PATH} />}>
        <Sea y={230} depth={210} seed={4} />
      </Clip>
      <ellipse cx={204} cy={306} rx={56} ry={6} fill={PALETTE.white} opacity={0.5} />
      <Sailboat x={204} y={304} scale={0.98} />
      <Arrow from={{ x: 268, y: 296 }} to={{ x: 362, y: 304 }} bend={12} width={3} isDashed />
      <path d="M-9 350H110Q180 362 200 396T290 446H-9Z" fill="#FFE2A0" stroke="#FFFFFFB0" strokeWidth={9} />
      <Gradient colors={['#6FE08F', '#25A67A']}>
        <path d="M0 326Q70 318 112 346T190 440H0Z" />
      </Gradient>
      <Lighthouse x={48} y={340} scale={1.15} />
      <Person {...HANA} x={112} y={404} pose="point" scale={1.08} />
      <Bush x={30} y={432} />
      <Rock x={214} y={432} scale={0.6} />
    </SceneFrame>
  );
}
