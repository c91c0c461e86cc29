import type { ReactElement } from 'react';
import { TileFrame } from '../../parts/core/frames';
import { Group } from '../../parts/core/Group';
import { PALETTE } from '../../parts/core/palette';
import { ExhaustFlame } from '../../parts/rockets/ExhaustFlame';
import { GenericRocket } from '../../parts/rockets/GenericRocket';
import { Locomotive } from '../../parts/scenery/Locomotive';
import { ShadedShape } from '../../parts/scenery/ShadedShape';
import { Airplane } from '../../parts/scenery/vehicles';

export function Rocket(): ReactElement {
  return (
    <TileFrame>
      <Group x={62} y={142} rotation={42} scale={3.3}>
        <ExhaustFlame width={5} length={17} />
        <GenericRocket />
      </Group>
    </TileFrame>
  );
}

export function Airliner(): ReactElement {
  return (
    <TileFrame>
      <Airplane x={100} y={100} scale={1.2} rotation={-12} />
    </TileFrame>
  );
}

export function Helicopter(): ReactElement {
  return (
    <TileFrame>
      <path
        d="M120 54V76M50 52H188M102 134V152M144 134V152M82 153H164q10 0 13-8"
        fill="none"
        stroke={PALETTE.metal}
        strokeWidth={6}
      />
      <ShadedShape
        path="M18 72H30L40 92H80Q92 70 124 70 176 74 178 116 176 138 140 138H108Q86 136 76 112L24 104Z"
        color={PALETTE.gold}
        depth={6}
      >
        <path d="M130 80H180V112H142Q130 112 130 100Z" fill={PALETTE.sky} />
        <rect x={98} y={86} width={22} height={24} rx={6} fill={PALETTE.sky} />
      </ShadedShape>
      <path d="M12 62 38 90M38 62 12 90" stroke={PALETTE.white} strokeWidth={4} />
    </TileFrame>
  );
}

export function Train(): ReactElement {
  return (
    <TileFrame>
      <path d="M10 151H190" stroke={PALETTE.metal} strokeWidth={5} />
      <Locomotive x={98} y={148} scale={1.65} />
    </TileFrame>
  );
}
