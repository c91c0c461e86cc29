import type { ReactElement } from 'react';
import { SceneFrame } from '../../parts/core/frames';
import { createRandom, createRange } from '../../parts/core/geometry';
import { Group } from '../../parts/core/Group';
import { Clip, Glow } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Space } from '../../parts/core/sky';
import { Star } from '../../parts/deep-sky/Star';

const DUST_BANKS = [
  { y: 236, color: '#E8A070' },
  { y: 276, color: '#BF6658' },
  { y: 340, color: '#8A4058' },
  { y: 410, color: '#552858' },
];
const PUFF_COUNT = 8;
const YOUNG_STARS = [
  { x: 70, y: 238 },
  { x: 148, y: 250 },
  { x: 40, y: 304 },
  { x: 106, y: 302 },
  { x: 156, y: 356 },
  { x: 72, y: 380 },
];

function DustCloud({ opacity }: { opacity: number }): ReactElement {
  const random = createRandom(4);
  return (
    <Clip shape={<rect width={200} height={440} />}>
      <g opacity={opacity}>
        {DUST_BANKS.map(({ y, color }) => (
          <g key={color} fill={color}>
            <rect y={y} width={200} height={440 - y} />
            {createRange(PUFF_COUNT).map((index) => (
              <circle key={index} cx={index * 29} cy={y - random() * 24} r={22 + random() * 18} />
            ))}
          </g>
        ))}
      </g>
    </Clip>
  );
}

export function Infrared(): ReactElement {
  return (
    <SceneFrame>
      <Space seed={6} tone="blue" width={200} />
      <Glow x={100} y={220} radius={160} color={PALETTE.cyan} opacity={0.7} />
      <DustCloud opacity={1} />
      <Clip shape={<rect x={200} width={200} height={440} />}>
        <Group x={200}>
          <Space seed={7} tone="magenta" width={200} starCount={150} />
          <Glow x={100} y={290} radius={150} color={PALETTE.pink} opacity={0.5} />
          <DustCloud opacity={0.35} />
          {YOUNG_STARS.map((star) => (
            <Star key={star.y} {...star} radius={7} color={PALETTE.gold} hasSpikes glowScale={4} />
          ))}
        </Group>
      </Clip>
      <path d="M200 0V440" stroke={PALETTE.white} strokeWidth={3} />
    </SceneFrame>
  );
}
