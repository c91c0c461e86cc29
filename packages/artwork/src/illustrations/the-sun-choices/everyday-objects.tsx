import type { ReactElement } from 'react';
import { TileFrame } from '../../parts/core/frames';
import { Group } from '../../parts/core/Group';
import { Gradient } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { HandLamp } from '../../parts/everyday/HandLamp';
import { GardenFlower } from '../../parts/scenery/GardenFlower';
import { ShadedShape } from '../../parts/scenery/ShadedShape';
import { SnowFigure } from '../../parts/scenery/SnowFigure';
import { Rock } from '../../parts/scenery/terrain';

export function Sunflower(): ReactElement {
  return (
    <TileFrame>
      <GardenFlower x={98} y={188} scale={1.34} />
    </TileFrame>
  );
}

export function Boulder(): ReactElement {
  return (
    <TileFrame>
      <Rock x={96} y={146} scale={3} />
    </TileFrame>
  );
}

export function Snowman(): ReactElement {
  return (
    <TileFrame>
      <SnowFigure x={100} y={184} scale={1.36} />
    </TileFrame>
  );
}

export function Mitten(): ReactElement {
  return (
    <TileFrame>
      <ShadedShape path="M62 146C36 10 146-6 136 92 172 62 186 112 132 146Z" color={PALETTE.coral} depth={7}>
        <path d="M50 86 66 74 80 86 94 74 108 86 122 74 134 84" fill="none" stroke={PALETTE.cream} strokeWidth={6} />
      </ShadedShape>
      <rect x={54} y={140} width={86} height={34} rx={14} fill={PALETTE.cream} />
    </TileFrame>
  );
}

export function Umbrella(): ReactElement {
  return (
    <TileFrame>
      <path d="M100 22V160c0 24-32 24-32 0" fill="none" stroke={PALETTE.cream} strokeWidth={8} />
      <ShadedShape path="M16 106C22 8 178 8 184 106Q156 86 128 106 100 86 72 106 44 86 16 106Z" color={PALETTE.coral}>
        <path d="M100 30Q72 50 72 108H128Q128 50 100 30Z" fill={PALETTE.gold} />
      </ShadedShape>
    </TileFrame>
  );
}

export function Ladder(): ReactElement {
  return (
    <TileFrame>
      <path d="M74 46H126M70 82H130M66 118H134M62 154H138" fill="none" stroke="#FFD08A" strokeWidth={10} />
      <path d="M74 20 56 180M126 20 144 180" fill="none" stroke="#EBA24F" strokeWidth={12} />
    </TileFrame>
  );
}

export function Flashlight(): ReactElement {
  return (
    <TileFrame>
      <Group x={118} y={84} rotation={-38}>
        <Gradient colors={['#FFF3B0E0', '#FFF3B000']} direction="horizontal">
          <path d="M0-28 66-44V44L0 28Z" />
        </Gradient>
        <HandLamp scale={1.6} />
      </Group>
    </TileFrame>
  );
}
