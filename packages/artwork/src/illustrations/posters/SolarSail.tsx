import type { ReactElement } from 'react';
import { Sun } from '../../parts/bodies/Sun';
import { Venus } from '../../parts/bodies/Venus';
import { SceneFrame } from '../../parts/core/frames';
import { createRange } from '../../parts/core/geometry';
import { Group } from '../../parts/core/Group';
import { Gradient } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Space, Sparkle } from '../../parts/core/sky';
import { Halo } from './parts/Halo';

function SailPetal({ index }: { index: number }): ReactElement {
  return (
    <Group rotation={index * 90}>
      <Gradient colors={index % 2 === 0 ? [PALETTE.cream, PALETTE.gold] : [PALETTE.gold, PALETTE.orange]}>
        <path d="M-98-102Q0-94 98-102L16-20H-16Z" />
      </Gradient>
      <path d="M-50-64H50" stroke={PALETTE.blue} strokeWidth={13} strokeDasharray="18 2.5" strokeLinecap="butt" />
      <path d="M0 0 114-114" stroke={PALETTE.lightMetal} strokeWidth={1.2} />
      <circle cx={114} cy={-114} r={3.5} fill={PALETTE.white} />
    </Group>
  );
}

export function SolarSail(): ReactElement {
  return (
    <SceneFrame>
      <Space seed={10} tone="ember" />
      <Halo x={30} y={40} radius={110} color={PALETTE.orange} />
      <Sun x={30} y={40} radius={70} />
      <Venus x={352} y={392} radius={30} />
      <g transform="translate(208 248) rotate(22) skewX(-10)">
        {createRange(4).map((index) => (
          <SailPetal key={index} index={index} />
        ))}
        <circle r={15} fill={PALETTE.lightMetal} />
        <circle r={10} fill={PALETTE.blue} />
      </g>
      <Sparkle x={168} y={126} radius={15} />
    </SceneFrame>
  );
}
