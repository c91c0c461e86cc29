import type { ReactElement } from 'react';
import { Person } from '../../parts/characters/Person';
import { SceneFrame } from '../../parts/core/frames';
import { Group, type TransformProps } from '../../parts/core/Group';
import { PALETTE } from '../../parts/core/palette';
import { Apple } from '../../parts/everyday/Apple';
import { ShadedShape } from '../../parts/scenery/ShadedShape';
import { StationInterior } from '../../parts/spacecraft/StationInterior';
import { EarthWindow } from './parts/EarthWindow';

function Pencil(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <rect x={-26} y={-4.5} width={12} height={9} rx={3} fill={PALETTE.pink} />
      <rect x={-18} y={-4.5} width={36} height={9} fill={PALETTE.gold} />
      <path d="M18-4.5 30 0 18 4.5Z" fill={PALETTE.cream} />
      <path d="M26-1.6 31 0 26 1.6Z" fill={PALETTE.navy} />
    </Group>
  );
}

function Sock(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <ShadedShape path="M-9-24H9V4L20 10Q26 22 12 22L-9 12Z" color={PALETTE.white} depth={3}>
        <path d="M-9-17H9M-9-8H9" stroke={PALETTE.coral} strokeWidth={4} />
      </ShadedShape>
    </Group>
  );
}

export function Floating(): ReactElement {
  return (
    <SceneFrame>
      <StationInterior colors={['#2450C0', '#58B8F0']} />
      <EarthWindow x={192} y={158} radius={48} />
      <Person
        x={90}
        y={388}
        rotation={10}
        scale={1.38}
        age="adult"
        pose="jump"
        skinTone="dark"
        hairStyle="puffs"
        clothingColor={PALETTE.gold}
        pantsColor={PALETTE.indigo}
      />
      <Person
        x={314}
        y={178}
        rotation={182}
        scale={1.32}
        age="adult"
        pose="jump"
        skinTone="light"
        hairStyle="spiky"
        hairColor="#E0702F"
        clothingColor={PALETTE.green}
        pantsColor={PALETTE.indigo}
      />
      <Apple x={204} y={276} rotation={18} scale={1.15} />
      <Pencil x={206} y={362} rotation={-32} />
      <Sock x={44} y={140} rotation={-30} />
    </SceneFrame>
  );
}
