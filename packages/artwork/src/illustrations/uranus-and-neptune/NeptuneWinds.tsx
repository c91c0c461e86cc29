import type { ReactElement } from 'react';
import { Swirl } from '../../parts/bodies/Swirl';
import { Tycho } from '../../parts/characters/Tycho';
import { SceneFrame } from '../../parts/core/frames';
import { createRandom, createRange } from '../../parts/core/geometry';
import { Group, type TransformProps } from '../../parts/core/Group';
import { Gradient } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Sky, Starfield } from '../../parts/core/sky';
import { ShadedShape } from '../../parts/scenery/ShadedShape';
import { Hills } from '../../parts/scenery/terrain';

const BAND_COLORS = ['#8CCBF7', '#62A8F5', '#4A8DF0', '#356CD9', '#274CB0'];

function Hat(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <ShadedShape path="M-24 10C-26-32 26-32 24 10Z" color={PALETTE.coral}>
        <path d="M-26-2H26M-26-13H26" fill="none" stroke={PALETTE.cream} strokeWidth={4} />
      </ShadedShape>
      <path d="M-23 12H23" fill="none" stroke={PALETTE.gold} strokeWidth={10} />
      <circle cy={-27} r={8} fill={PALETTE.gold} />
    </Group>
  );
}

function CloudStreaks(): ReactElement {
  const random = createRandom(12);
  return (
    <g>
      {createRange(22).map((index) => (
        <Gradient key={index} colors={['#FFFFFF00', '#FFFFFFDD']} direction="horizontal">
          <rect
            x={random() * 380 - 60}
            y={120 + index * 14}
            width={80 + random() * 110}
            height={2 + random() * 7}
            rx={4}
          />
        </Gradient>
      ))}
    </g>
  );
}

export function NeptuneWinds(): ReactElement {
  return (
    <SceneFrame>
      <Sky colors={['#101C66', '#2F6FD6', '#B5E6FF', '#B5E6FF']} />
      <Starfield seed={526} height={100} starCount={24} />
      {BAND_COLORS.map((color, index) => (
        <Hills key={color} y={270 + index * 40} seed={index + 7} height={36} color={color} />
      ))}
      <ellipse cx={290} cy={380} rx={84} ry={40} fill="#1F3A9A" />
      <Swirl x={286} y={382} scale={2.1} color="#5C9BF5" />
      <CloudStreaks />
      <path
        d="M-4 196H70C110 196 106 150 80 156S74 182 86 178M-4 320H110C150 320 146 362 120 356S114 334 126 338"
        fill="none"
        stroke={PALETTE.white}
        strokeWidth={5}
      />
      <Tycho x={186} y={246} scale={0.78} rotation={26} pose="puzzled" />
      <Hat x={326} y={180} rotation={58} scale={1.2} />
    </SceneFrame>
  );
}
