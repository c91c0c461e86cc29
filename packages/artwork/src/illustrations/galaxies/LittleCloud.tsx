import type { ReactElement } from 'react';
import { Person } from '../../parts/characters/Person';
import { SceneFrame } from '../../parts/core/frames';
import { Group, type TransformProps } from '../../parts/core/Group';
import { PALETTE } from '../../parts/core/palette';
import { Sky, Starfield } from '../../parts/core/sky';
import { EllipticalGalaxy } from '../../parts/deep-sky/EllipticalGalaxy';
import { SpiralGalaxy } from '../../parts/deep-sky/SpiralGalaxy';
import { Palm } from '../../parts/scenery/plants';
import { ShadedShape } from '../../parts/scenery/ShadedShape';
import { Hills } from '../../parts/scenery/terrain';

function DomedHall(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <ShadedShape path="M-46 0V-52H46V0Z" color="#C98A7A" depth={8} />
      <ShadedShape path="M-30-52C-50-88-12-98 0-116 12-98 50-88 30-52Z" color="#2FC9C4" depth={8} />
      <path d="M-31-54H31M0-116V-126" stroke={PALETTE.gold} strokeWidth={4} />
      {[-28, 0, 28].map((x) => (
        <path key={x} d={`M${x - 8}-8V-30l8-10 8 10V-8Z`} fill="#FFD98A" />
      ))}
    </Group>
  );
}

function Rooftop(): ReactElement {
  return (
    <g>
      <ShadedShape
        path="M0 440V384H18V396H38V384H58V396H78V384H98V396H118V384H138V396H158V384H178V396H198V384H218V440Z"
        color="#A8626E"
        depth={5}
      />
    </g>
  );
}

export function LittleCloud(): ReactElement {
  return (
    <SceneFrame>
      <Sky colors={['#0C1245', '#1F2F8A', '#6A55B8', '#F0A08A']} />
      <Starfield seed={63} height={320} starCount={120} />
      <SpiralGalaxy x={250} y={184} radius={112} inclination={70} tilt={-26} />
      <EllipticalGalaxy x={226} y={150} radius={10} />
      <Hills y={396} height={30} color="#6A4A9E" />
      <DomedHall x={240} y={424} scale={0.7} />
      <DomedHall x={326} y={442} scale={1.2} />
      <Palm x={22} y={392} color="#1D7480" />
      <Rooftop />
      <Person
        x={96}
        y={432}
        scale={1.3}
        age="adult"
        outfit="robe"
        hairStyle="turban"
        hasBeard
        pose="point"
        clothingColor="#1F9C8C"
        accessoryColor={PALETTE.cream}
      />
    </SceneFrame>
  );
}
