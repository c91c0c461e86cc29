import type { ReactElement } from 'react';
import { Sun } from '../../parts/bodies/Sun';
import { Uranus } from '../../parts/bodies/Uranus';
import { Tycho } from '../../parts/characters/Tycho';
import { SceneFrame } from '../../parts/core/frames';
import { Group, type TransformProps } from '../../parts/core/Group';
import { Glow } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Space } from '../../parts/core/sky';

const SPECTRUM = ['#FF5A5A', PALETTE.orange, '#FFE14D', PALETTE.green, PALETTE.sky, PALETTE.blue];
const REFLECTED_COLORS = SPECTRUM.slice(3);

function Beam({ colors, length, ...transform }: TransformProps & { colors: string[]; length: number }): ReactElement {
  return (
    <Group {...transform}>
      {colors.map((color, index) => {
        const y = (index - (colors.length - 1) / 2) * 10;
        return <path key={color} d={`M0 ${y - 5}H${length}l9 5-9 5H0Z`} fill={color} />;
      })}
    </Group>
  );
}

export function MethaneLight(): ReactElement {
  return (
    <SceneFrame>
      <Space seed={525} tone="midnight" />
      <Uranus x={350} y={284} radius={132} hasRings={false} lightAngle={200} />
      <Beam x={262} y={284} rotation={152} length={122} colors={REFLECTED_COLORS} />
      <Beam x={50} y={164} rotation={26} length={226} colors={SPECTRUM} />
      <Glow x={262} y={274} radius={56} color={PALETTE.white} />
      <Sun x={46} y={162} radius={42} />
      <Tycho x={84} y={368} scale={0.54} rotation={-8} />
    </SceneFrame>
  );
}
