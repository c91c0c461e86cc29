import type { ReactElement } from 'react';
import { Meteor } from '../../parts/bodies/Meteor';
import { Person } from '../../parts/characters/Person';
import { SceneFrame } from '../../parts/core/frames';
import { Group, type TransformProps } from '../../parts/core/Group';
import { Glow, Gradient } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Sky, Starfield } from '../../parts/core/sky';
import { Constellation } from '../../parts/deep-sky/Constellation';
import { CitySkyline } from '../../parts/scenery/buildings';
import { Tree } from '../../parts/scenery/plants';
import { Hills } from '../../parts/scenery/terrain';

function RedLamp(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <Glow radius={62} color="#FF3D4F" />
      <path fill="none" d="M-7-12Q0-28 7-12" stroke={PALETTE.metal} strokeWidth={2} />
      <rect x={-8} y={-12} width={16} height={22} rx={5} fill="#FF5A5F" />
      <path d="M-8-12H8M-9 10H9" stroke={PALETTE.navy} strokeWidth={5} />
    </Group>
  );
}

export function Stargazing(): ReactElement {
  return (
    <SceneFrame>
      <Sky colors={['#0E1045', '#252C8C', '#5D6BD8']} />
      <Starfield seed={16} starCount={190} height={340} />
      <Constellation name="cassiopeia" x={200} y={180} unitsPerDegree={12} scale={1.3} rotation={-12} />
      <Meteor x={52} y={240} radius={4} tailLength={50} />
      <Glow x={350} y={335} radius={65} color={PALETTE.gold} opacity={0.5} />
      <CitySkyline x={310} y={345} scale={0.3} width={290} />
      <Hills y={358} height={24} color="#2B4A99" seed={2} />
      <Gradient colors={['#23908A', '#174A70']}>
        <path d="M0 350Q170 316 400 400V440H0Z" />
      </Gradient>
      <Tree x={26} y={362} color="#1C7480" />
      <path d="M62 392H246L276 428H36Z" fill="#7C5AD9" />
      <path
        d="M54 404H254M46 417H264M100 393 88 427M155 393V427M208 393 222 427"
        stroke={PALETTE.pink}
        strokeWidth={2.5}
        opacity={0.6}
      />
      <Person
        x={84}
        y={410}
        age="adult"
        pose="sit"
        hairStyle="hijab"
        skinTone="brown"
        outfit="winter-coat"
        clothingColor={PALETTE.sky}
        scale={1.1}
      />
      <Person x={170} y={404} pose="point" skinTone="brown" outfit="winter-coat" hairStyle="beanie" scale={1.1} />
      <Person
        x={226}
        y={418}
        pose="sit"
        skinTone="brown"
        hairStyle="ponytail"
        outfit="winter-coat"
        clothingColor={PALETTE.pink}
      />
      <RedLamp x={304} y={408} />
    </SceneFrame>
  );
}
