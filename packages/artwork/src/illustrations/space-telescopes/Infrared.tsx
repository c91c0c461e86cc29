import type { ReactElement } from 'react';
import { SceneFrame } from '../../parts/core/frames';
import { createRandom, createRange } from '../../parts/core/geometry';
import { Group } from '../../parts/core/Group';
import { Clip, Glow } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Space } from '../../parts/core/sky';
import { Star } from '../../parts/deep-sky/Star';

/** Each pillar rises from `baseX` on the bottom edge to its tip; `radius` is the half-width at the base. */
const PILLARS = [
  { baseX: 30, tipX: 68, tipY: 186, radius: 42 },
  { baseX: 104, tipX: 128, tipY: 256, radius: 34 },
  { baseX: 170, tipX: 174, tipY: 330, radius: 32 },
];
/** Back to front: the starlit rim, then darker dust shifted away from the light. */
const DUST_LAYERS = [
  { color: '#FFD29A', offset: 0, scale: 1 },
  { color: '#F08A6A', offset: 4, scale: 0.94 },
  { color: '#B0508A', offset: 11, scale: 0.7 },
  { color: '#6A3080', offset: 19, scale: 0.42 },
];
const PUFF_COUNT = 40;
const YOUNG_STARS = [
  { x: 68, y: 192 },
  { x: 54, y: 266 },
  { x: 128, y: 262 },
  { x: 40, y: 348 },
  { x: 112, y: 372 },
  { x: 172, y: 338 },
];

function DustCloud({ opacity }: { opacity: number }): ReactElement {
  const random = createRandom(4);
  const puffs = PILLARS.flatMap(({ baseX, tipX, tipY, radius }) =>
    createRange(PUFF_COUNT).map((index) => {
      const progress = index / (PUFF_COUNT - 1);
      return {
        x: baseX + (tipX - baseX) * progress + (random() - 0.5) * radius * (1.5 - progress),
        y: 440 + (tipY - 440) * progress,
        radius: radius * (1 - progress * 0.7) * (0.6 + random() * 0.7),
      };
    }),
  );
  return (
    <Clip shape={<rect width={200} height={440} />}>
      <g opacity={opacity}>
        {DUST_LAYERS.map(({ color, offset, scale }) => (
          <g key={color} fill={color}>
            {puffs.map((puff) => (
              <circle key={puff.x} cx={puff.x + offset * 0.6} cy={puff.y + offset} r={puff.radius * scale} />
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
