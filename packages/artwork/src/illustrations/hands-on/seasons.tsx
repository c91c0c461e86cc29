import type { ReactElement, ReactNode } from 'react';
import { Sun } from '../../parts/bodies/Sun';
import { Person } from '../../parts/characters/Person';
import { Frame } from '../../parts/core/frames';
import { createRandom, createRange } from '../../parts/core/geometry';
import { Clip } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Sky } from '../../parts/core/sky';
import { Tree } from '../../parts/scenery/plants';
import { SnowFigure } from '../../parts/scenery/SnowFigure';

const SIZE = { width: 160, height: 84 };

type ParkProps = { skyColors: string[]; groundColor: string; treeColor: string; sunY: number; children?: ReactNode };

function Park({ skyColors, groundColor, treeColor, sunY, children }: ParkProps): ReactElement {
  return (
    <Frame {...SIZE}>
      <Clip shape={<rect {...SIZE} rx={16} />}>
        <Sky {...SIZE} colors={skyColors} />
        <Sun x={80} y={sunY} radius={11} />
        <path d="M0 62Q40 52 84 60T160 56V84H0Z" fill={groundColor} />
        <Tree x={30} y={70} scale={0.6} color={treeColor} />
        {children}
      </Clip>
    </Frame>
  );
}

function Flurry({ color }: { color: string }): ReactElement {
  const random = createRandom(5);
  return (
    <g fill={color}>
      {createRange(26).map((index) => (
        <circle key={index} cx={random() * SIZE.width} cy={random() * SIZE.height} r={1.2 + random() * 1.4} />
      ))}
    </g>
  );
}

export function SummerPark(): ReactElement {
  return (
    <Park skyColors={['#2F9BFF', '#FFF0B0']} groundColor="#5FD36B" treeColor="#1FB868" sunY={18}>
      <Person x={128} y={72} scale={0.55} pose="cheer" clothingColor={PALETTE.coral} />
    </Park>
  );
}

export function FallPark(): ReactElement {
  return (
    <Park skyColors={['#8A8FE8', '#FFD3A0']} groundColor="#D9A04A" treeColor={PALETTE.orange} sunY={32}>
      <Flurry color="#E8602F" />
      <Person x={128} y={72} scale={0.55} pose="walk" clothingColor={PALETTE.purple} />
    </Park>
  );
}

export function WinterPark(): ReactElement {
  return (
    <Park skyColors={['#4A56B8', '#B5CCF5']} groundColor={PALETTE.white} treeColor={PALETTE.lightMetal} sunY={50}>
      <Flurry color={PALETTE.white} />
      <SnowFigure x={128} y={70} scale={0.5} />
    </Park>
  );
}

export function SpringPark(): ReactElement {
  return (
    <Park skyColors={['#6FC8FF', '#E6F8FF']} groundColor="#8FE39A" treeColor={PALETTE.pink} sunY={32}>
      <Flurry color="#FFB3DE" />
      <Person x={128} y={72} scale={0.55} pose="wave" clothingColor={PALETTE.gold} />
    </Park>
  );
}

export function SeasonlessPark(): ReactElement {
  return <Park skyColors={['#7FB5F0', '#DCEEFF']} groundColor="#86CF9A" treeColor="#5BBF8A" sunY={32} />;
}
