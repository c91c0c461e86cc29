import type { ReactElement } from 'react';
import { Chunk } from '../../parts/bodies/Chunk';
import { Person } from '../../parts/characters/Person';
import { Tycho } from '../../parts/characters/Tycho';
import { SceneFrame } from '../../parts/core/frames';
import { Group, type TransformProps } from '../../parts/core/Group';
import { Clip, Glow } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Sky, Sparkle, Starfield } from '../../parts/core/sky';
import { Book } from '../../parts/everyday/Book';
import { Cloud } from '../../parts/scenery/Cloud';
import { Tree } from '../../parts/scenery/plants';
import { Hills, Mountains } from '../../parts/scenery/terrain';

function EarthDusk(): ReactElement {
  return (
    <g>
      <Sky colors={['#232A80', '#7A5CB8', '#FFA98A', '#FFA98A']} width={200} />
      <Cloud x={60} y={196} scale={0.6} color="#D596C4" />
      <Hills y={340} width={200} height={26} color="#4D5C9E" />
      <Tree x={34} y={366} scale={1.5} color="#2B7A86" />
      <Hills y={380} width={200} height={20} seed={3} color="#2B7078" />
      <Person
        x={92}
        y={400}
        scale={1.55}
        pose="hold"
        pantsColor={PALETTE.sky}
        hairStyle="curly"
        skinTone="brown"
        clothingColor={PALETTE.gold}
      >
        <Book x={0} y={-6} scale={0.44} rotation={-10} />
      </Person>
    </g>
  );
}

function PlutoNoon(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <Sky colors={['#090B2B', '#151A5E', '#4A7FD6', '#4A7FD6']} width={200} />
      <Starfield seed={627} width={200} height={240} starCount={30} />
      <Glow x={130} y={140} radius={38} color={PALETTE.cream} />
      <Sparkle x={130} y={140} radius={13} />
      <Mountains y={356} width={200} height={76} peakCount={2} color="#8A7FB8" />
      <Hills y={362} width={200} height={12} color="#BFAABF" />
      <path
        d="M0 388 50 380 96 394 160 382 200 392M96 394 84 440M160 382 150 366"
        fill="none"
        stroke="#9480AB"
        strokeWidth={2}
      />
      <Chunk x={172} y={376} radius={14} seed={3} color="#B5BDE8" />
      <Tycho x={92} y={246} scale={0.54} pose="read" />
    </Group>
  );
}

export function PlutoTime(): ReactElement {
  return (
    <SceneFrame>
      <PlutoNoon x={200} />
      <Clip shape={<rect width={200} height={440} />}>
        <EarthDusk />
      </Clip>
      <path d="M200 0V440" fill="none" stroke={PALETTE.cream} strokeWidth={4} />
    </SceneFrame>
  );
}
