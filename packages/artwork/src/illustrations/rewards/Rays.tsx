import type { ReactElement } from 'react';
import { Frame } from '../../parts/core/frames';
import { createRange, getPolarPoint } from '../../parts/core/geometry';
import { Group } from '../../parts/core/Group';
import { Clip, Glow } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Sparkle } from '../../parts/core/sky';

const RAY_COUNT = 14;

export function Rays(): ReactElement {
  const wedges = createRange(RAY_COUNT).map((index) => (
    <path key={index} d="M0 0L-12-100H12Z" transform={`rotate(${(360 * index) / RAY_COUNT})`} />
  ));
  return (
    <Frame width={200} height={200} density={3.5}>
      <Group x={100} y={100}>
        <Glow radius={96} color={PALETTE.pink} opacity={0.7} />
        <Clip shape={wedges}>
          <Glow radius={100} color={PALETTE.cream} opacity={1} />
        </Clip>
        {[-48, 22, 148, 218].map((angle, index) => (
          <Sparkle key={angle} {...getPolarPoint(80, angle)} radius={7 - index} color={PALETTE.gold} />
        ))}
      </Group>
    </Frame>
  );
}
