import type { ReactElement } from 'react';
import { Astronaut } from '../../parts/characters/Astronaut';
import { Person } from '../../parts/characters/Person';
import { SceneFrame } from '../../parts/core/frames';
import { Clip } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Sky } from '../../parts/core/sky';
import { Arrow } from '../../parts/diagram/Arrow';
import { MarsDesert, Mesa } from '../../parts/landers/sites/MarsDesert';
import { Cloud } from '../../parts/scenery/Cloud';
import { Tree } from '../../parts/scenery/plants';
import { Hills } from '../../parts/scenery/terrain';

function EarthPanel(): ReactElement {
  return (
    <Clip shape={<rect width={200} height={440} />}>
      <Sky colors={['#3D8BF0', '#9BDCFF', '#E6F8FF']} />
      <Cloud x={70} y={190} scale={0.8} />
      <Hills y={350} height={30} seed={2} color="#6FD69A" />
      <Tree x={28} y={356} scale={0.9} />
      <Hills y={380} height={14} seed={3} />
      <ellipse cx={108} cy={386} rx={30} ry={6} fill={PALETTE.shadow} opacity={0.25} />
      <Person x={106} y={352} scale={1.15} pose="jump" hairStyle="bob" skinTone="light" clothingColor={PALETTE.coral} />
      <Arrow from={{ x: 166, y: 384 }} to={{ x: 166, y: 346 }} color={PALETTE.white} width={5} />
    </Clip>
  );
}

export function BigJump(): ReactElement {
  return (
    <SceneFrame>
      <Sky colors={['#B5605F', '#F5A878', '#FFDDAA']} />
      <Mesa x={350} y={350} scale={0.8} />
      <MarsDesert y={350} seed={5} />
      <ellipse cx={296} cy={386} rx={20} ry={4} fill={PALETTE.shadow} opacity={0.25} />
      <Astronaut x={296} y={290} scale={1.02} pose="jump" visor="clear" hairStyle="bob" skinTone="light" />
      <Arrow from={{ x: 296, y: 380 }} to={{ x: 296, y: 292 }} color={PALETTE.white} width={5} />
      <EarthPanel />
      <path d="M200 0V440" fill="none" stroke={PALETTE.white} strokeWidth={4} />
    </SceneFrame>
  );
}
