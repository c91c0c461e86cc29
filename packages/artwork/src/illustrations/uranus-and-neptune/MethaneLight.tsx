import type { ReactElement } from 'react';
import { Sun } from '../../parts/bodies/Sun';
import { Uranus } from '../../parts/bodies/Uranus';
import { Tycho } from '../../parts/characters/Tycho';
import { SceneFrame } from '../../parts/core/frames';
import { Group, type TransformProps } from '../../parts/core/Group';
import { Clip, Glow } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Space } from '../../parts/core/sky';

const SPECTRUM = ['#FF5A5A', PALETTE.orange, '#FFE14D', PALETTE.green, PALETTE.sky, PALETTE.blue];
const REFLECTED_COLORS = SPECTRUM.slice(3);
const STRIPE_WIDTH = 10;

/** A striped arrow along the positive x axis. `length` excludes the head. */
function Beam({ colors, length, ...transform }: TransformProps & { colors: string[]; length: number }): ReactElement {
  const shaftY = (colors.length * STRIPE_WIDTH) / 2;
  const headY = shaftY + STRIPE_WIDTH;
  const tipX = length + headY;
  return (
    <Group {...transform}>
      <Clip shape={<path d={`M0 ${-shaftY}H${length}V${-headY}L${tipX} 0 ${length} ${headY}V${shaftY}H0Z`} />}>
        {colors.map((color, index) => {
          const y = index === 0 ? -headY : index * STRIPE_WIDTH - shaftY;
          return <rect key={color} y={y} width={tipX} height={headY - y} fill={color} />;
        })}
      </Clip>
    </Group>
  );
}

export function MethaneLight(): ReactElement {
  return (
    <SceneFrame>
      <Space seed={525} tone="midnight" />
      <Uranus x={350} y={284} radius={132} hasRings={false} lightAngle={200} />
      <Glow x={266} y={284} radius={40} color={PALETTE.white} />
      <Beam x={262} y={304} rotation={162} length={90} colors={REFLECTED_COLORS} />
      <Beam x={50} y={164} rotation={26} length={196} colors={SPECTRUM} />
      <Sun x={46} y={162} radius={42} />
      <Tycho x={84} y={368} scale={0.54} rotation={-8} />
    </SceneFrame>
  );
}
