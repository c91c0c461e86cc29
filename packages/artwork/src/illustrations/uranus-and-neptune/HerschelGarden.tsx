import type { ReactElement } from 'react';
import { Uranus } from '../../parts/bodies/Uranus';
import { Person } from '../../parts/characters/Person';
import { SceneFrame } from '../../parts/core/frames';
import { createRange } from '../../parts/core/geometry';
import { Group, type TransformProps } from '../../parts/core/Group';
import { Glow } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Sky, Starfield } from '../../parts/core/sky';
import { WoodenTelescope } from '../../parts/everyday/WoodenTelescope';
import { Bush, Tree } from '../../parts/scenery/plants';
import { ShadedShape } from '../../parts/scenery/ShadedShape';
import { Specks } from '../../parts/scenery/Specks';
import { Hills } from '../../parts/scenery/terrain';

function Townhouse(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <path d="M-4-150 8-174H62V-190H76V-174H84L94-150Z" fill="#2B2F73" />
      <ShadedShape path="M0 0V-150H90V0Z" color="#7C7BB8" />
      {createRange(9).map((index) => (
        <rect
          key={index}
          x={11 + (index % 3) * 25}
          y={-136 + Math.floor(index / 3) * 42}
          width={15}
          height={27}
          rx={2}
          fill={index % 4 === 0 ? PALETTE.gold : '#3A4294'}
        />
      ))}
    </Group>
  );
}

export function HerschelGarden(): ReactElement {
  return (
    <SceneFrame>
      <Sky colors={['#0A1445', '#15508A', '#3FA5B0']} />
      <Starfield seed={521} height={320} />
      <Townhouse x={-20} y={380} />
      <Townhouse x={70} y={380} scale={0.9} />
      <Tree x={356} y={388} scale={1.2} color="#1B7F80" />
      <Hills y={392} height={16} color="#17666F" />
      <Glow x={336} y={184} radius={44} color={PALETTE.cyan} />
      <Uranus x={336} y={184} radius={10} hasRings={false} />
      <WoodenTelescope x={212} y={418} scale={1.2} tubeWidth={24} />
      <Person
        x={112}
        y={424}
        scale={1.3}
        age="adult"
        pose="hold"
        outfit="robe"
        clothingColor="#C4475B"
        hairColor="#E7E9FF"
        skinTone="light"
        expression="wonder"
      />
      <Bush x={24} y={442} scale={1.3} color="#1F9080" />
      <Bush x={330} y={444} scale={1.6} color="#1F9080" />
      <Specks seed={2} x={300} y={410} width={64} height={26} count={10} maxRadius={4} color={PALETTE.pink} />
    </SceneFrame>
  );
}
